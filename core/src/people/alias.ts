import { addHours } from 'date-fns';

export const aliasOf = (digits: number) => `Athlete-${digits}`;

/** Null when new aliases can be drawn now. */
export function nextAliasDraw(lastRedrawnAt: Date | null, now: Date) {
  const next = lastRedrawnAt && addHours(lastRedrawnAt, 30 * 24);
  return next && next > now ? next : null;
}

/** What stands in for a name that the viewer may not see, or that no longer exists. */
export const STAND_IN_NAMES = {
  deleted: 'Deleted athlete',
  formerMember: 'Former member',
  challenger: 'Challenger',
  target: 'Target',
  reviewer: 'A platform reviewer',
  gymAdmin: 'A gym admin',
} as const;
