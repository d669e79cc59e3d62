import type { Machine, RaceEvent } from '../../race/event';
import { CONFIGURE, SCREEN, SETTING } from '../commands';
import { decodeCommands, encodeCommands, encodeFrame, type Command } from '../csafe';
import { goalOf } from '../program';

const READY = 0x01;
const REJECTED = 0x19;
const TOGGLE = 0x80;
const MAX_SPLITS = 50;
const LIMITS = {
  distance: { min: 100, max: 999_999, maxSplit: 60_000 },
  time: { min: 20, max: 35_999, maxSplit: 5400 },
};

export type Request =
  { kind: 'terminate' | 'illegal' | 'other' } | { kind: 'program'; event: RaceEvent };

function goalIn(settings: readonly Command[], id: number) {
  const dataOf = (wanted: number) => settings.find((setting) => setting.id === wanted)?.data ?? [];
  const [workoutType = 0] = dataOf(SETTING.workoutType);
  const [durationType = 0, ...value] = dataOf(id);
  return goalOf({ workoutType, durationType, target: value.reduce((a, b) => a * 256 + b, 0) });
}

function requestIn(settings: readonly Command[], machine: Machine): Request {
  const screen = settings.find(({ id }) => id === SETTING.screen)?.data[1];
  if (screen === SCREEN.terminate) return { kind: 'terminate' };
  if (screen !== SCREEN.prepare) return { kind: 'other' };
  const goal = goalIn(settings, SETTING.duration);
  const split = goalIn(settings, SETTING.split)?.eventValue;
  if (!goal || split === undefined) return { kind: 'illegal' };
  const { min, max, maxSplit } = LIMITS[goal.eventKind];
  const isLegal =
    goal.eventValue <= max &&
    split >= Math.max(min, goal.eventValue / MAX_SPLITS) &&
    split <= Math.min(maxSplit, goal.eventValue);
  return isLegal ? { kind: 'program', event: { machine, ...goal } } : { kind: 'illegal' };
}

/** Reads one CSAFE frame as a monitor would, with the monitor's limits. */
export function interpret(contents: readonly number[], machine: Machine) {
  const settings = decodeCommands(contents)
    .filter(({ id }) => id === CONFIGURE)
    .flatMap(({ data }) => decodeCommands(data));
  const echo = settings.length === 0 ? [] : [{ id: CONFIGURE, data: settings.map(({ id }) => id) }];
  return {
    request: requestIn(settings, machine),
    replyOf: (isAccepted: boolean, frameNumber: number) => {
      const toggle = frameNumber % 2 === 0 ? TOGGLE : 0;
      return encodeFrame(
        isAccepted ? [toggle | READY, ...encodeCommands(echo)] : [toggle | REJECTED],
      );
    },
  };
}
