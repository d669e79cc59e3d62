import {
  highestPlacement,
  placedRank,
  rankAfterUndo,
  rankAfterWin,
  shiftOf,
} from '@erg/core/ladder/ranks';
import { scoreUnitOf } from '@erg/core/race/score';
import { and, between, desc, eq, gt, max, sql, type SQL } from 'drizzle-orm';
import { ladderEntries } from '../../db/schema/ladders';
import type { LockedLadder } from './lock';

// Every change of rank is one statement, because ranks must be unique at the end of each.

const onLadder = ({ ladder }: LockedLadder, condition?: SQL) =>
  and(eq(ladderEntries.ladderId, ladder.id), condition);

export async function activeEntry(locked: LockedLadder, which: SQL) {
  const [entry] = await locked.tx.select().from(ladderEntries).where(onLadder(locked, which));
  return entry && entry.rank !== null ? { ...entry, rank: entry.rank } : null;
}

export type ActiveEntry = NonNullable<Awaited<ReturnType<typeof activeEntry>>>;

/** Null for someone who has left, or whose account is gone. */
export const activeEntryOf = async (locked: LockedLadder, userId: string | null) =>
  userId === null ? null : activeEntry(locked, eq(ladderEntries.userId, userId));

/** Zero when no active entry matches. */
export async function lowestRank(locked: LockedLadder, among?: SQL) {
  const [lowest] = await locked.tx
    .select({ rank: max(ladderEntries.rank) })
    .from(ladderEntries)
    .where(onLadder(locked, among));
  return lowest?.rank ?? 0;
}

/** Returns the ids of the entries that made way. */
async function move(locked: LockedLadder, entry: ActiveEntry, to: number) {
  if (to === entry.rank) return [];
  const { first, last, by } = shiftOf(entry.rank, to);
  const moved = await locked.tx
    .update(ladderEntries)
    .set({ rank: sql`case when id = ${entry.id} then ${to} else rank + ${by} end` })
    .where(onLadder(locked, between(ladderEntries.rank, first, last)))
    .returning({ id: ladderEntries.id });
  return moved.map(({ id }) => id).filter((id) => id !== entry.id);
}

/** Gives a winning challenger the target's rank. Returns the ids of the entries passed. */
export async function overtake(
  locked: LockedLadder,
  winnerId: string | null,
  loserId: string | null,
) {
  const winner = await activeEntryOf(locked, winnerId);
  const loser = await activeEntryOf(locked, loserId);
  return winner && loser ? move(locked, winner, rankAfterWin(winner.rank, loser.rank)) : [];
}

/** Places a new entrant by their first time trial. Returns the ids of the entries passed. */
export async function place(locked: LockedLadder, entry: ActiveEntry, score: number) {
  const { tx, ladder } = locked;
  const highest = highestPlacement(await lowestRank(locked));
  const above = await tx
    .select({ score: ladderEntries.bestScore })
    .from(ladderEntries)
    .where(onLadder(locked, between(ladderEntries.rank, highest, entry.rank - 1)))
    .orderBy(desc(ladderEntries.rank));
  const scoresAbove = above.map((each) => each.score);
  await tx.update(ladderEntries).set({ isPlaced: true }).where(eq(ladderEntries.id, entry.id));
  return move(locked, entry, placedRank(entry.rank, score, scoresAbove, scoreUnitOf(ladder)));
}

export async function undoClimb(locked: LockedLadder, userId: string | null, passedIds: string[]) {
  const entry = passedIds.length > 0 ? await activeEntryOf(locked, userId) : null;
  if (!entry) return;
  const wasPassed = sql`${ladderEntries.id} = any(${sql.param(passedIds)}::uuid[])`;
  await move(locked, entry, rankAfterUndo(entry.rank, await lowestRank(locked, wasPassed)));
}

export async function stepOff(locked: LockedLadder, entry: ActiveEntry) {
  const { tx } = locked;
  await tx
    .update(ladderEntries)
    .set({ rank: null, status: 'left' })
    .where(eq(ladderEntries.id, entry.id));
  await tx
    .update(ladderEntries)
    .set({ rank: sql`rank - 1` })
    .where(onLadder(locked, gt(ladderEntries.rank, entry.rank)));
}
