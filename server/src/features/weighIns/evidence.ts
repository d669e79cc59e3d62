import { weightChangeKg } from '@erg/core/weight/weight';
import { and, desc, eq, inArray, lte, ne } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { users } from '../../db/schema/users';
import { weighInPhotos, weighIns } from '../../db/schema/weighIns';
import { forbidden, notFound } from '../../http/refusal';
import type { Viewer } from '../../http/viewer';
import { lockAthletes } from '../access/locks';
import { mayReadWeighIn } from '../access/policy';
import { logOpening } from './openings';
import { queuedWeighIns } from './queue';
import { sentTo, wasApproved } from './validity';

/** Takes its owner's lock, under which all of an athlete's weigh-ins change. */
async function lockReadable(tx: Database, viewer: Viewer, id: string) {
  const readable = and(eq(weighIns.id, id), mayReadWeighIn(viewer));
  const ownerId = tx.select({ id: weighIns.userId }).from(weighIns).where(readable);
  await lockAthletes(tx, inArray(users.id, ownerId));
  const [weighIn] = await tx.select().from(weighIns).where(readable);
  if (!weighIn) throw notFound('weigh-in');
  return weighIn;
}

export async function lockReviewable(tx: Database, viewer: Viewer, id: string) {
  const weighIn = await lockReadable(tx, viewer, id);
  if (weighIn.userId === viewer.userId) throw forbidden('You cannot review your own weigh-in.');
  return weighIn;
}

export function photoOf({ db, clock }: Context, viewer: Viewer, id: string) {
  return db.transaction(async (tx) => {
    const weighIn = await lockReadable(tx, viewer, id);
    const [photo] = await tx.select().from(weighInPhotos).where(eq(weighInPhotos.weighInId, id));
    if (!photo) throw notFound('photo');
    if (weighIn.userId !== viewer.userId) await logOpening(tx, id, viewer.userId, clock.now());
    return { jpegBase64: Buffer.from(photo.jpeg).toString('base64') };
  });
}

async function changeSinceLastApproval(tx: Database, weighIn: typeof weighIns.$inferSelect) {
  const [last] = await tx
    .select({ weightKg: weighIns.weightKg })
    .from(weighIns)
    .where(
      and(
        eq(weighIns.userId, weighIn.userId),
        sentTo(weighIn.gymId),
        wasApproved,
        ne(weighIns.id, weighIn.id),
        lte(weighIns.submittedAt, weighIn.submittedAt),
      ),
    )
    .orderBy(desc(weighIns.submittedAt))
    .limit(1);
  return last ? weightChangeKg(last.weightKg, weighIn.weightKg) : null;
}

export function evidenceOf({ db, clock }: Context, viewer: Viewer, id: string) {
  return db.transaction(async (tx) => {
    const weighIn = await lockReviewable(tx, viewer, id);
    const [queued] = await queuedWeighIns(tx, viewer, clock.now(), eq(weighIns.id, id));
    if (!queued) throw notFound('weigh-in');
    await logOpening(tx, id, viewer.userId, clock.now());
    return {
      ...queued,
      weightKg: weighIn.weightKg,
      dayCode: weighIn.dayCode,
      changeKg: await changeSinceLastApproval(tx, weighIn),
    };
  });
}
