import { queryOptions, useQuery } from '@tanstack/react-query';
import { jpegUriOf } from '@/lib/weighInText';
import type { Schemas } from '@/types/api';
import { answerOf, api } from '../api/client';
import { keptOnDisk } from './queryClient';

export type WeighedLadder = Pick<Schemas['LadderSummary'], 'type' | 'gym'>;

/** Holds dates and no weight, so it may be kept for reading offline. */
export const weighInScopesQuery = queryOptions({
  ...keptOnDisk,
  queryKey: ['weighInScopes'],
  queryFn: async () => (await answerOf(api.GET('/api/weigh-ins/scopes'))).scopes,
});

/** Newest first. It holds weights, so it stays in memory and goes with its screen. */
export const ownWeighInsQuery = queryOptions({
  queryKey: ['ownWeighIns'],
  queryFn: async () => (await answerOf(api.GET('/api/weigh-ins'))).weighIns,
});

/** The platform's decision counts on every ladder, and a gym's on its own. */
export const countsOn = (ladder: WeighedLadder, { gym }: Pick<WeighedLadder, 'gym'>) =>
  gym === null || gym.id === ladder.gym?.id;

/** The weight that would score a piece now. Null on an Open ladder, without one, and offline. */
export function useVerifiedWeightKg(ladder: WeighedLadder | null) {
  const isWeighed = ladder?.type === 'ptw';
  const { data } = useQuery({ ...ownWeighInsQuery, enabled: isWeighed });
  if (!isWeighed) return null;
  const newest = data?.find((weighIn) => weighIn.state === 'approved' && countsOn(ladder, weighIn));
  return newest?.weightKg ?? null;
}

/** Spread into a read that the server logs as an opening: only the user may repeat it. */
export const readOnce = { staleTime: 'static' } as const;

/** Given as a data URI, which no image loader writes to its disk cache. */
export const useWeighInPhoto = (id: string) =>
  useQuery({
    ...readOnce,
    queryKey: ['weighInPhoto', id],
    async queryFn() {
      const call = api.GET('/api/weigh-ins/{id}/photo', { params: { path: { id } } });
      return jpegUriOf((await answerOf(call)).jpegBase64);
    },
  });
