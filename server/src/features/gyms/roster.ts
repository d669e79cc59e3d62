import { and, eq, inArray } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { gymRemovals, gyms, memberships } from '../../db/schema/gyms';
import { users } from '../../db/schema/users';
import { conflict, forbidden, notFound } from '../../http/refusal';
import type { Viewer } from '../../http/viewer';
import { lockAthletes } from '../access/locks';
import { requireJudge } from '../access/policy';
import { asAdmin } from './gyms';
import { endMembership } from './leaving';

interface MemberAddress {
  /** The gym's id. */
  id: string;
  memberId: string;
}

export async function rosterOf({ db }: Context, viewer: Viewer, gymId: string) {
  await requireJudge(db, viewer, gymId);
  const members = await db
    .select({
      memberId: memberships.id,
      name: users.displayName,
      role: memberships.role,
      isOwner: eq(users.id, gyms.ownerUserId).mapWith(Boolean),
      isMe: eq(users.id, viewer.userId).mapWith(Boolean),
      at: memberships.joinedAt,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .innerJoin(gyms, eq(gyms.id, memberships.gymId))
    .where(eq(memberships.gymId, gymId))
    .orderBy(memberships.role, users.displayName, memberships.id);
  const removed = await db
    .select({ memberId: gymRemovals.id, name: users.displayName, at: gymRemovals.removedAt })
    .from(gymRemovals)
    .innerJoin(users, eq(users.id, gymRemovals.userId))
    .where(eq(gymRemovals.gymId, gymId))
    .orderBy(gymRemovals.removedAt);
  return {
    members: members.map(({ at, ...person }) => ({ ...person, joinedAt: at.toISOString() })),
    removed: removed.map(({ at, ...person }) => ({ ...person, removedAt: at.toISOString() })),
  };
}

async function requireMember(tx: Database, { id, memberId }: MemberAddress) {
  const [member] = await tx
    .select()
    .from(memberships)
    .where(and(eq(memberships.id, memberId), eq(memberships.gymId, id)));
  if (!member) throw notFound('member');
  return member;
}

export const changeRole = (
  { db }: Context,
  viewer: Viewer,
  address: MemberAddress,
  role: typeof memberships.$inferSelect.role,
) =>
  asAdmin(db, viewer, address.id, async (tx, gym) => {
    if (gym.ownerUserId !== viewer.userId) throw forbidden('Only the owner can change roles.');
    const member = await requireMember(tx, address);
    if (member.userId === gym.ownerUserId) {
      throw conflict('isOwner', 'The owner is always an admin.');
    }
    await tx.update(memberships).set({ role }).where(eq(memberships.id, member.id));
  });

export const remove = ({ db, clock }: Context, viewer: Viewer, address: MemberAddress) =>
  db.transaction(async (outer) => {
    const memberUserId = outer
      .select({ id: memberships.userId })
      .from(memberships)
      .where(eq(memberships.id, address.memberId));
    await lockAthletes(outer, inArray(users.id, memberUserId));
    await asAdmin(outer, viewer, address.id, async (tx, gym) => {
      const member = await requireMember(tx, address);
      if (member.userId === viewer.userId) {
        throw conflict('isSelf', 'You cannot remove yourself. Leave the gym instead.');
      }
      if (member.role === 'admin' && gym.ownerUserId !== viewer.userId) {
        throw forbidden('Only the owner can remove an admin, and nobody can remove the owner.');
      }
      await endMembership(tx, clock, member, 'void');
      await tx
        .insert(gymRemovals)
        .values({ id: member.id, gymId: gym.id, userId: member.userId, removedAt: clock.now() });
    });
  });

export const liftRemoval = ({ db }: Context, viewer: Viewer, { id, memberId }: MemberAddress) =>
  asAdmin(db, viewer, id, async (tx) => {
    const lifted = await tx
      .delete(gymRemovals)
      .where(and(eq(gymRemovals.id, memberId), eq(gymRemovals.gymId, id)))
      .returning({ id: gymRemovals.id });
    if (lifted.length === 0) throw notFound('removed member');
  });
