import { UTCDateMini } from '@date-fns/utc/date/mini';
import { getYear } from 'date-fns';

export const AGE_GROUPS = ['under19', '19-29', '30-39', '40-49', '50-59', '60-69', '70+'] as const;
export type AgeGroup = (typeof AGE_GROUPS)[number];

const AGES: Record<AgeGroup, { youngest: number; oldest: number }> = {
  under19: { youngest: 0, oldest: 18 },
  '19-29': { youngest: 19, oldest: 29 },
  '30-39': { youngest: 30, oldest: 39 },
  '40-49': { youngest: 40, oldest: 49 },
  '50-59': { youngest: 50, oldest: 59 },
  '60-69': { youngest: 60, oldest: 69 },
  '70+': { youngest: 70, oldest: 999 },
};

/** In UTC, so that every phone and server changes an athlete's age at the same moment. */
export const yearOf = (now: Date) => getYear(new UTCDateMini(now));

export const ageOf = (birthYear: number, now: Date) => yearOf(now) - birthYear;

export function ageGroupOf(birthYear: number, now: Date): AgeGroup {
  const age = ageOf(birthYear, now);
  return AGE_GROUPS.find((group) => age <= AGES[group].oldest) ?? '70+';
}

export function birthYearsOf(group: AgeGroup, now: Date) {
  const year = yearOf(now);
  return { earliest: year - AGES[group].oldest, latest: year - AGES[group].youngest };
}
