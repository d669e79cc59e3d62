import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '@/components/shared/PagedList';
import { Placard } from '@/components/ui/Placard';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import type { ScreenProps } from '@/lib/routes';
import type { QueueState } from '../api';
import { QueuedRow } from '../components/QueuedRow';
import { useWeighInQueue } from '../hooks';

const STATES = ['submitted', 'approved'] as const;

export function ReviewQueueScreen({ route }: ScreenProps<'ReviewQueue'>) {
  const { t } = useTranslation();
  const [state, setState] = useState<QueueState>('submitted');
  const queue = useWeighInQueue(route.params?.gymId, state);
  return (
    <Screen scrolls={false}>
      <Segments
        label={t('review.title')}
        options={STATES.map((value) => ({ value, label: t(`weighIn.state.${value}`) }))}
        value={state}
        onChange={setState}
      />
      <PagedList
        query={queue}
        keyOf={({ id }) => id}
        renderRow={(weighIn) => <QueuedRow weighIn={weighIn} />}
        header={
          <Text preset="note" tone="secondary">
            {t(`review.queue.${state}.about`)}
          </Text>
        }
        empty={
          <Placard
            icon="checkmark-done-outline"
            title={t(`review.queue.${state}.empty`)}
            hint={t(`review.queue.${state}.emptyHint`)}
          />
        }
      />
    </Screen>
  );
}
