import { MAX_TEXT_LENGTH } from '../race/piece';

export const WORKOUT_STATE = {
  waiting: 0,
  running: 1,
  ended: 10,
  terminated: 11,
  logged: 12,
  rearming: 13,
} as const;

type Field = readonly [offset: number, size: number];

/** Where the fields of a notification lie. All are unsigned and little-endian. */
function frameOf<Name extends string>(length: number, layout: Record<Name, Field>) {
  const fields = Object.entries(layout) as [Name, Field][];
  return {
    /** Null when too short. Newer firmware appends bytes, so a longer frame is fine. */
    decode(bytes: Uint8Array) {
      if (bytes.length < length) return null;
      const values = {} as Record<Name, number>;
      for (const [name, [offset, size]] of fields) {
        let value = 0;
        for (let index = size - 1; index >= 0; index--) {
          value = value * 256 + (bytes[offset + index] ?? 0);
        }
        values[name] = value;
      }
      return values;
    },
    encode(values: Record<Name, number>, paddedLength = length) {
      const bytes = new Uint8Array(paddedLength);
      for (const [name, [offset, size]] of fields) {
        for (let index = 0; index < size; index++) {
          bytes[offset + index] = values[name] >> (8 * index);
        }
      }
      return bytes;
    },
  };
}

/** 0031. Its total work distance is left out: it stays 0 in a single piece, or falls back to it. */
export const statusFrame = frameOf(19, {
  elapsedCs: [0, 3],
  distanceDm: [3, 3],
  workoutType: [6, 1],
  workoutState: [8, 1],
  rowingState: [9, 1],
  target: [14, 3],
  durationType: [17, 1],
});

/** 0032. The pace is per 500 m, but on the bike it is already per 1000 m. */
export const effortFrame = frameOf(16, {
  elapsedCs: [0, 3],
  speedMmPerSec: [3, 2],
  rate: [5, 1],
  heartRate: [6, 1],
  paceCs: [7, 2],
});

/** Firmware before late 2018 ends 0032 just before this byte. */
export const EFFORT_MACHINE_OFFSET = 16;
export const NO_HEART_RATE = 0xff;
export const NO_PACE = 0xffff;

/** 0039. */
export const summaryFrame = frameOf(11, {
  elapsedCs: [4, 3],
  distanceDm: [7, 3],
  avgRate: [10, 1],
});

export type Status = NonNullable<ReturnType<typeof statusFrame.decode>>;

export function decodeEffort(bytes: Uint8Array) {
  const fields = effortFrame.decode(bytes);
  if (!fields) return null;
  const { elapsedCs, speedMmPerSec, rate, heartRate, paceCs } = fields;
  return {
    elapsedCs,
    speedMmPerSec,
    rate,
    heartRate: heartRate === 0 || heartRate === NO_HEART_RATE ? null : heartRate,
    paceCs: paceCs === 0 || paceCs === NO_PACE ? null : paceCs,
    machineType: bytes[EFFORT_MACHINE_OFFSET] ?? null,
  };
}

export type Effort = NonNullable<ReturnType<typeof decodeEffort>>;

/** A serial or firmware string without its padding, or null when nothing is left. */
export function decodeText(bytes: Uint8Array) {
  const printable = bytes.filter((byte) => byte >= 0x20 && byte < 0x7f).slice(0, MAX_TEXT_LENGTH);
  return String.fromCharCode(...printable).trim() || null;
}

export const isZeroed = (status: Status) => status.elapsedCs === 0 && status.distanceDm === 0;

export const hasFinished = ({ workoutState }: Status) =>
  workoutState === WORKOUT_STATE.ended || workoutState === WORKOUT_STATE.logged;

export const wasQuit = ({ workoutState }: Status) =>
  workoutState === WORKOUT_STATE.terminated || workoutState === WORKOUT_STATE.rearming;
