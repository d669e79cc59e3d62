import { disputeDeadline, hasPassed } from './deadlines';
import type { ChallengeState, Side } from './vocabulary';

export const isOpen = (state: ChallengeState) => state === 'pending' || state === 'accepted';

export const otherSide = (side: Side): Side => (side === 'challenger' ? 'target' : 'challenger');

/** The deadline for a first dispute while there is time for one, otherwise null. */
export function openDisputeWindow(
  challenge: { state: ChallengeState; resolvedAt: Date | null },
  now: Date,
): Date | null {
  if (challenge.state !== 'resolved' || !challenge.resolvedAt) return null;
  const deadline = disputeDeadline(challenge.resolvedAt);
  return hasPassed(deadline, now) ? null : deadline;
}
