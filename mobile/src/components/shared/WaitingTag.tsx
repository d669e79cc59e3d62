import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tag } from '@/components/ui/Tag';
import { useCountToJudge, type QueueTest } from '@/services/push/inbox';

/** Leads a judge to the weigh-ins and disputes that wait behind a row. */
export function WaitingTag({ inQueue }: { inQueue: QueueTest }) {
  const { t } = useTranslation();
  const total = useCountToJudge(inQueue);
  if (total === 0) return null;
  return (
    <View accessible role="img" aria-label={t('review.waiting', { total })}>
      <Tag label={String(total)} tone="warning" />
    </View>
  );
}
