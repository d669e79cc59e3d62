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

export const missedIn = (durationCs: number, periodCs: number) =>
  Math.max(0, Math.round(durationCs / periodCs) - 1);

/** Rounded up to 0.01, so that a share just over its limit never reads as the limit itself. */
export const percentOf = (part: number, whole: number) =>
  part === 0 ? 0 : Math.ceil((10_000 * part) / Math.max(whole, 1)) / 100;

/** Counts the steps of the monitor's clock by length, so measuring costs the same at any time. */
export class StepTally {
  private readonly counts = new Map<number, number>();

  add(durationCs: number, times = 1) {
    const count = (this.counts.get(durationCs) ?? 0) + times;
    if (count === 0) this.counts.delete(durationCs);
    else this.counts.set(durationCs, count);
  }

  measure() {
    const lengths = [...this.counts].sort(([a], [b]) => a - b);
    const received = lengths.reduce((sum, [, count]) => sum + count, 0);
    const lengthAt = (rank: number) => {
      let seen = 0;
      return lengths.find(([, count]) => (seen += count) > rank)?.[0] ?? 0;
    };
    const middle = (received - 1) / 2;
    const medianCs = (lengthAt(Math.floor(middle)) + lengthAt(Math.ceil(middle))) / 2;
    // Monitors send at 1 to 10 Hz whatever they are asked for, so the period is measured.
    const periodCs = Math.min(PERIOD_CS.max, Math.max(PERIOD_CS.min, medianCs));
    const missed = lengths.reduce((sum, [cs, count]) => sum + count * missedIn(cs, periodCs), 0);
    return {
      received,
      missed,
      medianCs,
      periodCs,
      droppedPct: percentOf(missed, missed + received),
      longestStepCs: lengths.at(-1)?.[0] ?? 0,
    };
  }
}

export type ClockMeasures = ReturnType<StepTally['measure']>;

export function measureClock(steps: readonly Step[]) {
  const tally = new StepTally();
  for (const { durationCs } of steps) tally.add(durationCs);
  return tally.measure();
}

/** The mean of a reading over time, leaving out the steps that lack it. */
export function meanOver(steps: readonly Step[], readingOf: (sample: Sample) => number | null) {
  let totalCs = 0;
  let weighted = 0;
  for (const { to, durationCs } of steps) {
    const reading = readingOf(to);
    if (reading === null) continue;
    totalCs += durationCs;
    weighted += reading * durationCs;
  }
  return totalCs === 0 ? null : Math.round(weighted / totalCs);
}

/** A stopped monitor goes on showing the last rate. */
export const rateOf = ({ isActive, rate }: Pick<Sample, 'isActive' | 'rate'>) =>
  isActive && rate > 0 ? rate : null;

/** The forward distance of one step, up to 1 m plus what the machine can cover in it. */
function believableDm(machine: Machine, from: Counters, to: Counters) {
  const reachDm = 10 + (TOP_METRES_PER_SEC[machine] * (to.elapsedCs - from.elapsedCs)) / 10;
  return Math.min(reachDm, Math.max(0, to.distanceDm - from.distanceDm));
}

export function measureStream(samples: readonly Sample[], machine: Machine) {
  const steps = stepsOf(samples);
  let integratedDm = 0;
  let distanceBySpeedM = 0;
  for (const { from, to, durationCs } of steps) {
    integratedDm += believableDm(machine, from, to);
    const meanSpeed = (from.speedMmPerSec + to.speedMmPerSec) / 2000;
    if (to.isActive) distanceBySpeedM += (meanSpeed * durationCs) / 100;
  }
  return {
    ...measureClock(steps),
    integratedDm: Math.round(integratedDm),
    distanceBySpeedM,
    meanRate: meanOver(steps, rateOf) ?? 0,
  };
}

export type StreamMeasures = ReturnType<typeof measureStream>;
