import type { EventKind } from './event';

const METRES = /^(\d{1,3}(?:[., ]\d{3})+|\d+)\s*(?:m|met(?:re|er)s?)?$/i;
const KILOMETRES = /^(\d+(?:[.,]\d{1,3})?)\s*km?$/i;
const MINUTES = /^(\d+(?:[.,]\d+)?)\s*(?:m|mins?|minutes?)?$/i;
const CLOCK = /^(\d+):([0-5]\d)$/;

const decimalOf = (figure: string) => Number(figure.replace(',', '.'));

function metresOf(text: string) {
  const [, metres] = METRES.exec(text) ?? [];
  if (metres) return Number(metres.replace(/\D/g, ''));
  const [, kilometres] = KILOMETRES.exec(text) ?? [];
  return kilometres ? Math.round(decimalOf(kilometres) * 1000) : null;
}

function secondsOf(text: string) {
  const [, minutes] = MINUTES.exec(text) ?? [];
  if (minutes) return Math.round(decimalOf(minutes) * 60);
  const clock = CLOCK.exec(text);
  return clock && Number(clock[1]) * 60 + Number(clock[2]);
}

/** Reads "10,000" or "6k" as metres, and "20 min" or "1:30" as seconds. Null if it is neither. */
export const typedEventValue = (eventKind: EventKind, text: string) =>
  (eventKind === 'distance' ? metresOf : secondsOf)(text.normalize('NFKC').trim());
