import { queryOptions, useQuery } from '@tanstack/react-query';
import { Platform } from 'react-native';
import type { Schemas } from '@/types/api';
import { answerOf, api, sender } from '../api/client';

export const inboxQuery = queryOptions({
  queryKey: ['inbox'],
  queryFn: () => answerOf(api.GET('/api/notifications')),
});

/** How many open challenges wait for the athlete to answer or to race. */
export const useWaitingCount = () =>
  useQuery({ ...inboxQuery, select: (inbox) => inbox.waitingOnMe }).data ?? 0;

type Queue = Schemas['Inbox']['toJudge'][number];
export type QueueTest = (queue: Queue) => boolean;

/** How many weigh-ins and disputes wait for this admin or reviewer, in the queues that match. */
export const useCountToJudge = (matches: QueueTest = () => true) =>
  useQuery({
    ...inboxQuery,
    select: ({ toJudge }) => toJudge.filter(matches).reduce((sum, { count }) => sum + count, 0),
  }).data ?? 0;

export function storeDeviceToken(accountId: string, token: string) {
  const platform = Platform.OS === 'ios' || Platform.OS === 'android' ? Platform.OS : 'web';
  const fetch = sender({ accountId });
  return answerOf(api.PUT('/api/devices', { body: { token, platform }, fetch }));
}

export const acknowledge = (ids: string[]) =>
  answerOf(api.POST('/api/notifications/acknowledge', { body: { ids } }));
