import { z } from 'zod';

export const CHECK_IDS = [
  'live',
  'serial',
  'dropped',
  'gap',
  'distance',
  'workout',
  'finished',
] as const;
export const FLAG_IDS = ['effort', 'record'] as const;

export type CheckId = (typeof CHECK_IDS)[number];
export type FlagId = (typeof FLAG_IDS)[number];

export const figuresSchema = z.object({
  elapsedSec: z.number(),
  distanceM: z.number(),
  avgWatts: z.number(),
  avgRate: z.number(),
});

export const verdictSchema = figuresSchema.extend({
  status: z.enum(['valid', 'invalid']),
  checks: z.array(z.object({ id: z.enum(CHECK_IDS), passed: z.boolean() })),
  flags: z.array(z.enum(FLAG_IDS)),
  sampleCount: z.int(),
  droppedPct: z.number(),
});

export type Figures = z.infer<typeof figuresSchema>;
export type Verdict = z.infer<typeof verdictSchema>;
