import { packPiece } from '@erg/core/race/packedPiece';
import type { Piece } from '@erg/core/race/piece';
import { gzipSync, strToU8 } from 'fflate';
import { answerSchema, type StoredRace } from '@/lib/storedRace';
import { answerOf, api, sender } from '../api/client';
import { ApiProblem } from '../api/problem';

const TIMEOUT_MS = 60_000;

/** Safe to repeat: the server answers an id that it knows with its first answer. */
export async function sendRace(race: StoredRace, ladderId: string, piece: Piece) {
  const { id, accountId, purpose, startedAtMs } = race;
  const result = await answerOf(
    api.PUT('/api/results/{id}', {
      params: { path: { id } },
      body: {
        ladderId,
        challengeId: purpose.challengeId,
        startedAtMs,
        sentAtMs: Date.now(),
        piece: packPiece(piece),
      },
      bodySerializer: (body) => gzipSync(strToU8(JSON.stringify(body))),
      headers: { 'Content-Encoding': 'gzip' },
      fetch: sender({ accountId, timeoutMs: TIMEOUT_MS }),
    }),
  );
  // A Wi-Fi login page can answer 200 too.
  if (result.id !== id) throw ApiProblem.unreachable();
  const isScored = result.score !== null;
  // A later server may name a check or a reason that this release does not know.
  return answerSchema
    .catch({ ...race.verdict, status: result.status, invalidReason: null, isScored })
    .parse({ ...result, isScored });
}
