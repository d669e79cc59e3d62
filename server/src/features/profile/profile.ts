import { ageGroupOf } from '@erg/core/ladder/ageGroup';
import { nextAliasDraw } from '@erg/core/people/alias';
import { birthYearProblem, type ProfileInput } from '@erg/core/people/profile';
import { eq } from 'drizzle-orm';
import type { z } from 'zod';
import { emailOf } from '../../auth/accounts';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { users } from '../../db/schema/users';
import { conflict, invalid, notFound } from '../../http/refusal';
import { lockAthlete } from '../access/locks';
import { refileEntries } from '../ladders/entries';
import { claimAliases } from './aliases';
import type { createProfile, profileSchema } from './endpoints';

type User = typeof users.$inferSelect;

const profileOf = (user: User, now: Date): z.infer<typeof profileSchema> => ({
  id: user.id,
  displayName: user.displayName,
  alias: user.alias,
  ptwAlias: user.ptwAlias,
  nextAliasDrawAt: nextAliasDraw(user.aliasesRedrawnAt, now)?.toISOString() ?? null,
  birthYear: user.birthYear,
  ageGroup: ageGroupOf(user.birthYear, now),
  sexCategory: user.sexCategory,
  showPublicName: user.showPublicName,
  role: user.role,
});

function requireBirthYear(birthYear: number, now: Date) {
  const problem = birthYearProblem(birthYear, now);
  if (problem) throw invalid(problem);
}

async function save(tx: Database, user: User, changes: Partial<User>, now: Date) {
  if (Object.keys(changes).length > 0) {
    await tx.update(users).set(changes).where(eq(users.id, user.id));
  }
  return profileOf({ ...user, ...changes }, now);
}

export async function accountWithProfile({ db, clock }: Context, authSubject: string) {
  const email = await emailOf(db, authSubject);
  if (email === null) throw notFound('account');
  const [user] = await db.select().from(users).where(eq(users.authSubject, authSubject));
  return { accountId: authSubject, email, profile: user ? profileOf(user, clock.now()) : null };
}

export function setUpProfile(
  { db, clock }: Context,
  authSubject: string,
  input: z.infer<typeof createProfile.schema.body>,
) {
  const now = clock.now();
  requireBirthYear(input.birthYear, now);
  return db.transaction(async (tx) => {
    // Aliases are claimed in the athlete's name, so the row has to come first.
    const [user] = await tx
      .insert(users)
      .values({ ...input, authSubject, alias: '', ptwAlias: '', createdAt: now })
      .onConflictDoNothing()
      .returning();
    if (!user) throw conflict('profileExists', 'Your profile is already set up.');
    return save(tx, user, await claimAliases(tx, user.id), now);
  });
}

export function changeProfile(
  { db, clock }: Context,
  userId: string,
  changes: Partial<ProfileInput>,
) {
  return db.transaction(async (tx) => {
    const user = await lockAthlete(tx, userId);
    const { birthYear = user.birthYear, sexCategory = user.sexCategory } = changes;
    if (birthYear !== user.birthYear) requireBirthYear(birthYear, clock.now());
    const profile = await save(tx, user, changes, clock.now());
    if (birthYear !== user.birthYear || sexCategory !== user.sexCategory) {
      await refileEntries(tx, clock, userId);
    }
    return profile;
  });
}

export function drawNewAliases({ db, clock }: Context, userId: string) {
  return db.transaction(async (tx) => {
    const user = await lockAthlete(tx, userId);
    const now = clock.now();
    if (nextAliasDraw(user.aliasesRedrawnAt, now)) {
      throw conflict('aliasesTooRecent', 'You can draw new aliases once in 30 days.');
    }
    return save(tx, user, { ...(await claimAliases(tx, userId)), aliasesRedrawnAt: now }, now);
  });
}
