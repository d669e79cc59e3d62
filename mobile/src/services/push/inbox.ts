import { queryOptions, useQuery } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { answerOf, api, sender } from '../api/client';

export const inboxQuery = queryOptions({
  queryKey: ['inbox'],
  queryFn: () => answerOf(api.GET('/api/notifications')),
});

/** How many open challenges wait for the athlete to answer or to race. */
export const useWaitingCount = () =>
  useQuery({ ...inboxQuery, select: (inbox) => inbox.waitingOnMe }).data ?? 0;

export function storeDeviceToken(accountId: string, token: string) {
  const platform = Platform.OS === 'ios' || Platform.OS === 'android' ? Platform.OS : 'web';
  const fetch = sender({ accountId });
  return answerOf(api.PUT('/api/devices', { body: { token, platform }, fetch }));
}

export const acknowledge = (ids: string[]) =>
  answerOf(api.POST('/api/notifications/acknowledge', { body: { ids } }));
