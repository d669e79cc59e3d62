import { and, eq, sql, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { challenges } from '../../db/schema/challenges';
import { memberships } from '../../db/schema/gyms';
import { ladders } from '../../db/schema/ladders';
import { weighIns } from '../../db/schema/weighIns';
import { forbidden, notFound } from '../../http/refusal';
import type { Viewer } from '../../http/viewer';
import { excludes, involves } from '../challenges/conditions';
import { hasAdminBesides, isAdminOf, isMemberOf } from './membership';

// Who may see or decide what. Each rule is a query condition, so that lists and single reads agree.

/** A condition on `ladders`. */
export const maySeeLadder = (viewer: { userId: string | SQLWrapper }) =>
  sql<boolean>`(${ladders.gymId} is null or ${isMemberOf(viewer.userId, ladders.gymId)})`;

/** A gym's admins judge its scope, and platform reviewers the public one, where `gymId` is null. */
export const judgesScope = (viewer: Viewer, gymId: SQLWrapper) =>
  sql<boolean>`(case when ${gymId} is null then ${viewer.isReviewer}::boolean
    else ${isAdminOf(viewer.userId, gymId)} end)`;

/** A condition on `challenges` joined to `ladders`: whoever leaves a gym loses sight of theirs. */
export const isOwnChallenge = (viewer: Viewer) =>
  and(involves(viewer.userId), maySeeLadder(viewer));

/** A condition on `challenges` joined to `ladders`. */
export const mayJudgeDispute = (viewer: Viewer) =>
  sql<boolean>`(${excludes(viewer.userId)}
    and (${judgesScope(viewer, ladders.gymId)} or (${viewer.isReviewer}::boolean
      and not ${hasAdminBesides(ladders.gymId, challenges.challengerId, challenges.targetId)})))`;

/** A condition on `weighIns`. A gym's access ends when the athlete or the admin leaves. */
export const mayReviewWeighIn = (viewer: Viewer) =>
  sql<boolean>`(${weighIns.userId} <> ${viewer.userId} and ${judgesScope(viewer, weighIns.gymId)}
    and (${weighIns.gymId} is null or ${isMemberOf(weighIns.userId, weighIns.gymId)}))`;

/** A condition on `weighIns`. */
export const mayReadWeighIn = (viewer: Viewer) =>
  sql<boolean>`(${weighIns.userId} = ${viewer.userId} or ${mayReviewWeighIn(viewer)})`;

export async function requireVisibleLadder(db: Database, viewer: Viewer, ladderId: string) {
  const [ladder] = await db
    .select()
    .from(ladders)
    .where(and(eq(ladders.id, ladderId), maySeeLadder(viewer)));
  if (!ladder) throw notFound('ladder');
  return ladder;
}

export async function requireMembership(db: Database, viewer: Viewer, gymId: string) {
  const [membership] = await db
    .select()
    .from(memberships)
    .where(and(eq(memberships.gymId, gymId), eq(memberships.userId, viewer.userId)));
  if (!membership) throw notFound('gym');
  return membership;
}

/** Lets through a gym's admin, or without a gym a platform reviewer. */
export async function requireJudge(db: Database, viewer: Viewer, gymId: string | null) {
  if (gymId === null) {
    if (!viewer.isReviewer) throw forbidden('Only a platform reviewer can do that.');
    return;
  }
  const { role } = await requireMembership(db, viewer, gymId);
  if (role !== 'admin') throw forbidden('Only an admin of this gym can do that.');
}
