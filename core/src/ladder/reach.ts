import { hasPassed } from './deadlines';
import type { ChallengeBlock } from './vocabulary';

const MAX_INCOMING_CHALLENGES = 2;

export const isInReach = (ownRank: number, targetRank: number, reach: number) =>
  targetRank < ownRank && targetRank >= ownRank - reach;

interface Obstacle {
  block: ChallengeBlock;
  /** Null when it ends with a challenge rather than at a known time. */
  until: Date | null;
}

/** What stops a challenge to an entry within reach, or null. */
export function obstacleTo(
  challenger: { lockedUntil: Date | null; outgoing: number },
  target: { lockedUntil: Date | null; incoming: number },
  now: Date,
): Obstacle | null {
  const isLocked = (until: Date | null) => until !== null && !hasPassed(until, now);
  if (challenger.outgoing > 0) return { block: 'alreadyOpen', until: null };
  if (isLocked(challenger.lockedUntil)) {
    return { block: 'selfLocked', until: challenger.lockedUntil };
  }
  if (isLocked(target.lockedUntil)) return { block: 'targetLocked', until: target.lockedUntil };
  if (target.incoming >= MAX_INCOMING_CHALLENGES) return { block: 'targetFull', until: null };
  return null;
}
