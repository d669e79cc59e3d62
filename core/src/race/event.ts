import { z } from 'zod';

export const MACHINES = ['row', 'ski', 'bike'] as const;
export const EVENT_KINDS = ['distance', 'time'] as const;

export type Machine = (typeof MACHINES)[number];
export type EventKind = (typeof EVENT_KINDS)[number];

export interface RaceEvent {
  machine: Machine;
  eventKind: EventKind;
  /** Metres for a distance event, seconds for a time event. */
  eventValue: number;
}

export const STANDARD_EVENTS: readonly RaceEvent[] = [
  { machine: 'row', eventKind: 'distance', eventValue: 500 },
  { machine: 'row', eventKind: 'distance', eventValue: 2000 },
  { machine: 'row', eventKind: 'distance', eventValue: 5000 },
  { machine: 'row', eventKind: 'time', eventValue: 1800 },
  { machine: 'ski', eventKind: 'distance', eventValue: 1000 },
  { machine: 'bike', eventKind: 'distance', eventValue: 4000 },
];

export function eventValueRange({ machine, eventKind }: Omit<RaceEvent, 'eventValue'>) {
  if (eventKind === 'time') return { min: 60, max: 3600 };
  return { min: 100, max: machine === 'bike' ? 100_000 : 42_195 };
}

export const raceEventSchema = z
  .object({ machine: z.enum(MACHINES), eventKind: z.enum(EVENT_KINDS), eventValue: z.int() })
  .superRefine((event, context) => {
    const { min, max } = eventValueRange(event);
    if (event.eventValue >= min && event.eventValue <= max) return;
    context.addIssue({
      code: 'custom',
      path: ['eventValue'],
      message:
        event.eventKind === 'time'
          ? `Choose a time from ${min / 60} to ${max / 60} minutes.`
          : `Choose a distance from ${min} to ${max} metres.`,
    });
  });
