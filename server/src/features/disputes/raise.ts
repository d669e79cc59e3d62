import { openDisputeWindow } from '@erg/core/ladder/states';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { challenges, disputes } from '../../db/schema/challenges';
import { conflict } from '../../http/refusal';
import type { Viewer } from '../../http/viewer';
import { isOwnChallenge } from '../access/policy';
import { changeChallenge } from '../challenges/change';
import { recordStep, sideOf } from '../challenges/closing';
import { notify } from '../notifications/notify';

/** The result stands until a judge rules. */
export const disputeChallenge = (context: Context, viewer: Viewer, id: string, reason: string) =>
  changeChallenge(context, id, isOwnChallenge(viewer), async ({ tx, now }, challenge) => {
    if (await tx.$count(disputes, eq(disputes.challengeId, id))) {
      throw conflict('alreadyDisputed', 'A challenge can be disputed only once.');
    }
    if (!openDisputeWindow(challenge, now)) {
      throw conflict(
        'notDisputable',
        'Only a resolved challenge can be disputed, within 24 hours.',
      );
    }
    const raisedBy = sideOf(challenge, viewer.userId);
    await tx.insert(disputes).values({ challengeId: id, raisedBy, reason, raisedAt: now });
    await tx.update(challenges).set({ state: 'disputed' }).where(eq(challenges.id, id));
    await recordStep(tx, id, 'disputed', now);
    const opponent = raisedBy === 'challenger' ? challenge.targetId : challenge.challengerId;
    await notify(tx, { kind: 'challengeDisputed', to: [opponent], challengeId: id, at: now });
  });
