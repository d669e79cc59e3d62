import { hasPassed } from '@erg/core/ladder/deadlines';
import { and, desc, eq, gt, inArray, isNull, lte, or } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { weighIns } from '../../db/schema/weighIns';

export const sentTo = (gymId: string | null) =>
  gymId === null ? isNull(weighIns.gymId) : eq(weighIns.gymId, gymId);

/** Approved and not revoked, whether or not its 30 days are over. */
export const wasApproved = inArray(weighIns.state, ['approved', 'expired']);

export const isValidAt = (at: Date) =>
  and(wasApproved, lte(weighIns.reviewedAt, at), gt(weighIns.expiresAt, at));

/** The newest weigh-in that counted at that moment on a gym's ladders, or on the public ones. */
export async function weighInAt(db: Database, userId: string, gymId: string | null, at: Date) {
  const [weighIn] = await db
    .select({ id: weighIns.id, weightKg: weighIns.weightKg })
    .from(weighIns)
    .where(and(eq(weighIns.userId, userId), or(sentTo(null), sentTo(gymId)), isValidAt(at)))
    .orderBy(desc(weighIns.submittedAt), desc(weighIns.reviewedAt))
    .limit(1);
  return weighIn ?? null;
}

/** An approval reads as expired from its last second on, whether or not the sweep has run. */
export const stateAt = ({ state, expiresAt }: typeof weighIns.$inferSelect, now: Date) =>
  state === 'approved' && expiresAt && hasPassed(expiresAt, now) ? 'expired' : state;
