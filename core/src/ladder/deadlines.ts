import { addHours } from 'date-fns';

// Counted in hours, so that a change to summer time moves no deadline.
export const acceptDeadline = (createdAt: Date) => addHours(createdAt, 48);
export const raceDeadline = (acceptedAt: Date) => addHours(acceptedAt, 7 * 24);
export const disputeDeadline = (resolvedAt: Date) => addHours(resolvedAt, 24);
export const lockEnd = (resolvedAt: Date) => addHours(resolvedAt, 24);

/** At the deadline exactly, it is too late. */
export const hasPassed = (deadline: Date, now: Date) => now.getTime() >= deadline.getTime();
