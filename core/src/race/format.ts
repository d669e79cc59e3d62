import type { ScoreUnit } from '../ladder/vocabulary';
import type { Machine, RaceEvent } from './event';
import { paceDistanceM } from './power';

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** Whole seconds, cut as a running clock shows them: 6:52, 1:00:00. */
export function formatClock(seconds: number) {
  const whole = Math.floor(seconds);
  const hours = Math.floor(whole / 3600);
  const minutes = Math.floor(whole / 60) % 60;
  const lead = hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes;
  return `${lead}:${twoDigits(whole % 60)}`;
}

/** A result or a pace, rounded to tenths: 6:52.1. */
export function formatTime(seconds: number) {
  const tenths = Math.round(seconds * 10);
  return `${formatClock(tenths / 10)}.${tenths % 10}`;
}

export const formatMetres = (metres: number) => `${Math.floor(metres)} m`;

export const paceUnitOf = (machine: Machine) => `/${paceDistanceM(machine)} m`;

/** 1:43.0/500 m, and on the bike 2:34.9/1000 m. */
export const formatPace = (paceSec: number, machine: Machine) =>
  formatTime(paceSec) + paceUnitOf(machine);

export function formatScore(score: number, unit: ScoreUnit) {
  if (unit === 'wkg') return `${score.toFixed(2)} W/kg`;
  return unit === 'seconds' ? formatTime(score) : formatMetres(score);
}

/** 2000 m, 30 min, or 1:30 for a time that is not whole minutes. */
export function formatEvent({ eventKind, eventValue }: Omit<RaceEvent, 'machine'>) {
  if (eventKind === 'distance') return formatMetres(eventValue);
  return eventValue % 60 === 0 ? `${eventValue / 60} min` : formatClock(eventValue);
}
