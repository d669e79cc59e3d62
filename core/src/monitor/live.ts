import { checkDropped, checkGap, checkSerial, checkWorkout } from '../race/checks';
import type { RaceEvent } from '../race/event';
import { AT_REST } from '../race/piece';
import { averageWatts, wattsAtSpeed } from '../race/power';
import { LIMITS, percentOf, type ClockMeasures } from '../race/stream';
import { programOf } from './program';
import type { LinkHealth, LiveFigures } from './raceState';
import type { Recorder } from './recorder';
import type { SampleLog } from './sampleLog';

/** Before this many frames, the monitor's period is a guess. */
const FRAMES_TO_JUDGE_BY = 20;
/** A distance piece has no set length, so a warning allows for the athlete slowing this much. */
const SLOWDOWN_ALLOWED = 1.5;

function liveFiguresOf(log: SampleLog, event: RaceEvent): LiveFigures {
  const { elapsedCs, distanceDm } = log.latest ?? AT_REST;
  const [elapsedSec, distanceM] = [elapsedCs / 100, distanceDm / 10];
  const isTimed = event.eventKind === 'time';
  const remaining = Math.max(0, event.eventValue - (isTimed ? elapsedSec : distanceM));
  // A stopped monitor goes on sending its last speed, pace and rate.
  const effort = log.latest?.rowingState === 1 ? log.latestEffort : undefined;
  const speed = (effort?.speedMmPerSec ?? 0) / 1000;
  const projected = isTimed ? distanceM + remaining * speed : elapsedSec + remaining / speed;
  return {
    elapsedSec,
    distanceM,
    remaining,
    progress: 1 - remaining / event.eventValue,
    paceSec: effort?.paceCs ? effort.paceCs / 100 : null,
    watts: speed > 0 ? Math.round(wattsAtSpeed(event.machine, speed)) : null,
    rate: effort?.rate || null,
    heartRate: log.latestEffort?.heartRate ?? null,
    avgWatts: averageWatts(event.machine, distanceM, elapsedSec),
    projected: speed > 0 ? projected : null,
  };
}

/** The dropped share at the finish if not one more frame is lost. */
function lowestDroppedPct(clock: ClockMeasures, live: LiveFigures, event: RaceEvent) {
  if (clock.received < FRAMES_TO_JUDGE_BY || live.distanceM === 0) return 0;
  const secondsToGo =
    event.eventKind === 'time'
      ? live.remaining
      : (SLOWDOWN_ALLOWED * live.remaining * live.elapsedSec) / live.distanceM;
  const framesToCome = Math.ceil((secondsToGo * 100) / clock.medianCs);
  return percentOf(clock.missed, clock.missed + clock.received + framesToCome);
}

function linkHealthOf(clock: ClockMeasures, secondsLeft: number | null): LinkHealth {
  if (secondsLeft !== null) return { status: 'lost', secondsLeft };
  const isWeak = clock.missed > 1 && clock.droppedPct > LIMITS.droppedPct / 2;
  return { status: isWeak ? 'weak' : 'good', droppedPct: clock.droppedPct };
}

/** What the race panel shows. It costs the same in the last minute as in the first. */
export function panelOf(recorder: Recorder, event: RaceEvent, secondsLeft: number | null) {
  const { log, serial, machineTypes } = recorder;
  const clock = log.steps.measure();
  const live = liveFiguresOf(log, event);
  const programs = log.latest ? log.programs : [programOf(event)];
  const failed = [
    checkSerial({ serial }),
    checkWorkout({ machineTypes, programs }, event),
    checkGap({ longestStepCs: log.longestSettledStepCs }),
    checkDropped({ droppedPct: lowestDroppedPct(clock, live, event) }),
  ].find((check) => !check.passed);
  return {
    serial,
    live,
    link: linkHealthOf(clock, secondsLeft),
    cannotPass: failed?.cause ?? null,
  };
}
