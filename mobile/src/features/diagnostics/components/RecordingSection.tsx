import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ShareRecording } from '@/components/shared/ShareRecording';
import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { StoredRace } from '@/lib/storedRace';
import { useNavigator } from '@/lib/useNavigator';
import { discardRace } from '@/services/races/library';
import { askFirst } from '@/store/question';

export function RecordingSection({ race }: { race: StoredRace }) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const discarding = useMutation({ mutationFn: () => discardRace(race) });
  const isOnlyHere = race.upload.status === 'practice' || race.upload.status === 'refused';

  async function discard() {
    const question = t('diagnostics.remove', { returnObjects: true });
    if (!(await askFirst({ ...question, isDestructive: true }))) return;
    navigator.goBack();
    discarding.mutate();
  }

  return (
    <Stack>
      <ShareRecording race={race} />
      <Text preset="note" tone="secondary">
        {t('diagnostics.shareNote')}
      </Text>
      {race.purpose.ladder?.type === 'ptw' && (
        <Text preset="note" tone="warning">
          {t('diagnostics.sharePtwNote')}
        </Text>
      )}
      {isOnlyHere && (
        <Button kind="plainDanger" label={t('diagnostics.delete')} onPress={() => void discard()} />
      )}
    </Stack>
  );
}
