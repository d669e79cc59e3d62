import { addHours, subHours } from 'date-fns';

// Counted in hours, so that a change to summer time moves nothing.
export const dayCodeExpiry = (issuedAt: Date) => addHours(issuedAt, 24);
export const approvalExpiry = (approvedAt: Date) => addHours(approvedAt, 30 * 24);

/** A photo goes once its weigh-in was rejected or expired at or before this moment. */
export const photoRetentionCutoff = (now: Date) => subHours(now, 30 * 24);
