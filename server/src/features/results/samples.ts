import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import { packedPieceSchema, type PackedPiece } from '@erg/core/race/packedPiece';

export const compressPiece = (piece: PackedPiece) => promisify(gzip)(JSON.stringify(piece));

export async function expandPiece(stored: Uint8Array) {
  const json = await promisify(gunzip)(stored);
  return packedPieceSchema.parse(JSON.parse(json.toString()));
}
