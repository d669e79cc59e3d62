import { photoRetentionCutoff } from '@erg/core/weight/periods';
import { and, eq, inArray, lte, or } from 'drizzle-orm';
import type { Context } from '../../context';
import { dayCodes, weighInPhotos, weighIns } from '../../db/schema/weighIns';

/** Expires approvals, and deletes the photos and codes that have served their time. */
export async function tidyWeighIns({ db, clock }: Context) {
  const now = clock.now();
  await db
    .update(weighIns)
    .set({ state: 'expired' })
    .where(and(eq(weighIns.state, 'approved'), lte(weighIns.expiresAt, now)));

  const cutoff = photoRetentionCutoff(now);
  const longOver = db
    .select({ id: weighIns.id })
    .from(weighIns)
    .where(
      or(
        and(eq(weighIns.state, 'expired'), lte(weighIns.expiresAt, cutoff)),
        and(eq(weighIns.state, 'rejected'), lte(weighIns.reviewedAt, cutoff)),
      ),
    );
  await db.delete(weighInPhotos).where(inArray(weighInPhotos.weighInId, longOver));
  await db.delete(dayCodes).where(lte(dayCodes.expiresAt, now));
}
