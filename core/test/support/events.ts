import type { Machine, RaceEvent } from '../../src/race/event';

export const metres = (eventValue: number, machine: Machine = 'row'): RaceEvent => ({
  machine,
  eventKind: 'distance',
  eventValue,
});

export const seconds = (eventValue: number, machine: Machine = 'row'): RaceEvent => ({
  machine,
  eventKind: 'time',
  eventValue,
});
