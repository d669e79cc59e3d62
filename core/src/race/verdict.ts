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

/** Why a check failed, in the order of the checks they belong to. */
export const CHECK_CAUSES = [
  'streamReused',
  'timeMismatch',
  'fasterThanLive',
  'noSerial',
  'tooManyDropped',
  'gapTooLong',
  'distanceMismatch',
  'wrongMachine',
  'wrongKind',
  'wrongTarget',
  'notStarted',
  'quit',
  'linkLost',
  'left',
  'interrupted',
  'offTarget',
] as const;

export type CheckId = (typeof CHECK_IDS)[number];
export type FlagId = (typeof FLAG_IDS)[number];
export type CheckCause = (typeof CHECK_CAUSES)[number];

export const figuresSchema = z.object({
  elapsedSec: z.number(),
  distanceM: z.number(),
  avgWatts: z.number(),
  avgRate: z.number(),
});

/** All that anyone but the athlete may know of a check: its figures could give away a weight. */
export const checkOutcomeSchema = z.object({ id: z.enum(CHECK_IDS), passed: z.boolean() });

const checkSchema = checkOutcomeSchema.extend({
  /** Null when the check passed. */
  cause: z.enum(CHECK_CAUSES).nullable(),
  /** Null when there is nothing to measure, as with the serial. */
  reading: z
    .object({
      measured: z.number(),
      limit: z.number(),
      bound: z.enum(['atMost', 'atLeast', 'exactly']),
      unit: z.enum(['seconds', 'meters', 'percent']),
    })
    .nullable(),
});

export const verdictSchema = figuresSchema.extend({
  status: z.enum(['valid', 'invalid']),
  checks: z.array(checkSchema),
  flags: z.array(z.enum(FLAG_IDS)),
  sampleCount: z.int(),
  droppedPct: z.number(),
});

export type Figures = z.infer<typeof figuresSchema>;
export type Check = z.infer<typeof checkSchema>;
export type Verdict = z.infer<typeof verdictSchema>;

export const failedChecksOf = ({ checks }: Pick<Verdict, 'checks'>) =>
  checks.filter((check) => !check.passed).map((check) => check.id);
