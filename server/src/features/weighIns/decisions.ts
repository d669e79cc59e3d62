import { approvalExpiry } from '@erg/core/weight/periods';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { weighIns } from '../../db/schema/weighIns';
import { conflict } from '../../http/refusal';
import type { Viewer } from '../../http/viewer';
import { notify } from '../notifications/notify';
import { voidResultsOfWeighIn } from '../results/voiding';
import { lockReviewable } from './evidence';

type Decision = { state: 'approved' } | { state: 'rejected'; reason: string };

async function record(
  tx: Database,
  viewer: Viewer,
  { id, userId }: typeof weighIns.$inferSelect,
  decision: Decision,
  at: Date,
) {
  const isApproval = decision.state === 'approved';
  const expiresAt = isApproval ? approvalExpiry(at) : null;
  await tx
    .update(weighIns)
    .set({ ...decision, reviewerId: viewer.userId, reviewedAt: at, expiresAt })
    .where(eq(weighIns.id, id));
  await notify(tx, { kind: isApproval ? 'weighInApproved' : 'weighInRejected', to: [userId], at });
}

export function decide({ db, clock }: Context, viewer: Viewer, id: string, decision: Decision) {
  return db.transaction(async (tx) => {
    const weighIn = await lockReviewable(tx, viewer, id);
    if (weighIn.state !== 'submitted') {
      throw conflict('alreadyDecided', 'This weigh-in has already been decided.');
    }
    await record(tx, viewer, weighIn, decision, clock.now());
  });
}

export function revoke({ db, clock }: Context, judge: Viewer, weighInId: string, reason: string) {
  return db.transaction(async (tx) => {
    const weighIn = await lockReviewable(tx, judge, weighInId);
    if (weighIn.expiresAt === null) {
      throw conflict('notApproved', 'This weigh-in has no approval to take back.');
    }
    await voidResultsOfWeighIn(tx, clock, { weighInId, userId: weighIn.userId, judge });
    await record(tx, judge, weighIn, { state: 'rejected', reason }, clock.now());
  });
}
