import { useTranslation } from 'react-i18next';
import { recentMomentText } from '@/lib/dates';
import { dotted, eventTitle } from '@/lib/labels';
import { headlineOf, standingOnDevice } from '@/lib/resultStanding';
import type { StoredRace } from '@/lib/storedRace';
import { PieceRow } from './PieceRow';

export function StoredRaceRow({ race }: { race: StoredRace }) {
  const { t } = useTranslation();
  const { event } = race.purpose;
  const { status } = race.upload;
  return (
    <PieceRow
      resultId={race.id}
      title={eventTitle(event)}
      subline={dotted(t(`diagnostics.upload.${status}`), recentMomentText(race.startedAtMs))}
      headline={headlineOf(event, race.verdict)}
      standing={standingOnDevice(race)}
      icon={status === 'pending' ? 'cloud-upload-outline' : undefined}
    />
  );
}
