import type { Program } from '../race/piece';
import { encodeCommands, encodeFrame, type Command, type Reply } from './csafe';

/** The monitor's own command set. Mixed with the public one, it gives a summary of 0 m. */
export const CONFIGURE = 0x76;

export const SETTING = {
  workoutType: 0x01,
  duration: 0x03,
  split: 0x05,
  screen: 0x13,
  programmingMode: 0x14,
} as const;

export const SCREEN = { workout: 0x01, prepare: 0x01, terminate: 0x02 } as const;

const bigEndian = (value: number) => [24, 16, 8, 0].map((shift) => (value >>> shift) & 0xff);

export const TERMINATE: readonly Command[] = [
  { id: SETTING.screen, data: [SCREEN.workout, SCREEN.terminate] },
];

/** `split` is in the unit of the target. */
export const settingsOf = (program: Program, split: number): Command[] => [
  { id: SETTING.workoutType, data: [program.workoutType] },
  { id: SETTING.duration, data: [program.durationType, ...bigEndian(program.target)] },
  { id: SETTING.split, data: [program.durationType, ...bigEndian(split)] },
  { id: SETTING.programmingMode, data: [1] },
  { id: SETTING.screen, data: [SCREEN.workout, SCREEN.prepare] },
];

export const requestOf = (settings: readonly Command[]) =>
  encodeFrame(encodeCommands([{ id: CONFIGURE, data: encodeCommands(settings) }]));

/** An acceptance echoes the settings' ids, which tells it from a repeat of an earlier reply. */
export const answers = (reply: Reply, settings: readonly Command[]) =>
  !reply.isAccepted ||
  reply.responses.some(
    ({ id, data }) => id === CONFIGURE && data.join() === settings.map((each) => each.id).join(),
  );
