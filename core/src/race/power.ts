import type { Machine } from './event';

const WATTS_AT_ONE_METRE_A_SECOND: Record<Machine, number> = { row: 2.8, ski: 2.8, bike: 0.35 };
/** Far beyond any athlete. It keeps the watts of a nonsense piece storable. */
const MAX_WATTS = 99_999;

/** The distance that a machine's pace is quoted over. */
export const paceDistanceM = (machine: Machine) => (machine === 'bike' ? 1000 : 500);

export const wattsAtSpeed = (machine: Machine, metresPerSec: number) =>
  Math.min(MAX_WATTS, WATTS_AT_ONE_METRE_A_SECOND[machine] * metresPerSec ** 3);

export const speedAtWatts = (machine: Machine, watts: number) =>
  Math.cbrt(watts / WATTS_AT_ONE_METRE_A_SECOND[machine]);

/** To 0.1 W, from time and distance. The mean of stroke watts is a different, higher number. */
export function averageWatts(machine: Machine, distanceM: number, elapsedSec: number) {
  if (elapsedSec === 0) return 0;
  return Math.round(wattsAtSpeed(machine, distanceM / elapsedSec) * 10) / 10;
}

/** Seconds per 500 m (bike: per 1000 m), or null when nothing was covered. */
export const averagePaceSec = (machine: Machine, distanceM: number, elapsedSec: number) =>
  distanceM > 0 ? (elapsedSec * paceDistanceM(machine)) / distanceM : null;
