import { z } from 'zod';
import { ageOf, yearOf } from '../ladder/ageGroup';
import { looksLikeAlias } from './lookAlike';
import { typedLine } from './text';

export const SEX_CATEGORIES = ['men', 'women', 'open'] as const;
export type SexCategory = (typeof SEX_CATEGORIES)[number];

const YOUNGEST = 13;
const OLDEST = 110;

export const profileInputSchema = z.object({
  displayName: typedLine('A display name', 40).refine(
    (name) => !looksLikeAlias(name),
    'That looks like an alias. Choose a name that cannot be mistaken for one.',
  ),
  birthYear: z.int({ error: 'Enter the year you were born, such as 1985.' }),
  sexCategory: z.enum(SEX_CATEGORIES, { error: 'Choose a category.' }),
  showPublicName: z.boolean(),
});

export type ProfileInput = z.infer<typeof profileInputSchema>;

export function birthYearProblem(birthYear: number, now: Date): string | null {
  const age = ageOf(birthYear, now);
  if (age >= YOUNGEST && age <= OLDEST) return null;
  const year = yearOf(now);
  return `Enter a birth year from ${year - OLDEST} to ${year - YOUNGEST}.`;
}
