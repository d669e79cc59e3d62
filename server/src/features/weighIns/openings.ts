import { STAND_IN_NAMES } from '@erg/core/people/alias';
import { shownName } from '@erg/core/people/shownName';
import { subMinutes } from 'date-fns';
import { and, desc, eq, gt } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { users } from '../../db/schema/users';
import { evidenceOpenings, weighIns } from '../../db/schema/weighIns';
import { isMemberOf } from '../access/membership';

/** The claim and the photo are two reads, and a screen may repeat them: that is one visit. */
const VISIT_MINUTES = 10;

/** The caller holds the owner's lock, so that reads made at once log one opening. */
export async function logOpening(tx: Database, weighInId: string, openedById: string, now: Date) {
  const thisVisit = and(
    eq(evidenceOpenings.weighInId, weighInId),
    eq(evidenceOpenings.openedById, openedById),
    gt(evidenceOpenings.openedAt, subMinutes(now, VISIT_MINUTES)),
  );
  if ((await tx.$count(evidenceOpenings, thisVisit)) > 0) return;
  await tx.insert(evidenceOpenings).values({ weighInId, openedById, openedAt: now });
}

/** Who opened an athlete's evidence, newest first. An admin is named only to a fellow member. */
export async function openingsFor(db: Database, ownerId: string) {
  const rows = await db
    .select({
      opening: evidenceOpenings,
      gymId: weighIns.gymId,
      opener: users,
      ownerIsMember: isMemberOf(ownerId, weighIns.gymId),
      personIsMember: isMemberOf(users.id, weighIns.gymId),
    })
    .from(evidenceOpenings)
    .innerJoin(weighIns, eq(weighIns.id, evidenceOpenings.weighInId))
    .leftJoin(users, eq(users.id, evidenceOpenings.openedById))
    .where(eq(weighIns.userId, ownerId))
    .orderBy(desc(evidenceOpenings.openedAt));

  const nameOf = ({ gymId, opener, ownerIsMember, personIsMember }: (typeof rows)[number]) => {
    if (gymId === null) return STAND_IN_NAMES.reviewer;
    if (!ownerIsMember) return STAND_IN_NAMES.gymAdmin;
    return shownName(opener, { place: 'gym', personIsMember });
  };
  return rows.map((row) => ({
    weighInId: row.opening.weighInId,
    by: nameOf(row),
    at: row.opening.openedAt.toISOString(),
  }));
}
