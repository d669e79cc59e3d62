import { EXPIRED, forfeitBy, outcomeOfPieces, VOID, type Outcome } from '@erg/core/ladder/outcome';
import { scoreUnitOf } from '@erg/core/race/score';
import type { Side, TimelineStep } from '@erg/core/ladder/vocabulary';
import type { NotificationKind } from '@erg/core/people/notifications';
import { and, eq, isNotNull, lte } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { challenges, challengeSteps, type ChallengeRow } from '../../db/schema/challenges';
import { raceResults } from '../../db/schema/results';
import type { LockedLadder } from '../ladders/lock';
import { overtake, undoClimb } from '../ladders/ranks';
import { refreshRecord } from '../ladders/records';
import { notify } from '../notifications/notify';
import { involves, isStillOpen } from './conditions';

export type Abandonment = 'forfeit' | 'void';

const NEWS: Record<Outcome['state'], NotificationKind> = {
  declined: 'challengeDeclined',
  expired: 'challengeExpired',
  resolved: 'challengeResolved',
  void: 'challengeVoid',
};

export const sideOf = (challenge: ChallengeRow, userId: string): Side =>
  challenge.challengerId === userId ? 'challenger' : 'target';

export const recordStep = (tx: Database, challengeId: string, step: TimelineStep, at: Date) =>
  tx.insert(challengeSteps).values({ challengeId, step, at });

/** Each side's one valid, scored piece, where it has one. */
export async function countingPieces(tx: Database, challenge: ChallengeRow) {
  const pieces = await tx
    .select()
    .from(raceResults)
    .where(and(eq(raceResults.challengeId, challenge.id), isNotNull(raceResults.score)));
  const pieceOf = (userId: string | null) => pieces.find((piece) => piece.userId === userId);
  return { challenger: pieceOf(challenge.challengerId), target: pieceOf(challenge.targetId) };
}

export async function outcomeOnPieces({ tx, ladder }: LockedLadder, challenge: ChallengeRow) {
  const { challenger, target } = await countingPieces(tx, challenge);
  return outcomeOfPieces(challenger?.score ?? null, target?.score ?? null, scoreUnitOf(ladder));
}

/** Moves the ranks from what the challenge's winner so far earned to what the new one earns. */
async function reseat(locked: LockedLadder, challenge: ChallengeRow, winner: Side | null) {
  const { challengerId, targetId, passedEntryIds } = challenge;
  if (winner === challenge.winner) return passedEntryIds;
  await undoClimb(locked, challengerId, passedEntryIds);
  return winner === 'challenger' ? overtake(locked, challengerId, targetId) : [];
}

/** Gives a challenge its outcome, or a new one in place of the old, with all that follows. */
export async function closeChallenge(
  locked: LockedLadder,
  challenge: ChallengeRow,
  { state, step, winner }: Outcome,
  at = locked.now,
) {
  const { tx } = locked;
  const parties = [challenge.challengerId, challenge.targetId];
  await tx
    .update(challenges)
    .set({
      state,
      winner,
      passedEntryIds: await reseat(locked, challenge, winner),
      resolvedAt: challenge.resolvedAt ?? at,
      isForfeit: challenge.isForfeit || step === 'forfeited',
    })
    .where(eq(challenges.id, challenge.id));
  await recordStep(tx, challenge.id, step, at);
  for (const userId of parties) await refreshRecord(locked, userId);
  await notify(tx, { kind: NEWS[state], to: parties, challengeId: challenge.id, at });
}

/** Works in due order and stamps the due time, so that downtime changes no outcome. */
export async function settleOverdue(locked: LockedLadder) {
  const overdue = await locked.tx
    .select()
    .from(challenges)
    .where(and(eq(challenges.ladderId, locked.ladder.id), lte(challenges.dueAt, locked.now)))
    .orderBy(challenges.dueAt, challenges.sequence);
  for (const challenge of overdue) {
    const { raceBy, acceptBy } = challenge;
    const outcome = raceBy ? await outcomeOnPieces(locked, challenge) : EXPIRED;
    await closeChallenge(locked, challenge, outcome, raceBy ?? acceptBy);
  }
}

export async function abandonChallenges(locked: LockedLadder, userId: string, how: Abandonment) {
  const open = await locked.tx
    .select()
    .from(challenges)
    .where(and(eq(challenges.ladderId, locked.ladder.id), isStillOpen, involves(userId)))
    .orderBy(challenges.sequence);
  for (const challenge of open) {
    const outcome = how === 'void' ? VOID : forfeitBy(sideOf(challenge, userId));
    await closeChallenge(locked, challenge, outcome);
  }
}
