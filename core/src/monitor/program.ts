import type { EventKind, RaceEvent } from '../race/event';
import type { Program } from '../race/piece';

const KINDS = {
  distance: { withoutSplits: 2, withSplits: 3, durationType: 0x80, unitsPerValue: 1 },
  time: { withoutSplits: 4, withSplits: 5, durationType: 0x00, unitsPerValue: 100 },
} as const;

const SPLIT_SIZES: Record<EventKind, readonly number[]> = {
  distance: [100, 250, 500, 1000, 2000, 5000, 10_000],
  time: [20, 30, 60, 120, 300, 600],
};
const PREFERRED_MAX_SPLITS = 6;

type Goal = Omit<RaceEvent, 'machine'>;

/** A round split in metres or seconds that the monitor accepts: never below its minimum. */
export function splitSizeOf({ eventKind, eventValue }: Goal) {
  const sizes = SPLIT_SIZES[eventKind];
  return sizes.find((size) => eventValue / size <= PREFERRED_MAX_SPLITS) ?? Math.max(...sizes);
}

export function programOf({ eventKind, eventValue }: Goal): Program {
  const { withSplits, durationType, unitsPerValue } = KINDS[eventKind];
  return { workoutType: withSplits, durationType, target: eventValue * unitsPerValue };
}

/** Null for anything but a single distance or time piece: Just Row, intervals, a menu. */
export function goalOf({ workoutType, durationType, target }: Program): Goal | null {
  const eventKind = durationType === KINDS.distance.durationType ? 'distance' : 'time';
  const kind = KINDS[eventKind];
  const isSinglePiece = workoutType === kind.withSplits || workoutType === kind.withoutSplits;
  if (!isSinglePiece || durationType !== kind.durationType) return null;
  return { eventKind, eventValue: target / kind.unitsPerValue };
}

export function isProgramOf(event: Goal, program: Program) {
  const goal = goalOf(program);
  return goal?.eventKind === event.eventKind && goal.eventValue === event.eventValue;
}
