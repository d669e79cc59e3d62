import { randomUUID } from 'node:crypto';
import { INVITE_CODE_LENGTH } from '@erg/core/people/codes';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { gymRemovals, gyms, memberships } from '../../db/schema/gyms';
import { forbidden, notFound, Refusal } from '../../http/refusal';
import type { Viewer } from '../../http/viewer';
import { lockAthlete, lockGym, lockGyms } from '../access/locks';
import { requireJudge } from '../access/policy';
import { randomCode } from '../access/randomCode';
import { countWrongTry, requireTriesLeft } from './codeTries';

export async function gymsOf(db: Database, { userId }: Viewer, where?: SQL) {
  const rows = await db
    .select({
      gym: gyms,
      myRole: memberships.role,
      memberCount: db.$count(memberships, eq(memberships.gymId, gyms.id)),
    })
    .from(memberships)
    .innerJoin(gyms, eq(gyms.id, memberships.gymId))
    .where(and(eq(memberships.userId, userId), where))
    .orderBy(gyms.name, gyms.id);
  return rows.map(({ gym, myRole, memberCount }) => ({
    id: gym.id,
    name: gym.name,
    myRole,
    isOwner: gym.ownerUserId === userId,
    inviteCode: myRole === 'admin' ? gym.inviteCode : null,
    memberCount,
  }));
}

async function gymOf(db: Database, viewer: Viewer, gymId: string) {
  const [gym] = await gymsOf(db, viewer, eq(gyms.id, gymId));
  if (!gym) throw notFound('gym');
  return gym;
}

async function unusedInviteCode(tx: Database): Promise<string> {
  const code = randomCode(INVITE_CODE_LENGTH);
  return (await tx.$count(gyms, eq(gyms.inviteCode, code))) === 0 ? code : unusedInviteCode(tx);
}

export function foundGym({ db, clock }: Context, viewer: Viewer, name: string) {
  const { userId } = viewer;
  const id = randomUUID();
  return db.transaction(async (tx) => {
    await lockAthlete(tx, userId);
    const now = clock.now();
    const inviteCode = await unusedInviteCode(tx);
    await tx.insert(gyms).values({ id, name, inviteCode, ownerUserId: userId, createdAt: now });
    await tx.insert(memberships).values({ gymId: id, userId, role: 'admin', joinedAt: now });
    return gymOf(tx, viewer, id);
  });
}

export async function joinByCode({ db, clock }: Context, viewer: Viewer, code: string) {
  const { userId } = viewer;
  const joined = await db.transaction(async (tx) => {
    await lockAthlete(tx, userId);
    const now = clock.now();
    await requireTriesLeft(tx, userId, now);
    const [gym] = await lockGyms(tx, eq(gyms.inviteCode, code));
    if (!gym) {
      await countWrongTry(tx, userId, now);
      return null;
    }
    const wasRemoved = and(eq(gymRemovals.gymId, gym.id), eq(gymRemovals.userId, userId));
    if ((await tx.$count(gymRemovals, wasRemoved)) > 0) {
      throw forbidden('You were removed from this gym. Ask one of its admins to let you rejoin.');
    }
    await tx
      .insert(memberships)
      .values({ gymId: gym.id, userId, role: 'member', joinedAt: now })
      .onConflictDoNothing();
    return gymOf(tx, viewer, gym.id);
  });
  // Refused only after the commit, or the wrong try would be rolled back with it.
  if (!joined) throw new Refusal(404, 'wrongCode', 'No gym has that code. Check it with the gym.');
  return joined;
}

/** Runs an admin's change under the gym's lock, so that their role cannot end halfway through. */
export function asAdmin<Result>(
  db: Database,
  viewer: Viewer,
  gymId: string,
  change: (tx: Database, gym: typeof gyms.$inferSelect) => Promise<Result>,
) {
  return db.transaction(async (tx) => {
    const gym = await lockGym(tx, gymId);
    await requireJudge(tx, viewer, gymId);
    return change(tx, gym);
  });
}

export const replaceInviteCode = ({ db }: Context, viewer: Viewer, gymId: string) =>
  asAdmin(db, viewer, gymId, async (tx) => {
    const inviteCode = await unusedInviteCode(tx);
    await tx.update(gyms).set({ inviteCode }).where(eq(gyms.id, gymId));
    return gymOf(tx, viewer, gymId);
  });
