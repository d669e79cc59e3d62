import { resolvedFor, VOID } from '@erg/core/ladder/outcome';
import type { Ruling } from '@erg/core/ladder/vocabulary';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { challenges, disputes } from '../../db/schema/challenges';
import { conflict } from '../../http/refusal';
import type { Viewer } from '../../http/viewer';
import { mayJudgeDispute } from '../access/policy';
import { changeChallenge, requireChallenge } from '../challenges/change';
import { closeChallenge, countingPieces } from '../challenges/closing';
import { invalidatePiece } from '../results/voiding';

const wasDisputed = sql`exists (select from ${disputes}
  where ${disputes.challengeId} = ${challenges.id})`;

export function settleDispute(
  context: Context,
  judge: Viewer,
  id: string,
  { ruling, reason }: { ruling: Ruling; reason: string },
) {
  const allowed = and(wasDisputed, mayJudgeDispute(judge));
  return changeChallenge(context, id, allowed, async (locked, challenge) => {
    const { tx, now } = locked;
    if (challenge.state !== 'disputed') {
      throw conflict('alreadyRuled', 'This dispute has already been settled.');
    }
    await tx
      .update(disputes)
      .set({ ruling, rulingReason: reason, ruledAt: now })
      .where(eq(disputes.challengeId, id));
    if (ruling === 'void') return closeChallenge(locked, challenge, VOID);
    if (ruling === 'uphold') {
      return closeChallenge(locked, challenge, resolvedFor(challenge.winner, 'upheld'));
    }

    const pieces = await countingPieces(tx, challenge);
    const piece = ruling === 'invalidateTarget' ? pieces.target : pieces.challenger;
    if (!piece) throw conflict('noPiece', 'That side has no valid piece to invalidate.');
    await invalidatePiece(locked, piece, { invalidReason: 'voided', voidReason: reason });
    const isUnchanged = (await requireChallenge(tx, id)).state === 'disputed';
    if (isUnchanged) await closeChallenge(locked, challenge, resolvedFor(challenge.winner));
  });
}
