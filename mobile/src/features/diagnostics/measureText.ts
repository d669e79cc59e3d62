import { formatClock, formatMetres } from '@erg/core/race/format';
import type { Check } from '@erg/core/race/verdict';
import { i18n } from '@/lib/i18n';
import { percentText } from '@/lib/labels';

type Reading = NonNullable<Check['reading']>;

/** Keeps the hundredths of a short time, so that 10.01 s never reads as the 10 s limit. */
export function measureText(value: number, unit: Reading['unit']) {
  if (unit === 'percent') return percentText(value);
  if (unit === 'meters') return formatMetres(value);
  return value < 60 ? `${Number(value.toFixed(2))} s` : formatClock(value);
}

export const limitText = ({ bound, limit, unit }: Reading) =>
  i18n.t(`diagnostics.bound.${bound}`, { limit: measureText(limit, unit) });
