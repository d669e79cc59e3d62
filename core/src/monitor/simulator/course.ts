import type { RaceEvent } from '../../race/event';
import type { Sample } from '../../race/piece';
import { speedAtWatts } from '../../race/power';
import { DEFAULT_PERIOD_MS, type PieceOptions, type Span } from './options';
import type { Random } from './random';

const DEFAULT_WATTS = 200;
const USUAL_RATE = { row: 28, ski: 40, bike: 85 };

const edgesOf = ({ atSec, forSec }: Span) =>
  [Math.round(atSec * 100), Math.round((atSec + forSec) * 100)] as const;

export const isInside = (spans: readonly Span[], elapsedCs: number) =>
  spans.some((span) => {
    const [start, end] = edgesOf(span);
    return elapsedCs > start && elapsedCs < end;
  });

export const gapEdgesOf = ({ gaps = [] }: PieceOptions) => gaps.flatMap(edgesOf);

function resultOf({ machine, eventKind, eventValue }: RaceEvent, options: PieceOptions) {
  const speed = speedAtWatts(machine, options.watts ?? DEFAULT_WATTS);
  const restSec = (options.stops ?? []).reduce((sum, stop) => sum + stop.forSec, 0);
  if (eventKind === 'time') {
    const distanceM = options.distanceM ?? Math.round(speed * Math.max(0, eventValue - restSec));
    return { endCs: eventValue * 100, endDm: Math.round(distanceM * 10) };
  }
  const elapsedSec = options.elapsedSec ?? Math.round((eventValue / speed + restSec) * 10) / 10;
  return { endCs: Math.round(elapsedSec * 100), endDm: eventValue * 10 };
}

function frameTimesOf(endCs: number, options: PieceOptions, random: Random) {
  const { periodMs = DEFAULT_PERIOD_MS, jitter = 0.04 } = options;
  const times = new Set(gapEdgesOf(options).filter((cs) => cs > 0 && cs < endCs));
  let ms = random(0.2, 1) * periodMs;
  for (; ms < endCs * 10; ms += periodMs * (1 + random(-jitter, jitter))) {
    times.add(Math.round(ms / 10));
  }
  return [...times.add(endCs)].sort((a, b) => a - b);
}

/** Relative speed: a slow first stroke, a fast start, a fade in the middle and a sprint. */
const pacingAt = (sec: number, share: number) =>
  Math.min(1, 0.7 + sec / 8) * (1 + 0.025 * Math.cos(2 * Math.PI * share));

/** What the monitor shows at each frame of a piece that is taken to its end. */
export function courseOf(event: RaceEvent, options: PieceOptions, random: Random): Sample[] {
  const { endCs, endDm } = resultOf(event, options);
  let [previousCs, nextStrokeCs, covered, speed, rate] = [0, 0, 0, 0, 0];

  const relative = frameTimesOf(endCs, options, random).map((elapsedCs) => {
    const isActive = !isInside(options.stops ?? [], elapsedCs);
    if (isActive && elapsedCs >= nextStrokeCs) {
      const pacing = pacingAt(elapsedCs / 100, elapsedCs / endCs);
      speed = pacing * random(0.99, 1.01);
      rate = Math.round(USUAL_RATE[event.machine] * pacing ** 2 + random(-0.7, 0.7));
      nextStrokeCs = elapsedCs + 6000 / USUAL_RATE[event.machine];
    }
    if (isActive) covered += speed * (elapsedCs - previousCs);
    previousCs = elapsedCs;
    return { elapsedCs, covered, isActive, speed, rate };
  });

  const dmPerUnit = endDm / Math.max(covered, 1);
  return relative.map((moment) => ({
    elapsedCs: moment.elapsedCs,
    distanceDm: Math.round(moment.covered * dmPerUnit),
    isActive: moment.isActive,
    speedMmPerSec: Math.round(moment.speed * dmPerUnit * 10_000),
    rate: moment.rate,
    heartRate: options.heartRate ? Math.round(178 - 85 * Math.exp(-moment.elapsedCs / 6000)) : null,
  }));
}
