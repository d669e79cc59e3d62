import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Stack';
import { useNavigator } from '@/lib/useNavigator';
import { askFirst } from '@/store/question';
import type { Schemas } from '@/types/api';
import { useJoining, useLeaving } from '../hooks';

export function EntryActions({ ladder }: { ladder: Schemas['Ladder'] }) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const joining = useJoining(ladder);
  const leaving = useLeaving();
  const { id, myEntry } = ladder;
  if (!myEntry) {
    return (
      <Button
        label={t('ladders.join.action')}
        isBusy={joining.isPending}
        onPress={joining.mutate}
      />
    );
  }

  const leave = async () => {
    const question = t('ladders.leave', { returnObjects: true, rank: myEntry.rank });
    if (await askFirst({ ...question, isDestructive: true })) leaving.mutate(id);
  };
  return (
    <Stack row gap="medium">
      <Stack grow>
        <Button
          kind="soft"
          icon="stopwatch-outline"
          label={t('ladders.standings.timeTrial')}
          onPress={() => navigator.navigate('ConnectMonitor', { ladderId: id })}
        />
      </Stack>
      <Button
        kind="plainDanger"
        label={t('ladders.leave.label')}
        isBusy={leaving.isPending}
        onPress={() => void leave()}
      />
    </Stack>
  );
}
