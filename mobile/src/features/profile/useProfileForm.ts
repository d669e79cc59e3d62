import { birthYearProblem, profileInputSchema, type SexCategory } from '@erg/core/people/profile';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import type { Schemas } from '@/types/api';

const { shape } = profileInputSchema;

const formSchema = z.object({
  displayName: shape.displayName,
  birthYear: z
    .string()
    .transform(Number)
    .pipe(shape.birthYear)
    .superRefine((year, context) => {
      const message = birthYearProblem(year, new Date());
      if (message) context.addIssue({ code: 'custom', message });
    }),
  sexCategory: z.custom<SexCategory | null>().pipe(shape.sexCategory),
});

export const useProfileForm = (profile?: Schemas['Profile'] | null) =>
  useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      displayName: profile?.displayName ?? '',
      birthYear: profile?.birthYear.toString() ?? '',
      sexCategory: profile?.sexCategory ?? null,
    },
  });

export type ProfileForm = ReturnType<typeof useProfileForm>;
