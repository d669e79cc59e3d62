import { addHours, isAfter, max } from 'date-fns';

// Time enough to weigh in again and have it reviewed.
const WARNING_HOURS = 72;

/** What stands between an athlete and a scored piece, raced at any time from now to `until`. */
export function weighInNeedOf(
  { validUntil, isWaiting }: { validUntil: string | null; isWaiting: boolean },
  now: Date,
  until?: string | Date | null,
) {
  if (validUntil === null || !isAfter(validUntil, now)) return isWaiting ? 'waiting' : 'missing';
  if (isAfter(validUntil, max([addHours(now, WARNING_HOURS), until ?? now]))) return null;
  return isWaiting ? 'renewing' : 'expiring';
}
