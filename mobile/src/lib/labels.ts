import { hasPassed } from '@erg/core/ladder/deadlines';
import type { RaceEvent } from '@erg/core/race/event';
import { formatEvent, paceUnitOf } from '@erg/core/race/format';
import type { Schemas } from '@/types/api';
import { momentText, relativeText } from './dates';
import { i18n } from './i18n';

/** Joins the parts of a subline, leaving out the absent ones. */
export const dotted = (...parts: (string | null | undefined | false)[]) =>
  parts.filter(Boolean).join(' · ');

/** "Row 2000 m" */
export const eventTitle = (event: RaceEvent) =>
  `${i18n.t(`common.machine.${event.machine}`)} ${formatEvent(event)}`;

/** "Open", or "Power-to-Weight · Harbour Rowing Club" */
export const ladderKind = (ladder: Pick<Schemas['LadderSummary'], 'type' | 'gym'>) =>
  dotted(i18n.t(`common.ladderType.${ladder.type}`), ladder.gym?.name);

/** "8.02%", or "5%" */
export const percentText = (percent: number) => `${Number(percent.toFixed(2))}%`;

/** Says by when a challenge's piece must be uploaded, or that it is too late. */
export function uploadDeadlineText(raceBy: string) {
  const key = hasPassed(new Date(raceBy), new Date()) ? 'overdue' : 'deadline';
  const when = { moment: momentText(raceBy), relative: relativeText(raceBy) };
  return i18n.t(`diagnostics.upload.${key}`, when);
}

/** "Pace /500 m" */
export const paceLabel = (machine: RaceEvent['machine']) =>
  i18n.t('diagnostics.figure.paceOver', { unit: paceUnitOf(machine) });
