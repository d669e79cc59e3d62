import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { memberships } from '../../db/schema/gyms';

/** A value, or a column of the surrounding query. */
type Id = string | SQLWrapper;

const hasMembership = (gymId: Id, condition: SQL) =>
  sql<boolean>`exists (select from ${memberships} held where ${sql`held.gym_id = ${gymId}`} and ${condition})`;

export const isMemberOf = (userId: Id, gymId: Id) =>
  hasMembership(gymId, sql`held.user_id = ${userId}`);

export const isAdminOf = (userId: Id, gymId: Id) =>
  hasMembership(gymId, sql`held.user_id = ${userId} and held.role = 'admin'`);

export const hasAdminBesides = (gymId: Id, first: Id, second: Id) =>
  hasMembership(
    gymId,
    sql`held.role = 'admin' and held.user_id is distinct from ${first} and held.user_id is distinct from ${second}`,
  );
