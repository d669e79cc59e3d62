import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Placard } from '@/components/ui/Placard';
import { Spinner } from '@/components/ui/Spinner';
import { isRefusal, reasonOf } from '@/services/api/problem';
import { OfflineBanner } from './OfflineBanner';

type Read<Data> = { data: Data | undefined; refetch: () => Promise<unknown> } & Pick<
  UseQueryResult,
  'error' | 'isError' | 'isFetching' | 'dataUpdatedAt'
>;

/** What shows while a read has no data: a spinner, or its failure with a retry. */
export function NotLoaded({ query }: { query: Read<unknown> }) {
  const { t } = useTranslation();
  if (!query.isError || query.isFetching) return <Spinner />;
  return (
    <Placard
      icon={isRefusal(query.error) ? 'alert-circle-outline' : 'cloud-offline-outline'}
      title={t('common.loadFailed')}
      hint={reasonOf(query.error)}
      action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
    />
  );
}

interface Props<Data> {
  query: Read<Data>;
  children: (data: Data) => ReactNode;
}

/** Shows a read's data, under the offline banner when it is an old copy. */
export function Loaded<Data>({ query, children }: Props<Data>) {
  if (query.data === undefined) return <NotLoaded query={query} />;
  return (
    <>
      <OfflineBanner query={query} />
      {children(query.data)}
    </>
  );
}
