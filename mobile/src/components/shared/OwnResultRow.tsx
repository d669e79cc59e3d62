import { useTranslation } from 'react-i18next';
import { recentMomentText } from '@/lib/dates';
import { dotted, eventTitle } from '@/lib/labels';
import { purposeKindOf } from '@/lib/racePurpose';
import { headlineOf, standingOnServer, wattsPerKgOf } from '@/lib/resultStanding';
import type { Schemas } from '@/types/api';
import { PieceRow } from './PieceRow';

export function OwnResultRow({ result }: { result: Schemas['OwnResult'] }) {
  const { t } = useTranslation();
  const purpose = t(`diagnostics.purpose.${purposeKindOf(result)}`);
  return (
    <PieceRow
      resultId={result.id}
      title={eventTitle(result.ladder)}
      subline={dotted(purpose, recentMomentText(result.startedAt))}
      headline={headlineOf(result.ladder, result, wattsPerKgOf(result))}
      standing={standingOnServer(result)}
    />
  );
}
