import { and, eq, isNotNull, or, sql } from 'drizzle-orm';
import { challenges } from '../../db/schema/challenges';
import type { Viewer } from '../../http/viewer';
import { maySeeLadder } from '../access/policy';

// Query conditions on `challenges`.

export const isStillOpen = isNotNull(challenges.dueAt);

export const involves = (userId: string) =>
  or(eq(challenges.challengerId, userId), eq(challenges.targetId, userId));

/** Also true where a left join found no challenge. */
export const excludes = (userId: string) => sql<boolean>`(${involves(userId)} is not true)`;

/** Needs `ladders` joined: whoever leaves a gym loses sight of their challenges there. */
export const isOwnChallenge = (viewer: Viewer) =>
  and(involves(viewer.userId), maySeeLadder(viewer));
