import { dayText, relativeText } from '@/lib/dates';
import { i18n } from '@/lib/i18n';
import { dotted } from '@/lib/labels';
import type { Schemas } from '@/types/api';

/** "Race due in 2 days · Sent 3 hours ago", or when an approval runs out. */
export const timingOf = ({ nextRaceBy, submittedAt, expiresAt }: Schemas['QueuedWeighIn']) =>
  dotted(
    expiresAt
      ? i18n.t('review.validUntil', { day: dayText(expiresAt) })
      : nextRaceBy && i18n.t('review.raceDue', { when: relativeText(nextRaceBy) }),
    i18n.t('review.sent', { when: relativeText(submittedAt) }),
  );
