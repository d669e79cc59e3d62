import { randomUUID } from 'node:crypto';
import { acceptDeadline, raceDeadline } from '@erg/core/ladder/deadlines';
import { DECLINED } from '@erg/core/ladder/outcome';
import { isInReach, obstacleTo } from '@erg/core/ladder/reach';
import type { ChallengeBlock } from '@erg/core/ladder/vocabulary';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { challenges } from '../../db/schema/challenges';
import { ladderEntries } from '../../db/schema/ladders';
import { conflict, forbidden, notFound } from '../../http/refusal';
import type { Viewer } from '../../http/viewer';
import { isOwnChallenge, requireVisibleLadder } from '../access/policy';
import { changeLadder, type LockedLadder } from '../ladders/lock';
import { activeEntry, activeEntryOf, type ActiveEntry } from '../ladders/ranks';
import { notify } from '../notifications/notify';
import { changeChallenge } from './change';
import { closeChallenge, recordStep } from './closing';
import { isStillOpen } from './conditions';

const BLOCK_REASONS: Record<ChallengeBlock, string> = {
  alreadyOpen: 'You already have an open challenge on this ladder.',
  selfLocked: 'You are locked for 24 hours after your last challenge.',
  targetLocked: 'That athlete is locked for 24 hours after their last challenge.',
  targetFull: 'That athlete already has two open challenges to answer.',
};

async function requireClearWay(locked: LockedLadder, own: ActiveEntry, target: ActiveEntry) {
  const { tx, ladder, now } = locked;
  if (!isInReach(own.rank, target.rank, ladder.challengeReach)) {
    const reason = `You can challenge only the ${ladder.challengeReach} ranks above your own.`;
    throw conflict('outOfReach', reason);
  }
  const countOpen = (which: SQL) =>
    tx.$count(challenges, and(eq(challenges.ladderId, ladder.id), isStillOpen, which));
  const obstacle = obstacleTo(
    { ...own, outgoing: await countOpen(eq(challenges.challengerId, own.userId)) },
    { ...target, incoming: await countOpen(eq(challenges.targetId, target.userId)) },
    now,
  );
  if (obstacle) throw conflict(obstacle.block, BLOCK_REASONS[obstacle.block]);
}

export async function issueChallenge(
  context: Context,
  viewer: Viewer,
  { ladderId, targetEntryId }: { ladderId: string; targetEntryId: string },
) {
  await requireVisibleLadder(context.db, viewer, ladderId);
  return changeLadder(context, ladderId, async (locked) => {
    const { tx, now } = locked;
    const own = await activeEntryOf(locked, viewer.userId);
    if (!own) throw conflict('notOnLadder', 'Join this ladder before you challenge anyone on it.');
    const target = await activeEntry(locked, eq(ladderEntries.id, targetEntryId));
    if (!target) throw notFound('athlete');
    await requireClearWay(locked, own, target);

    const id = randomUUID();
    await tx.insert(challenges).values({
      id,
      ladderId,
      challengerId: own.userId,
      targetId: target.userId,
      challengerRank: own.rank,
      targetRank: target.rank,
      state: 'pending',
      createdAt: now,
      acceptBy: acceptDeadline(now),
      mailAt: context.mailer && now,
    });
    await recordStep(tx, id, 'created', now);
    await notify(tx, { kind: 'challengeReceived', to: [target.userId], challengeId: id, at: now });
    return id;
  });
}

/** Giving the same answer again changes nothing, so a lost reply can be retried. */
export const answerChallenge = (
  context: Context,
  viewer: Viewer,
  id: string,
  answer: 'accept' | 'decline',
) =>
  changeChallenge(context, id, isOwnChallenge(viewer), async (locked, challenge) => {
    const { tx, now } = locked;
    const { state, targetId, challengerId } = challenge;
    if (targetId !== viewer.userId) throw forbidden('Only the athlete challenged can answer.');
    if (state === (answer === 'accept' ? 'accepted' : 'declined')) return;
    if (state === 'expired') throw conflict('expired', 'The 48 hours to answer have passed.');
    if (state !== 'pending')
      throw conflict('notPending', 'This challenge can no longer be answered.');
    if (answer === 'decline') return closeChallenge(locked, challenge, DECLINED);

    await tx
      .update(challenges)
      .set({ state: 'accepted', acceptedAt: now, raceBy: raceDeadline(now) })
      .where(eq(challenges.id, id));
    await recordStep(tx, id, 'accepted', now);
    await notify(tx, { kind: 'challengeAccepted', to: [challengerId], challengeId: id, at: now });
  });
