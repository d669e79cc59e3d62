export const LADDER_TYPES = ['open', 'ptw'] as const;
export const SCORE_UNITS = ['seconds', 'meters', 'wkg'] as const;
export const SIDES = ['challenger', 'target'] as const;
export const CHALLENGE_STATES = [
  'pending',
  'accepted',
  'declined',
  'expired',
  'resolved',
  'disputed',
  'void',
] as const;
export const TIMELINE_STEPS = [
  'created',
  'accepted',
  'declined',
  'expired',
  'resolved',
  'forfeited',
  'disputed',
  'upheld',
  'pieceInvalidated',
  'void',
] as const;
export const RULINGS = ['uphold', 'invalidateChallenger', 'invalidateTarget', 'void'] as const;

/** Why an entry within reach cannot be challenged right now. */
export const CHALLENGE_BLOCKS = [
  'selfLocked',
  'targetLocked',
  'alreadyOpen',
  'targetFull',
] as const;

/** Why a stored result does not count. */
export const RESULT_REJECTIONS = [
  'failedChecks',
  'late',
  'alreadyRaced',
  'challengeClosed',
  'notOnLadder',
  'voided',
  'weighInRevoked',
] as const;

export type LadderType = (typeof LADDER_TYPES)[number];
export type ScoreUnit = (typeof SCORE_UNITS)[number];
export type Side = (typeof SIDES)[number];
export type ChallengeState = (typeof CHALLENGE_STATES)[number];
export type TimelineStep = (typeof TIMELINE_STEPS)[number];
export type Ruling = (typeof RULINGS)[number];
export type ChallengeBlock = (typeof CHALLENGE_BLOCKS)[number];
export type ResultRejection = (typeof RESULT_REJECTIONS)[number];
