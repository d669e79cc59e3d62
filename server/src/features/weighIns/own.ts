import { and, desc, eq, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { gyms } from '../../db/schema/gyms';
import { weighInPhotos, weighIns } from '../../db/schema/weighIns';
import { notFound } from '../../http/refusal';
import type { Viewer } from '../../http/viewer';
import { lockLaddersOf } from '../ladders/lock';
import { openingsFor } from './openings';
import { stateAt } from './validity';

export async function ownWeighIns(db: Database, userId: string, now: Date, where?: SQL) {
  const rows = await db
    .select({
      weighIn: weighIns,
      gym: { id: gyms.id, name: gyms.name },
      photoId: weighInPhotos.weighInId,
    })
    .from(weighIns)
    .leftJoin(gyms, eq(gyms.id, weighIns.gymId))
    .leftJoin(weighInPhotos, eq(weighInPhotos.weighInId, weighIns.id))
    .where(and(eq(weighIns.userId, userId), where))
    .orderBy(desc(weighIns.submittedAt), weighIns.id);
  const openings = await openingsFor(db, userId);
  return rows.map(({ weighIn, gym, photoId }) => ({
    id: weighIn.id,
    gym,
    weightKg: weighIn.weightKg,
    dayCode: weighIn.dayCode,
    state: stateAt(weighIn, now),
    submittedAt: weighIn.submittedAt.toISOString(),
    reviewedAt: weighIn.reviewedAt?.toISOString() ?? null,
    expiresAt: weighIn.expiresAt?.toISOString() ?? null,
    reason: weighIn.reason,
    hasPhoto: photoId !== null,
    openings: openings
      .filter(({ weighInId }) => weighInId === weighIn.id)
      .map(({ by, at }) => ({ by, at })),
  }));
}

/** Scores that it gave are fixed on their results, and stay. */
export function discard({ db, clock }: Context, { userId }: Viewer, id: string) {
  return db.transaction(async (tx) => {
    // An upload that is scoring with this weigh-in finishes first.
    await lockLaddersOf(tx, clock, userId);
    const deleted = await tx
      .delete(weighIns)
      .where(and(eq(weighIns.id, id), eq(weighIns.userId, userId)))
      .returning({ id: weighIns.id });
    if (deleted.length === 0) throw notFound('weigh-in');
  });
}
