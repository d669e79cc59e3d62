import { and, desc, eq, lt } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { gyms } from '../../db/schema/gyms';
import { ladders } from '../../db/schema/ladders';
import { raceResults, raceSamples } from '../../db/schema/results';
import { weighIns } from '../../db/schema/weighIns';
import { PAGE_SIZE, pageFrom } from '../../http/paging';
import { notFound } from '../../http/refusal';
import type { Viewer } from '../../http/viewer';
import { maySeeLadder } from '../access/policy';
import { gymLabel, ladderSummaryOf } from '../ladders/summary';
import { expandPiece } from './samples';
import { ownResultOf } from './views';

/** A former member keeps their own pieces, but is no longer told which gym they were for. */
const selectResults = (db: Database, viewer: Viewer) =>
  db
    .select({ result: raceResults, ladder: ladders, gym: gymLabel })
    .from(raceResults)
    .innerJoin(ladders, eq(ladders.id, raceResults.ladderId))
    .leftJoin(gyms, and(eq(gyms.id, ladders.gymId), maySeeLadder(viewer)));

type Row = Awaited<ReturnType<typeof selectResults>>[number];

const viewOf = ({ result, ladder, gym }: Row) => ownResultOf(result, ladderSummaryOf(ladder, gym));

const isOwn = (viewer: Viewer) => eq(raceResults.userId, viewer.userId);

async function requireOwn(db: Database, viewer: Viewer, id: string) {
  const [row] = await selectResults(db, viewer).where(and(isOwn(viewer), eq(raceResults.id, id)));
  if (!row) throw notFound('result');
  return row;
}

export const ownResult = async (db: Database, viewer: Viewer, id: string) =>
  viewOf(await requireOwn(db, viewer, id));

export async function ownResultInFull(db: Database, viewer: Viewer, id: string) {
  const result = await ownResult(db, viewer, id);
  const [detail] = await db
    .select({ piece: raceSamples.piece, weightKg: weighIns.weightKg })
    .from(raceResults)
    .innerJoin(raceSamples, eq(raceSamples.resultId, raceResults.id))
    .leftJoin(weighIns, eq(weighIns.id, raceResults.weighInId))
    .where(eq(raceResults.id, id));
  if (!detail) throw notFound('result');
  return { ...result, piece: await expandPiece(detail.piece), weightKg: detail.weightKg };
}

export async function ownResults(db: Database, viewer: Viewer, cursor?: string) {
  const last = cursor && (await requireOwn(db, viewer, cursor)).result;
  const rows = await selectResults(db, viewer)
    .where(and(isOwn(viewer), last ? lt(raceResults.sequence, last.sequence) : undefined))
    .orderBy(desc(raceResults.sequence))
    .limit(PAGE_SIZE + 1);
  return pageFrom(rows.map(viewOf), ({ id }) => id);
}
