import type { Machine } from './event';
import { AT_REST, type Counters, type Sample } from './piece';

/** The limits that a piece's stream and figures are held to. */
export const LIMITS = {
  timeMismatchSec: 0.5,
  livePct: 90,
  droppedPct: 5,
  gapSec: 10,
  distancePct: 1,
} as const;

const PERIOD_CS = { min: 50, max: 100 };
const TOP_METRES_PER_SEC: Record<Machine, number> = { row: 10, ski: 10, bike: 25 };

/** What happened between one sample and the next. The first step starts from zero. */
export interface Step {
  from: Sample;
  to: Sample;
  durationCs: number;
}

export const stepsOf = (samples: readonly Sample[]): Step[] =>
  samples.map((to, index) => {
    const from = samples[index - 1] ?? AT_REST;
    return { from, to, durationCs: to.elapsedCs - from.elapsedCs };
  });

/** Monitors send at 1 to 10 Hz whatever they are asked for, so the period is measured. */
export function periodCsOf(durationsCs: readonly number[]) {
  const sorted = Uint32Array.from(durationsCs).sort();
  const middle = (sorted.length - 1) / 2;
  const median = ((sorted[Math.floor(middle)] ?? 0) + (sorted[Math.ceil(middle)] ?? 0)) / 2;
  return Math.min(PERIOD_CS.max, Math.max(PERIOD_CS.min, median));
}

export const missedIn = (durationCs: number, periodCs: number) =>
  Math.max(0, Math.round(durationCs / periodCs) - 1);

/** Rounded up to 0.01, so that a share just over its limit never reads as the limit itself. */
export const percentOf = (part: number, whole: number) =>
  part === 0 ? 0 : Math.ceil((10_000 * part) / Math.max(whole, 1)) / 100;

/** The forward distance of one step, up to 1 m plus what the machine can cover in it. */
function believableDm(machine: Machine, from: Counters, to: Counters) {
  const reachDm = 10 + (TOP_METRES_PER_SEC[machine] * (to.elapsedCs - from.elapsedCs)) / 10;
  return Math.min(reachDm, Math.max(0, to.distanceDm - from.distanceDm));
}

export function measureStream(samples: readonly Sample[], machine: Machine) {
  const steps = stepsOf(samples);
  const periodCs = periodCsOf(steps.map((step) => step.durationCs));
  let missed = 0;
  let longestStepCs = 0;
  let integratedDm = 0;
  let distanceBySpeedM = 0;
  let activeCs = 0;
  let rateTimesCs = 0;
  for (const { from, to, durationCs } of steps) {
    missed += missedIn(durationCs, periodCs);
    longestStepCs = Math.max(longestStepCs, durationCs);
    integratedDm += believableDm(machine, from, to);
    if (!to.isActive) continue;
    distanceBySpeedM += ((from.speedMmPerSec + to.speedMmPerSec) * durationCs) / 200_000;
    if (to.rate === 0) continue;
    activeCs += durationCs;
    rateTimesCs += to.rate * durationCs;
  }
  return {
    droppedPct: percentOf(missed, missed + samples.length),
    longestStepCs,
    integratedDm: Math.round(integratedDm),
    distanceBySpeedM,
    meanRate: activeCs === 0 ? 0 : Math.round(rateTimesCs / activeCs),
  };
}

export type StreamMeasures = ReturnType<typeof measureStream>;
