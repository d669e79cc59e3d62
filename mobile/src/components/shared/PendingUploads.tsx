import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { eventTitle, uploadDeadlineText } from '@/lib/labels';
import { useNavigator } from '@/lib/useNavigator';
import { useStoredRaces } from '@/services/races/hooks';
import { uploadNow } from '@/services/races/uploadQueue';
import { useUploads } from '@/store/uploads';
import { StoredRaceRow } from './StoredRaceRow';

/** The races that wait to upload, and those whose end the athlete has not been shown. */
export function PendingUploads({ challengeId }: { challengeId?: string }) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { isSending, problem } = useUploads();
  const races = useStoredRaces().filter(
    ({ purpose }) => challengeId === undefined || purpose.challengeId === challengeId,
  );
  const pending = races.filter(({ upload }) => upload.status === 'pending');
  const unseen = races.filter((race) => race.isUnseen);
  if (pending.length + unseen.length === 0) return null;
  return (
    <Stack>
      {unseen.map(({ id, purpose, ending }) => {
        const kind = ending === 'finished' ? 'finished' : 'cutShort';
        return (
          <Notice
            key={id}
            tone={kind === 'finished' ? 'accent' : 'warning'}
            title={t(`diagnostics.unseen.${kind}.title`)}
            message={t(`diagnostics.unseen.${kind}.message`, { event: eventTitle(purpose.event) })}
            action={{
              label: t('diagnostics.unseen.open'),
              onPress: () => navigator.navigate('RaceDiagnostics', { resultId: id }),
            }}
          />
        );
      })}
      {pending.length > 0 && (
        <Card style={{ gap: 0 }}>
          <Text role="heading" preset="strong">
            {t('diagnostics.upload.waiting', { count: pending.length })}
          </Text>
          {pending.map((race) => (
            <Stack key={race.id} gap="tight">
              <StoredRaceRow race={race} />
              {race.purpose.raceBy && (
                <Text preset="note" tone="warning">
                  {uploadDeadlineText(race.purpose.raceBy)}
                </Text>
              )}
            </Stack>
          ))}
          <Stack style={{ marginTop: 8 }}>
            {problem && (
              <Text preset="note" tone="secondary">
                {problem}
              </Text>
            )}
            <Button
              kind="soft"
              label={t('diagnostics.upload.now')}
              isBusy={isSending}
              onPress={() => void uploadNow()}
            />
          </Stack>
        </Card>
      )}
    </Stack>
  );
}
