import { hasPassed } from './deadlines';
import type { ChallengeState, ResultRejection } from './vocabulary';

const TIME_TRIAL_KEEPS_MS = 7 * 24 * 60 * 60 * 1000;

interface Arrival {
  passedChecks: boolean;
  isOnLadder: boolean;
  /** Null for a time trial. */
  challenge: { state: ChallengeState; raceBy: Date | null; hasRaced: boolean } | null;
  receivedAt: Date;
}

/** Why an uploaded piece does not count, or null when it does. It is stored either way. */
export function rejectionOf(arrival: Arrival): ResultRejection | null {
  const { passedChecks, isOnLadder, challenge, receivedAt } = arrival;
  if (challenge?.raceBy && hasPassed(challenge.raceBy, receivedAt)) return 'late';
  if (!passedChecks) return 'failedChecks';
  if (!challenge) return isOnLadder ? null : 'notOnLadder';
  if (challenge.hasRaced) return 'alreadyRaced';
  return challenge.state === 'accepted' ? null : 'challengeClosed';
}

interface Timing {
  /** Both by the phone's clock, which may be wrong by any amount. */
  startedAtMs: number;
  sentAtMs: number;
  elapsedSec: number;
  receivedAt: Date;
  /** Null for a time trial. */
  acceptedAt: Date | null;
}

/** When a piece began by the server's clock, held to when it can have begun. */
export function correctedStart(timing: Timing): Date {
  const received = timing.receivedAt.getTime();
  const claimed = received - (timing.sentAtMs - timing.startedAtMs);
  const earliest = timing.acceptedAt?.getTime() ?? received - TIME_TRIAL_KEEPS_MS;
  const latest = received - timing.elapsedSec * 1000;
  return new Date(Math.max(earliest, Math.min(claimed, latest)));
}
