import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { recentMomentText } from '@/lib/dates';

const SLOW_AFTER_MS = 3_000;

type Read = Pick<UseQueryResult, 'isError' | 'isFetching' | 'dataUpdatedAt'>;

/** Says how old a copy is while the server is out of reach, or slow to replace it. */
export function OfflineBanner({ query }: { query: Read }) {
  const { t } = useTranslation();
  const { isError, isFetching, dataUpdatedAt } = query;
  const [slowCopy, setSlowCopy] = useState<number | null>(null);
  useEffect(() => {
    if (!isFetching) return;
    const timer = setTimeout(() => setSlowCopy(dataUpdatedAt), SLOW_AFTER_MS);
    return () => clearTimeout(timer);
  }, [isFetching, dataUpdatedAt]);

  if (!isError && slowCopy !== dataUpdatedAt) return null;
  const message = t('common.offline', { time: recentMomentText(dataUpdatedAt) });
  return <Notice tone="warning" icon="cloud-offline-outline" message={message} />;
}
