import type { ChallengeState } from '@erg/core/ladder/vocabulary';
import type { Tone } from '@/lib/theme';
import type { Schemas } from '@/types/api';

type Challenge = Schemas['Challenge'];

export const STATE_TONES: Record<ChallengeState, Tone> = {
  pending: 'warning',
  accepted: 'accent',
  declined: 'secondary',
  expired: 'secondary',
  resolved: 'secondary',
  disputed: 'danger',
  void: 'secondary',
};

/** Whose turn it is in an open challenge, and by when. Null once it is closed. */
export function turnOf(challenge: Challenge, hasQueuedPiece = false) {
  const { state, mySide, acceptBy, raceBy } = challenge;
  if (state === 'pending') {
    const isMine = mySide === 'target';
    return { kind: isMine ? 'toAnswer' : 'awaitingAnswer', isMine, due: acceptBy } as const;
  }
  if (state !== 'accepted' || !raceBy) return null;
  const isMine = !challenge[mySide].hasRaced;
  if (isMine && hasQueuedPiece) return { kind: 'toUpload', isMine, due: raceBy } as const;
  return { kind: isMine ? 'toRace' : 'awaitingRace', isMine, due: raceBy } as const;
}

/** How a closed challenge went for this athlete. */
export function fortuneOf({ state, winner, mySide }: Challenge) {
  if (state === 'void') return 'void';
  if (!winner) return 'tied';
  return winner === mySide ? 'won' : 'lost';
}

/** Why a closed challenge went as it did. */
export function causeOf({ state, winner, mySide, timeline }: Challenge) {
  if (state === 'declined' || state === 'expired' || state === 'disputed' || state === 'void') {
    return state;
  }
  if (timeline.some(({ step }) => step === 'forfeited')) return 'forfeited';
  if (winner !== 'challenger') return 'held';
  return mySide === 'challenger' ? 'climbed' : 'overtaken';
}
