import { eq, getTableColumns } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { authSessions, authUsers } from '../../db/schema/auth';
import { challenges, disputes } from '../../db/schema/challenges';
import { gymRemovals, gyms, memberships, wrongCodeTries } from '../../db/schema/gyms';
import { ladderEntries, ladders } from '../../db/schema/ladders';
import { deviceTokens, notifications } from '../../db/schema/notifications';
import { raceResults, raceSamples } from '../../db/schema/results';
import { aliases, users } from '../../db/schema/users';
import { dayCodes, weighInPhotos, weighIns } from '../../db/schema/weighIns';
import { notFound } from '../../http/refusal';
import type { Viewer } from '../../http/viewer';
import { sideOf } from '../challenges/closing';
import { involves } from '../challenges/conditions';
import { ladderSummaryOf } from '../ladders/summary';
import { expandPiece } from '../results/samples';
import { ownResultOf } from '../results/views';
import { ownWeighIns } from '../weighIns/own';

const FORMAT_VERSION = 1;

async function entriesOf(db: Database, userId: string) {
  const rows = await db
    .select({ entry: ladderEntries, ladder: ladders })
    .from(ladderEntries)
    .innerJoin(ladders, eq(ladders.id, ladderEntries.ladderId))
    .where(eq(ladderEntries.userId, userId));
  return rows.map(({ entry, ladder }) => ({ ...entry, ladder: ladderSummaryOf(ladder, null) }));
}

/** The athlete's own side only: a file cannot follow an opponent's later choice about their name. */
async function challengesOf(db: Database, userId: string) {
  const rows = await db
    .select({ challenge: challenges, dispute: disputes })
    .from(challenges)
    .leftJoin(disputes, eq(disputes.challengeId, challenges.id))
    .where(involves(userId))
    .orderBy(challenges.sequence);
  return rows.map(({ challenge, dispute }) => {
    const { id, ladderId, state, winner, createdAt, acceptedAt, resolvedAt } = challenge;
    const mySide = sideOf(challenge, userId);
    return {
      id,
      ladderId,
      state,
      winner,
      createdAt,
      acceptedAt,
      resolvedAt,
      mySide,
      myRank: challenge[`${mySide}Rank`],
      dispute: dispute && {
        ...dispute,
        reason: dispute.raisedBy === mySide ? dispute.reason : null,
      },
    };
  });
}

async function resultsOf(db: Database, userId: string) {
  const rows = await db
    .select({ result: raceResults, ladder: ladders, piece: raceSamples.piece })
    .from(raceResults)
    .innerJoin(ladders, eq(ladders.id, raceResults.ladderId))
    .innerJoin(raceSamples, eq(raceSamples.resultId, raceResults.id))
    .where(eq(raceResults.userId, userId))
    .orderBy(raceResults.sequence);
  return Promise.all(
    rows.map(async ({ result, ladder, piece }) => ({
      ...ownResultOf(result, ladderSummaryOf(ladder, null)),
      receivedAt: result.receivedAt,
      weighInId: result.weighInId,
      piece: await expandPiece(piece),
    })),
  );
}

async function weighInsOf(db: Database, userId: string, now: Date) {
  const photos = await db
    .select(getTableColumns(weighInPhotos))
    .from(weighInPhotos)
    .innerJoin(weighIns, eq(weighIns.id, weighInPhotos.weighInId))
    .where(eq(weighIns.userId, userId));
  return (await ownWeighIns(db, userId, now)).map((weighIn) => {
    const photo = photos.find(({ weighInId }) => weighInId === weighIn.id);
    return { ...weighIn, jpegBase64: photo ? Buffer.from(photo.jpeg).toString('base64') : null };
  });
}

export async function collectOwnData({ db, clock }: Context, { userId }: Viewer) {
  const [account] = await db
    .select({ profile: users, email: authUsers.email })
    .from(users)
    .innerJoin(authUsers, eq(authUsers.id, users.authSubject))
    .where(eq(users.id, userId));
  if (!account) throw notFound('account');
  const { createdAt, ipAddress, userAgent } = authSessions;
  const { kind, challengeId } = notifications;
  return {
    formatVersion: FORMAT_VERSION,
    exportedAt: clock.now().toISOString(),
    ...account,
    aliases: await db.select().from(aliases).where(eq(aliases.userId, userId)),
    gyms: await db
      .select({ id: gyms.id, name: gyms.name, role: memberships.role, since: memberships.joinedAt })
      .from(memberships)
      .innerJoin(gyms, eq(gyms.id, memberships.gymId))
      .where(eq(memberships.userId, userId)),
    gymRemovals: await db.select().from(gymRemovals).where(eq(gymRemovals.userId, userId)),
    wrongCodeTries: await db.select().from(wrongCodeTries).where(eq(wrongCodeTries.userId, userId)),
    entries: await entriesOf(db, userId),
    challenges: await challengesOf(db, userId),
    results: await resultsOf(db, userId),
    weighIns: await weighInsOf(db, userId, clock.now()),
    dayCodes: await db.select().from(dayCodes).where(eq(dayCodes.userId, userId)),
    notifications: await db
      .select({ kind, challengeId, createdAt: notifications.createdAt })
      .from(notifications)
      .where(eq(notifications.userId, userId)),
    devices: await db.select().from(deviceTokens).where(eq(deviceTokens.userId, userId)),
    signIns: await db
      .select({ createdAt, ipAddress, userAgent })
      .from(authSessions)
      .where(eq(authSessions.userId, account.profile.authSubject)),
  };
}
