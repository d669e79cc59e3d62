import { queryOptions, useQuery } from '@tanstack/react-query';
import type { Schemas } from '@/types/api';
import { answerOf, api } from '../api/client';
import { dropUnseenReads, keptOnDisk } from './queryClient';

export const laddersQuery = queryOptions({
  ...keptOnDisk,
  queryKey: ['ladders'],
  async queryFn({ client, queryKey }) {
    const { ladders } = await answerOf(api.GET('/api/ladders'));
    const before = client.getQueryData<Schemas['Ladder'][]>(queryKey) ?? [];
    const isOneGone = before.some(({ id }) => !ladders.some((ladder) => ladder.id === id));
    if (isOneGone) {
      client.setQueryData(queryKey, ladders);
      dropUnseenReads();
    }
    return ladders;
  },
});

export const useLadders = () => useQuery(laddersQuery);
