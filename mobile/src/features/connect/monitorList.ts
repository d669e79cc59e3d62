import type { FoundMonitor } from '@erg/core/monitor/transport';

const STRONG_DBM = -65;
const FAIR_DBM = -80;

export function signalOf({ rssi }: FoundMonitor) {
  if (rssi === null) return null;
  if (rssi >= STRONG_DBM) return 'strong';
  return rssi >= FAIR_DBM ? 'fair' : 'weak';
}

/** Adds or updates a monitor. Each is heard many times a second, so no news gives the same list. */
export function withSighting(monitors: FoundMonitor[], sighting: FoundMonitor) {
  const known = monitors.find(({ id }) => id === sighting.id);
  if (!known) return [...monitors, sighting];
  const updated = { ...sighting, name: sighting.name ?? known.name };
  if (updated.name === known.name && signalOf(updated) === signalOf(known)) return monitors;
  return monitors.map((monitor) => (monitor === known ? updated : monitor));
}

/** The rest stay in the order they were found: by signal, rows would swap under a thumb. */
export const lastUsedFirst = (monitors: FoundMonitor[], lastId: string | null) => [
  ...monitors.filter(({ id }) => id === lastId),
  ...monitors.filter(({ id }) => id !== lastId),
];
