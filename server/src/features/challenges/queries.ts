import { and, desc, eq, inArray, isNotNull, not, notExists, or, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { challenges, challengeSteps } from '../../db/schema/challenges';
import { ladders } from '../../db/schema/ladders';
import { raceResults } from '../../db/schema/results';
import { PAGE_SIZE, pageFrom } from '../../http/paging';
import { notFound } from '../../http/refusal';
import type { Viewer } from '../../http/viewer';
import { isOwnChallenge } from '../access/policy';
import { settleLadders } from '../ladders/lock';
import { requireChallenge } from './change';
import { involves, isStillOpen } from './conditions';
import { selectWithParties, type ChallengeWithParties } from './parties';
import { challengeOf } from './view';

function settleChallengesOf(context: Context, userId: string) {
  const inPlay = context.db
    .select({ id: challenges.ladderId })
    .from(challenges)
    .where(and(involves(userId), isStillOpen));
  return settleLadders(context, inArray(ladders.id, inPlay));
}

async function viewsOf({ db, clock }: Context, viewer: Viewer, rows: ChallengeWithParties[]) {
  const ids = rows.map(({ challenge }) => challenge.id);
  const [steps, results] = await Promise.all([
    db
      .select()
      .from(challengeSteps)
      .where(inArray(challengeSteps.challengeId, ids))
      .orderBy(challengeSteps.id),
    db
      .select()
      .from(raceResults)
      .where(inArray(raceResults.challengeId, ids))
      .orderBy(desc(raceResults.sequence)),
  ]);
  return rows.map((row) => {
    const belongs = (each: { challengeId: string | null }) => each.challengeId === row.challenge.id;
    const facts = { ...row, steps: steps.filter(belongs), results: results.filter(belongs) };
    return challengeOf(facts, viewer.userId, clock.now());
  });
}

export async function challengeFor(context: Context, viewer: Viewer, id: string) {
  await settleChallengesOf(context, viewer.userId);
  const rows = await selectWithParties(context.db).where(
    and(eq(challenges.id, id), isOwnChallenge(viewer)),
  );
  const [challenge] = await viewsOf(context, viewer, rows);
  if (!challenge) throw notFound('challenge');
  return challenge;
}

/** Nearest deadline first. The limits on open challenges keep it to one page. */
export async function openChallengesFor(
  context: Context,
  viewer: Viewer,
  segment: 'incoming' | 'outgoing',
) {
  await settleChallengesOf(context, viewer.userId);
  const mine = segment === 'incoming' ? challenges.targetId : challenges.challengerId;
  const rows = await selectWithParties(context.db)
    .where(and(eq(mine, viewer.userId), isStillOpen))
    .orderBy(challenges.dueAt, challenges.sequence);
  return { items: await viewsOf(context, viewer, rows), nextCursor: null };
}

/** Last closed first. */
export async function historyFor(context: Context, viewer: Viewer, cursor?: string) {
  const { db } = context;
  await settleChallengesOf(context, viewer.userId);
  const last = cursor && (await requireChallenge(db, cursor, involves(viewer.userId)));
  const isEarlier = last
    ? sql`(${challenges.resolvedAt}, ${challenges.sequence}) < (${last.resolvedAt}, ${last.sequence})`
    : undefined;
  const rows = await selectWithParties(db)
    .where(and(isOwnChallenge(viewer), not(isStillOpen), isEarlier))
    .orderBy(desc(challenges.resolvedAt), desc(challenges.sequence))
    .limit(PAGE_SIZE + 1);
  return pageFrom(await viewsOf(context, viewer, rows), ({ id }) => id);
}

/** Open challenges that wait for this athlete to answer or to race. */
export async function countWaitingOn(context: Context, userId: string) {
  await settleChallengesOf(context, userId);
  const ownPiece = context.db
    .select({ id: raceResults.id })
    .from(raceResults)
    .where(
      and(
        eq(raceResults.challengeId, challenges.id),
        eq(raceResults.userId, userId),
        isNotNull(raceResults.score),
      ),
    );
  return context.db.$count(
    challenges,
    or(
      and(eq(challenges.targetId, userId), eq(challenges.state, 'pending')),
      and(involves(userId), eq(challenges.state, 'accepted'), notExists(ownPiece)),
    ),
  );
}
