import { infiniteQueryOptions, queryOptions, useQuery } from '@tanstack/react-query';
import { answerOf, api } from '../api/client';
import { byCursor } from './paging';
import { keptOnDisk, queryClient } from './queryClient';

export type ChallengeSegment = 'incoming' | 'outgoing' | 'history';

// A default, so that it also holds for the copies that a list puts in the cache.
queryClient.setQueryDefaults(['challenge'], keptOnDisk);

export const challengeQuery = (id: string) =>
  queryOptions({
    queryKey: ['challenge', id],
    queryFn: () => answerOf(api.GET('/api/challenges/{id}', { params: { path: { id } } })),
  });

export const challengeListQuery = (segment: ChallengeSegment) =>
  infiniteQueryOptions({
    ...keptOnDisk,
    queryKey: ['challenges', segment],
    async queryFn({ client, pageParam: cursor }) {
      const query = { segment, cursor };
      const page = await answerOf(api.GET('/api/challenges', { params: { query } }));
      // Whatever was listed can then be opened, and raced, offline.
      for (const challenge of page.items) {
        client.setQueryData(challengeQuery(challenge.id).queryKey, challenge);
      }
      return page;
    },
    ...byCursor,
  });

export const useChallenge = (id: string) => useQuery(challengeQuery(id));
