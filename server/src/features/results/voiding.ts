import { restsOnPieceOf } from '@erg/core/ladder/outcome';
import { isOpen } from '@erg/core/ladder/states';
import { and, desc, eq, isNull } from 'drizzle-orm';
import type { Clock, Context } from '../../context';
import type { Database } from '../../db/database';
import { challenges, disputes } from '../../db/schema/challenges';
import { ladders } from '../../db/schema/ladders';
import { raceResults, type RaceResultRow } from '../../db/schema/results';
import { conflict, forbidden, notFound } from '../../http/refusal';
import type { Viewer } from '../../http/viewer';
import { judgesScope } from '../access/policy';
import { requireChallenge } from '../challenges/change';
import { closeChallenge, outcomeOnPieces, recordStep, sideOf } from '../challenges/closing';
import { excludes } from '../challenges/conditions';
import { changeLadder, lockLaddersOf, type LockedLadder } from '../ladders/lock';
import { undoClimb } from '../ladders/ranks';
import { refreshRecord } from '../ladders/records';

type Grounds =
  { invalidReason: 'voided'; voidReason: string } | { invalidReason: 'weighInRevoked' };

/** An open challenge can be raced again. A closed one is decided on the piece that is left. */
async function reconsider(locked: LockedLadder, challengeId: string, userId: string) {
  const { tx, now } = locked;
  const challenge = await requireChallenge(tx, challengeId);
  const side = sideOf(challenge, userId);
  await recordStep(tx, challengeId, 'pieceInvalidated', now);
  if (isOpen(challenge.state) || challenge.state === 'void') return;
  if (!restsOnPieceOf(side, challenge)) return;
  await closeChallenge(locked, challenge, await outcomeOnPieces(locked, challenge));
  // This is what a ruling against that piece would have done, so a waiting dispute is over.
  await tx
    .update(disputes)
    .set({ ruling: side === 'target' ? 'invalidateTarget' : 'invalidateChallenger', ruledAt: now })
    .where(and(eq(disputes.challengeId, challengeId), isNull(disputes.ruling)));
}

/** Takes a valid piece's score away, and with it whatever the piece won. */
export async function invalidatePiece(
  locked: LockedLadder,
  result: RaceResultRow,
  grounds: Grounds,
) {
  const { id, userId, challengeId, score, passedEntryIds } = result;
  await locked.tx
    .update(raceResults)
    .set({ ...grounds, status: 'invalid', score: null, passedEntryIds: [] })
    .where(eq(raceResults.id, id));
  await undoClimb(locked, userId, passedEntryIds);
  if (challengeId && score !== null) await reconsider(locked, challengeId, userId);
  await refreshRecord(locked, userId);
}

const selectForJudge = (db: Database, judge: Viewer) =>
  db
    .select({ result: raceResults, isOutsider: excludes(judge.userId) })
    .from(raceResults)
    .innerJoin(ladders, eq(ladders.id, raceResults.ladderId))
    .leftJoin(challenges, eq(challenges.id, raceResults.challengeId));

export async function voidPiece(context: Context, judge: Viewer, id: string, voidReason: string) {
  async function requireVoidable(db: Database) {
    const [found] = await selectForJudge(db, judge).where(
      and(eq(raceResults.id, id), judgesScope(judge, ladders.gymId)),
    );
    if (!found) throw notFound('result');
    if (!found.isOutsider || found.result.userId === judge.userId) {
      throw forbidden('You cannot void your own piece, or one raced against you.');
    }
    if (found.result.status !== 'valid') {
      throw conflict('notValid', 'That result already does not count.');
    }
    return found.result;
  }
  const { ladderId } = await requireVoidable(context.db);
  await changeLadder(context, ladderId, async (locked) =>
    invalidatePiece(locked, await requireVoidable(locked.tx), {
      invalidReason: 'voided',
      voidReason,
    }),
  );
}

/** The reason for revoking stays with the weigh-in, since it may well quote a weight. */
export async function voidResultsOfWeighIn(
  tx: Database,
  clock: Clock,
  { weighInId, userId, judge }: { weighInId: string; userId: string; judge: Viewer },
) {
  const lockedLadders = await lockLaddersOf(tx, clock, userId);
  const scored = await selectForJudge(tx, judge)
    .where(and(eq(raceResults.weighInId, weighInId), eq(raceResults.status, 'valid')))
    .orderBy(desc(raceResults.sequence));
  if (scored.some(({ isOutsider }) => !isOutsider)) {
    throw forbidden(
      'This weigh-in scored a piece raced against you, so someone else must revoke it.',
    );
  }
  for (const locked of lockedLadders) {
    for (const { result } of scored.filter((each) => each.result.ladderId === locked.ladder.id)) {
      await invalidatePiece(locked, result, { invalidReason: 'weighInRevoked' });
    }
  }
}
