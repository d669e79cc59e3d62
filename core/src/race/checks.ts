import { machinesOf } from '../monitor/machineType';
import { goalOf } from '../monitor/program';
import type { RaceEvent } from './event';
import { lastSampleOf, type Counters, type Piece } from './piece';
import { LIMITS, percentOf, type StreamMeasures } from './stream';
import type { Check, CheckCause, CheckId } from './verdict';

type Reading = NonNullable<Check['reading']>;

const UNITS = { distance: 'meters', time: 'seconds' } as const;
const TARGET_SLACK = { distanceM: 1, timeSec: 1 };

const outcome = (id: CheckId, cause: CheckCause | null, reading: Reading | null = null): Check => ({
  id,
  passed: cause === null,
  cause,
  reading,
});

function atMost(id: CheckId, cause: CheckCause, reading: Omit<Reading, 'bound'>) {
  const passed = reading.measured <= reading.limit;
  return outcome(id, passed ? null : cause, { ...reading, bound: 'atMost' });
}

export const secondsApart = (a: Counters, b: Counters) => Math.abs(a.elapsedCs - b.elapsedCs) / 100;

export function checkLive(piece: Piece, reported: Counters, streamReused: boolean) {
  if (streamReused) return outcome('live', 'streamReused');
  const agreement = atMost('live', 'timeMismatch', {
    measured: secondsApart(reported, lastSampleOf(piece)),
    limit: LIMITS.timeMismatchSec,
    unit: 'seconds',
  });
  if (!agreement.passed) return agreement;
  const reportedMs = reported.elapsedCs * 10;
  const measured =
    piece.phoneMs >= reportedMs ? 100 : Math.floor((1000 * piece.phoneMs) / reportedMs) / 10;
  return outcome('live', measured >= LIMITS.livePct ? null : 'fasterThanLive', {
    measured,
    limit: LIMITS.livePct,
    bound: 'atLeast',
    unit: 'percent',
  });
}

export const checkSerial = ({ serial }: Pick<Piece, 'serial'>) =>
  outcome('serial', serial === null ? 'noSerial' : null);

export const checkDropped = ({ droppedPct }: Pick<StreamMeasures, 'droppedPct'>) =>
  atMost('dropped', 'tooManyDropped', {
    measured: droppedPct,
    limit: LIMITS.droppedPct,
    unit: 'percent',
  });

export const checkGap = ({ longestStepCs }: Pick<StreamMeasures, 'longestStepCs'>) =>
  atMost('gap', 'gapTooLong', {
    measured: longestStepCs / 100,
    limit: LIMITS.gapSec,
    unit: 'seconds',
  });

export function checkDistance(distanceM: number, { integratedDm }: StreamMeasures) {
  // The reported distance is cut to whole metres, which alone is over 1% of a very short one.
  const isSameMetre = distanceM === Math.floor(integratedDm / 10);
  return atMost('distance', 'distanceMismatch', {
    measured: isSameMetre ? 0 : percentOf(Math.abs(distanceM * 10 - integratedDm), integratedDm),
    limit: LIMITS.distancePct,
    unit: 'percent',
  });
}

export function checkWorkout(piece: Pick<Piece, 'machineTypes' | 'programs'>, event: RaceEvent) {
  if (machinesOf(piece.machineTypes).some((machine) => machine !== event.machine)) {
    return outcome('workout', 'wrongMachine');
  }
  if (piece.programs.length === 0) return outcome('workout', 'notStarted');
  const goals = piece.programs.map(goalOf);
  if (goals.some((goal) => goal?.eventKind !== event.eventKind)) {
    return outcome('workout', 'wrongKind');
  }
  const other = goals.find((goal) => goal?.eventValue !== event.eventValue);
  return outcome('workout', other ? 'wrongTarget' : null, {
    measured: (other ?? event).eventValue,
    limit: event.eventValue,
    bound: 'exactly',
    unit: UNITS[event.eventKind],
  });
}

/** A monitor that ends a piece itself stops on its target, so an end elsewhere is no finish. */
export function checkFinished(piece: Piece) {
  if (piece.samples.length === 0) return outcome('finished', 'notStarted');
  if (piece.ending !== 'finished') return outcome('finished', piece.ending);
  const goal = piece.programs.map(goalOf).at(-1);
  if (!goal) return outcome('finished', null);
  const { elapsedCs, distanceDm } = lastSampleOf(piece);
  const measured = goal.eventKind === 'time' ? elapsedCs / 100 : distanceDm / 10;
  const isOnTarget =
    goal.eventKind === 'time'
      ? Math.abs(measured - goal.eventValue) <= TARGET_SLACK.timeSec
      : measured >= goal.eventValue - TARGET_SLACK.distanceM;
  if (isOnTarget) return outcome('finished', null);
  return outcome('finished', 'offTarget', {
    measured,
    limit: goal.eventValue,
    bound: 'exactly',
    unit: UNITS[goal.eventKind],
  });
}
