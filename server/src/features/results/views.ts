import type { z } from 'zod';
import type { RaceResultRow } from '../../db/schema/results';
import type { LadderSummary } from '../ladders/summary';
import type { judgedResultSchema, ownResultSchema, sharedResultSchema } from './endpoints';

function figuresOf({ elapsedSec, distanceM, avgWatts, avgRate }: RaceResultRow) {
  return { elapsedSec, distanceM, avgWatts, avgRate };
}

export function ownResultOf(
  result: RaceResultRow,
  ladder: LadderSummary,
): z.infer<typeof ownResultSchema> {
  return {
    ...figuresOf(result),
    id: result.id,
    ladder,
    challengeId: result.challengeId,
    status: result.status,
    invalidReason: result.invalidReason,
    voidReason: result.voidReason,
    score: result.score,
    checks: result.checks,
    flags: result.flags,
    sampleCount: result.sampleCount,
    droppedPct: result.droppedPct,
    startedAt: result.startedAt.toISOString(),
  };
}

/** Any figure beside a W/kg gives away the weight, so `showsFigures` decides on all of them. */
export function sharedResultOf(
  result: RaceResultRow,
  showsFigures: boolean,
): z.infer<typeof sharedResultSchema> {
  return {
    score: result.score,
    checks: result.checks.map(({ id, passed }) => ({ id, passed })),
    figures: showsFigures ? figuresOf(result) : null,
  };
}

/** A flag counts as a figure: it says that the watts were over a known limit. */
export function judgedResultOf(
  result: RaceResultRow,
  showsFigures: boolean,
): z.infer<typeof judgedResultSchema> {
  const { id, status, invalidReason, flags, sampleCount, droppedPct } = result;
  const longestGapSec =
    result.checks.find((check) => check.id === 'gap')?.reading?.measured ?? null;
  return {
    ...sharedResultOf(result, showsFigures),
    id,
    status,
    invalidReason,
    flags: showsFigures ? flags : [],
    stream: showsFigures ? { sampleCount, droppedPct, longestGapSec } : null,
  };
}
