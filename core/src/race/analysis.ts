import { splitSizeOf } from '../monitor/program';
import type { Machine, RaceEvent } from './event';
import { lastSampleOf, type Piece } from './piece';
import { averagePaceSec, averageWatts } from './power';
import { LIMITS, meanOver, measureClock, missedIn, rateOf, stepsOf, type Step } from './stream';

/** One or two lost frames count as dropped, but are not worth listing as a gap. */
const SHORTEST_GAP_CS = 200;
/** Slower than this is a stop: its pace would be off any chart. */
const STOPPED_METRES_PER_SEC = 1;
const MAX_SPLITS = 50;

interface Mark {
  sec: number;
  metres: number;
}

function gapStepsOf(steps: readonly Step[]) {
  const { periodCs } = measureClock(steps);
  return steps
    .filter(({ durationCs }) => durationCs >= SHORTEST_GAP_CS && missedIn(durationCs, periodCs) > 1)
    .map((step) => ({ step, missed: missedIn(step.durationCs, periodCs) }));
}

export const gapsOf = (piece: Piece) =>
  gapStepsOf(stepsOf(piece.samples)).map(({ step, missed }) => ({
    fromSec: step.from.elapsedCs / 100,
    toSec: step.to.elapsedCs / 100,
    durationSec: step.durationCs / 100,
    missed,
    isTooLong: step.durationCs > LIMITS.gapSec * 100,
  }));

function markWithin({ from, to, durationCs }: Step, share: number): Mark {
  return {
    sec: (from.elapsedCs + share * durationCs) / 100,
    metres: (from.distanceDm + share * (to.distanceDm - from.distanceDm)) / 10,
  };
}

/** Cuts the piece wherever a counter passes a multiple of `size`, and at its end. */
function stretchesOf(steps: readonly Step[], counter: 'elapsedCs' | 'distanceDm', size: number) {
  const stretches: { start: Mark; end: Mark; steps: Step[] }[] = [];
  let start: Mark = { sec: 0, metres: 0 };
  let inside: Step[] = [];
  const cutAt = (end: Mark) => {
    if (end.sec > start.sec) stretches.push({ start, end, steps: inside });
    start = end;
    inside = [];
  };
  let boundary = size;
  for (const step of steps) {
    const [before, after] = [step.from[counter], step.to[counter]];
    for (; boundary <= after; boundary += size) {
      inside.push(step);
      cutAt(markWithin(step, (boundary - before) / (after - before)));
    }
    if (after > boundary - size || after === before) inside.push(step);
  }
  const last = steps.at(-1);
  if (last) cutAt(markWithin(last, 1));
  return stretches;
}

function figuresOf(machine: Machine, stretch: ReturnType<typeof stretchesOf>[number]) {
  const durationSec = stretch.end.sec - stretch.start.sec;
  const distanceM = Math.max(0, stretch.end.metres - stretch.start.metres);
  const isMoving = distanceM >= STOPPED_METRES_PER_SEC * durationSec;
  return {
    durationSec,
    distanceM,
    paceSec: isMoving ? averagePaceSec(machine, distanceM, durationSec) : null,
    watts: averageWatts(machine, distanceM, durationSec),
    rate: meanOver(stretch.steps, rateOf),
    heartRate: meanOver(stretch.steps, (sample) => sample.heartRate),
  };
}

/** The splits that the monitor was given. The last may be shorter. */
export function splitsOf(piece: Piece, event: RaceEvent) {
  const [counter, unitsPerValue] =
    event.eventKind === 'time' ? (['elapsedCs', 100] as const) : (['distanceDm', 10] as const);
  const furthest = piece.samples.reduce((most, sample) => Math.max(most, sample[counter]), 0);
  const size = Math.max(splitSizeOf(event) * unitsPerValue, Math.ceil(furthest / MAX_SPLITS));
  return stretchesOf(stepsOf(piece.samples), counter, size).map((stretch) => ({
    endSec: stretch.end.sec,
    endM: stretch.end.metres,
    ...figuresOf(event.machine, stretch),
  }));
}

const SHORTEST_CHART_STEP_CS = 200;

/** At most `maxPoints` evenly spaced averages, each at the end of its stretch. */
export function chartOf(piece: Piece, machine: Machine, maxPoints = 120) {
  const steps = stepsOf(piece.samples);
  const gaps = new Set(gapStepsOf(steps).map(({ step }) => step));
  const { elapsedCs } = lastSampleOf(piece);
  // Equal stretches, since a sliver at the end would show rounding as a spike.
  const count = Math.max(1, Math.min(maxPoints, Math.floor(elapsedCs / SHORTEST_CHART_STEP_CS)));
  return stretchesOf(steps, 'elapsedCs', Math.ceil(elapsedCs / count)).map((stretch) => {
    const { paceSec, watts, rate, heartRate } = figuresOf(machine, stretch);
    const inGap = stretch.steps.some((step) => gaps.has(step));
    return { tSec: stretch.end.sec, paceSec, watts, rate, heartRate, inGap };
  });
}

export type Split = ReturnType<typeof splitsOf>[number];
export type ChartPoint = ReturnType<typeof chartOf>[number];
