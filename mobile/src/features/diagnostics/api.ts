import { unpackPiece } from '@erg/core/race/packedPiece';
import { answerOf, api } from '@/services/api/client';

export async function fetchResult(id: string) {
  const result = await answerOf(api.GET('/api/results/{id}', { params: { path: { id } } }));
  return { ...result, piece: unpackPiece(result.piece) };
}

export type ResultInFull = Awaited<ReturnType<typeof fetchResult>>;
