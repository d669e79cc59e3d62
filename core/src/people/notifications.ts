export const NOTIFICATION_KINDS = [
  'challengeReceived',
  'challengeAccepted',
  'challengeDeclined',
  'challengeExpired',
  'challengeResolved',
  'challengeDisputed',
  'challengeVoid',
  'weighInApproved',
  'weighInRejected',
] as const;

export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];
