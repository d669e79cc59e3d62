import type { RaceEvent } from '@erg/core/race/event';
import { formatEvent } from '@erg/core/race/format';
import type { Schemas } from '@/types/api';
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
