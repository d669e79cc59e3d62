import { eq, isNotNull, or, sql } from 'drizzle-orm';
import { challenges } from '../../db/schema/challenges';

// Query conditions on `challenges`.

export const isStillOpen = isNotNull(challenges.dueAt);

export const involves = (userId: string) =>
  or(eq(challenges.challengerId, userId), eq(challenges.targetId, userId));

/** Also true where a left join found no challenge. */
export const excludes = (userId: string) => sql<boolean>`(${involves(userId)} is not true)`;
