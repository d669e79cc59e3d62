import { AGE_GROUPS, birthYearsOf, yearOf } from '@erg/core/ladder/ageGroup';
import { and, between, eq, ne } from 'drizzle-orm';
import { ladderEntries, ladders } from '../../db/schema/ladders';
import { users } from '../../db/schema/users';
import type { LockedLadder } from './lock';

/** On a ladder's first use in a new year, moves those who have aged into their new group. */
export async function regroupAges({ tx, ladder, now }: LockedLadder) {
  const year = yearOf(now);
  if (ladder.ageGroupYear >= year) return;
  for (const ageGroup of AGE_GROUPS) {
    const { earliest, latest } = birthYearsOf(ageGroup, now);
    await tx
      .update(ladderEntries)
      .set({ ageGroup })
      .from(users)
      .where(
        and(
          eq(ladderEntries.ladderId, ladder.id),
          ne(ladderEntries.ageGroup, ageGroup),
          eq(users.id, ladderEntries.userId),
          between(users.birthYear, earliest, latest),
        ),
      );
  }
  await tx.update(ladders).set({ ageGroupYear: year }).where(eq(ladders.id, ladder.id));
}
