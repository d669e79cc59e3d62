import type { RaceEvent } from '../../race/event';
import { AT_REST, type Program, type Sample } from '../../race/piece';
import { paceDistanceM } from '../../race/power';
import { meanOver, rateOf, stepsOf } from '../../race/stream';
import {
  EFFORT_MACHINE_OFFSET,
  effortFrame,
  NO_HEART_RATE,
  NO_PACE,
  statusFrame,
  summaryFrame,
  WORKOUT_STATE,
} from '../frames';
import { CHAR, type Characteristic } from '../gatt';
import { programOf } from '../program';
import { courseOf, gapEdgesOf, isInside } from './course';
import type { Identity } from './identity';
import { DEFAULT_PERIOD_MS, type PieceOptions } from './options';
import type { Random } from './random';

export const JUST_ROW: Program = { workoutType: 1, durationType: 0x80, target: 0 };

const RUNNING_FROM_CS = 70;
const ENDED_FRAMES = 3;
const SUMMARY_BYTES = 20;
const MAX_RADIO_DELAY_MS = 40;

/** What the monitor has on its screen. */
interface Display {
  sample: Sample;
  program: Program;
  workoutState: number;
}

export const waitingDisplay = (program: Program): Display => ({
  sample: AT_REST,
  program,
  workoutState: WORKOUT_STATE.waiting,
});

export interface Packet {
  atMs: number;
  char: Characteristic;
  bytes: Uint8Array;
}

export function packetsOf(identity: Identity, display: Display, atMs: number): Packet[] {
  const { sample, program, workoutState } = display;
  const { elapsedCs, distanceDm, speedMmPerSec, rate } = sample;
  const { machineType } = identity;
  const status = statusFrame.encode({
    elapsedCs,
    distanceDm,
    workoutState,
    rowingState: Number(sample.isActive),
    ...program,
  });
  const paceCs = Math.min(NO_PACE, (paceDistanceM(identity.machine) * 100_000) / speedMmPerSec);
  const effort = effortFrame.encode(
    { elapsedCs, speedMmPerSec, rate, heartRate: sample.heartRate ?? NO_HEART_RATE, paceCs },
    EFFORT_MACHINE_OFFSET + (machineType === null ? 0 : 1),
  );
  if (machineType !== null) effort[EFFORT_MACHINE_OFFSET] = machineType;
  return [
    { atMs, char: CHAR.status, bytes: status },
    { atMs, char: CHAR.effort, bytes: effort },
  ];
}

/** Loses exactly the share asked for, but never an edge of a gap, which would lengthen it. */
function received(samples: readonly Sample[], options: PieceOptions, random: Random) {
  const { gaps = [], dropShare = 0 } = options;
  const edges = new Set(gapEdgesOf(options));
  const heard = samples.filter((sample) => !isInside(gaps, sample.elapsedCs));
  let toDrop = Math.round(dropShare * samples.length);
  return heard.filter((sample, index) => {
    const isDropped = !edges.has(sample.elapsedCs) && random(0, heard.length - index) < toDrop;
    if (isDropped) toDrop--;
    return !isDropped;
  });
}

/** Swaps or repeats whole moments, so that it is status frames that change places. */
function disordered(moments: Packet[][], { reorderShare = 0 }: PieceOptions, random: Random) {
  return moments.flatMap((packets, index) => {
    const next = moments[index + 1]?.[0];
    if (!next || random(0, 1) >= reorderShare) return packets;
    const late = packets.map((packet) => ({ ...packet, atMs: next.atMs + 1 }));
    return random(0, 1) < 0.5 ? late : [...packets.reverse(), ...late];
  });
}

function summaryOf(samples: readonly Sample[], { elapsedCs, distanceDm }: Sample) {
  const figures = {
    elapsedCs: Math.round(elapsedCs / 10) * 10,
    distanceDm: Math.floor(distanceDm / 10) * 10,
    avgRate: meanOver(stepsOf(samples), rateOf) ?? 0,
  };
  return summaryFrame.encode(figures, SUMMARY_BYTES);
}

/** Every notification of one piece, timed from the first pull, and the screen that it ends on. */
export function broadcastOf(
  identity: Identity,
  event: RaceEvent,
  options: PieceOptions,
  random: Random,
) {
  const { periodMs = DEFAULT_PERIOD_MS, summaryDelaysMs = [1500], quitAtSec = Infinity } = options;
  const program = options.startsJustRow ? JUST_ROW : programOf(event);
  const course = courseOf(event, options, random);
  const samples = course.filter((sample) => sample.elapsedCs <= quitAtSec * 100);
  const isQuit = samples.length < course.length;
  const last = { ...(samples.at(-1) ?? AT_REST), isActive: false };
  const endMs = last.elapsedCs * 10 + MAX_RADIO_DELAY_MS;

  const moments = received(samples.slice(0, -1), options, random).map((sample) => {
    const workoutState = WORKOUT_STATE[sample.elapsedCs < RUNNING_FROM_CS ? 'waiting' : 'running'];
    const atMs = sample.elapsedCs * 10 + Math.floor(random(0, MAX_RADIO_DELAY_MS));
    return packetsOf(identity, { sample, program, workoutState }, atMs);
  });
  const ending = {
    sample: last,
    program,
    workoutState: WORKOUT_STATE[isQuit ? 'terminated' : 'ended'],
  };
  for (let index = 0; index < ENDED_FRAMES; index++) {
    moments.push(packetsOf(identity, ending, endMs + index * periodMs));
  }

  const summaries = summaryDelaysMs.map((delayMs): Packet => ({
    atMs: endMs + delayMs,
    char: CHAR.summary,
    bytes: summaryOf(samples, last),
  }));
  const packets = [...disordered(moments, options, random), ...summaries];
  return {
    packets: packets.sort((a, b) => a.atMs - b.atMs),
    parkedAtMs: endMs + ENDED_FRAMES * periodMs,
    parked: isQuit ? waitingDisplay(program) : { ...ending, workoutState: WORKOUT_STATE.logged },
  };
}
