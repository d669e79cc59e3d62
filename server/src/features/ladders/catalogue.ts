import { yearOf } from '@erg/core/ladder/ageGroup';
import { LADDER_TYPES, type LadderType } from '@erg/core/ladder/vocabulary';
import { STANDARD_EVENTS, type RaceEvent } from '@erg/core/race/event';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { z } from 'zod';
import type { Context } from '../../context';
import { gyms } from '../../db/schema/gyms';
import { ladderEntries, ladders, type EntryRow, type LadderRow } from '../../db/schema/ladders';
import { conflict, notFound } from '../../http/refusal';
import type { Viewer } from '../../http/viewer';
import { maySeeLadder } from '../access/policy';
import type { ladderSchema } from './endpoints';
import { settleLadders } from './lock';
import { gymLabel, ladderSummaryOf, type LadderSummary } from './summary';

export type Ladder = z.infer<typeof ladderSchema>;
type LadderKind = RaceEvent & { type: LadderType };

function insertMissing({ db, clock }: Context, gymId: string | null, kinds: LadderKind[]) {
  const createdAt = clock.now();
  const common = { gymId, isPrivate: gymId !== null, createdAt };
  return db
    .insert(ladders)
    .values(kinds.map((kind) => ({ ...kind, ...common, ageGroupYear: yearOf(createdAt) })))
    .onConflictDoNothing()
    .returning({ id: ladders.id });
}

export async function createPublicLadders(context: Context) {
  const kinds = STANDARD_EVENTS.flatMap((event) =>
    LADDER_TYPES.map((type) => ({ ...event, type })),
  );
  await insertMissing(context, null, kinds);
}

export async function createLadder(context: Context, gymId: string, kind: LadderKind) {
  const [created] = await insertMissing(context, gymId, [kind]);
  if (!created) throw conflict('ladderExists', 'This gym already has that ladder.');
  return created.id;
}

/** Ranks are exactly 1..N, so the lowest is the count, and the index has it at hand. */
export const entryCount = sql<number>`(select coalesce(max(counted.rank), 0)
  from ${ladderEntries} counted where counted.ladder_id = ${ladders.id})`;

interface LadderFacts {
  ladder: LadderRow;
  gym: LadderSummary['gym'];
  entryCount: number;
  mine: Pick<EntryRow, 'id' | 'rank' | 'bestScore' | 'lockedUntil' | 'isPlaced'> | null;
}

export function ladderOf({ ladder, gym, entryCount, mine }: LadderFacts, now: Date): Ladder {
  const summary = ladderSummaryOf(ladder, gym);
  if (!mine || mine.rank === null) return { ...summary, entryCount, myEntry: null };
  const { id, rank, bestScore, isPlaced } = mine;
  const lockedUntil =
    mine.lockedUntil && mine.lockedUntil > now ? mine.lockedUntil.toISOString() : null;
  return { ...summary, entryCount, myEntry: { id, rank, bestScore, lockedUntil, isPlaced } };
}

export async function laddersFor(context: Context, viewer: Viewer, which?: SQL) {
  const visible = and(maySeeLadder(viewer), which);
  await settleLadders(context, visible);
  const rows = await context.db
    .select({ ladder: ladders, gym: gymLabel, entryCount, mine: ladderEntries })
    .from(ladders)
    .leftJoin(gyms, eq(gyms.id, ladders.gymId))
    .leftJoin(
      ladderEntries,
      and(eq(ladderEntries.ladderId, ladders.id), eq(ladderEntries.userId, viewer.userId)),
    )
    .where(visible)
    .orderBy(
      sql`${gyms.name} nulls last`,
      gyms.id,
      sql`array_position(array['row', 'ski', 'bike'], ${ladders.machine})`,
      ladders.eventKind,
      ladders.eventValue,
      ladders.type,
    );
  return rows.map((row) => ladderOf(row, context.clock.now()));
}

export async function readLadder(context: Context, viewer: Viewer, ladderId: string) {
  const [ladder] = await laddersFor(context, viewer, eq(ladders.id, ladderId));
  if (!ladder) throw notFound('ladder');
  return ladder;
}
