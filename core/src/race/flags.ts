import type { Machine } from './event';
import type { Figures, FlagId } from './verdict';

const EFFORT = { share: 0.03, metres: 20, bikeMetres: 50 };

/** A little above the best anyone has held for that long. */
const RECORD_WATTS = [
  { upToSec: 30, watts: 1400, bikeWatts: 1900 },
  { upToSec: 90, watts: 1000, bikeWatts: 1200 },
  { upToSec: 240, watts: 720, bikeWatts: 850 },
  { upToSec: 600, watts: 600, bikeWatts: 620 },
  { upToSec: 2100, watts: 490, bikeWatts: 510 },
  { upToSec: Infinity, watts: 400, bikeWatts: 470 },
];

export function flagsOf(machine: Machine, figures: Figures, distanceBySpeedM: number) {
  const isBike = machine === 'bike';
  const flags: FlagId[] = [];

  const disagreementM = Math.abs(distanceBySpeedM - figures.distanceM);
  const slackM = isBike ? EFFORT.bikeMetres : EFFORT.metres;
  if (disagreementM > Math.max(slackM, EFFORT.share * figures.distanceM)) flags.push('effort');

  const record = RECORD_WATTS.find(({ upToSec }) => figures.elapsedSec <= upToSec);
  if (record && figures.avgWatts > (isBike ? record.bikeWatts : record.watts)) flags.push('record');

  return flags;
}
