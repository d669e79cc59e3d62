import { useTranslation } from 'react-i18next';
import { Tag } from '@/components/ui/Tag';
import { useCountToJudge, type QueueTest } from '@/services/push/inbox';

/** Leads a judge to the weigh-ins and disputes that wait behind a row. */
export function WaitingTag({ inQueue }: { inQueue: QueueTest }) {
  const { t } = useTranslation();
  const total = useCountToJudge(inQueue);
  return total > 0 && <Tag label={t('review.waiting', { total })} tone="warning" />;
}
