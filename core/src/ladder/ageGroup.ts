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

export const ageOf = (birthYear: number, now: Date) => now.getUTCFullYear() - birthYear;

export function ageGroupOf(birthYear: number, now: Date): AgeGroup {
  const age = ageOf(birthYear, now);
  return AGE_GROUPS.find((group) => age <= AGES[group].oldest) ?? '70+';
}

export function birthYearsOf(group: AgeGroup, now: Date) {
  const year = now.getUTCFullYear();
  return { earliest: year - AGES[group].oldest, latest: year - AGES[group].youngest };
}
