import type { LiveFigures } from '@erg/core/monitor/raceState';
import type { RaceEvent } from '@erg/core/race/event';
import { formatClock, formatTime } from '@erg/core/race/format';
import { averagePaceSec } from '@erg/core/race/power';
import { wattsPerKg } from '@erg/core/weight/weight';
import { i18n } from '@/lib/i18n';
import { paceLabel } from '@/lib/labels';

const whole = (value: number | null) => (value === null ? null : value.toFixed(0));
const tenths = (seconds: number | null) => (seconds === null ? null : formatTime(seconds));

const reading = (
  label: string,
  characters: number,
  read: (live: LiveFigures) => string | null,
) => ({
  label,
  characters,
  read,
});

/** What each gauge of the live panel shows. What remains rounds up, so that 0 is the finish. */
export function readingsOf({ machine, eventKind, eventValue }: RaceEvent) {
  const isByDistance = eventKind === 'distance';
  const remainingText = (left: number) =>
    isByDistance ? String(Math.ceil(left)) : formatClock(Math.ceil(left));
  return {
    remaining: reading(
      i18n.t(`race.live.remaining.${eventKind}`),
      Math.max(4, remainingText(eventValue).length),
      (live) => remainingText(live.remaining),
    ),
    pace: reading(paceLabel(machine), 6, (live) => tenths(live.paceSec)),
    watts: reading(i18n.t('diagnostics.figure.watts'), 6, (live) => whole(live.watts)),
    rate: reading(i18n.t(`diagnostics.figure.rate.${machine}`), 4, (live) => whole(live.rate)),
    heartRate: reading(i18n.t('diagnostics.figure.heartRate'), 4, (live) => whole(live.heartRate)),
    time: reading(i18n.t('diagnostics.figure.time'), 7, (live) => formatClock(live.elapsedSec)),
    distance: reading(i18n.t('diagnostics.figure.metres'), 7, (live) =>
      whole(Math.floor(live.distanceM)),
    ),
    averagePace: reading(i18n.t('race.live.averagePace'), 7, (live) =>
      tenths(averagePaceSec(machine, live.distanceM, live.elapsedSec)),
    ),
    averageWatts: reading(i18n.t('race.live.averageWatts'), 7, (live) => whole(live.avgWatts)),
    projected: reading(i18n.t(`race.live.projected.${eventKind}`), 7, ({ projected }) =>
      isByDistance && projected !== null ? formatClock(Math.round(projected)) : whole(projected),
    ),
  };
}

/** From the average so far, so it is the score that the piece is heading for. */
export const wattsPerKgReading = (weightKg: number) =>
  reading(i18n.t('race.live.wattsPerKg'), 4, (live) =>
    wattsPerKg(live.avgWatts, weightKg).toFixed(2),
  );
