import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { toast } from '@/lib/toast';
import { isRefusal, reasonOf } from '../api/problem';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { isKeptOnDisk?: boolean };
    /** A form that shows the failure beside itself turns the toast off. */
    mutationMeta: { showsOwnError?: boolean };
  }
}

export const CACHE_LIFE_MS = 7 * 24 * 3_600_000;

/**
 * Spread into a query to make it readable offline. Without it an answer is never written to disk,
 * and leaves memory with its screen: that is how weights and photos stay out of the caches.
 */
export const keptOnDisk = { gcTime: CACHE_LIFE_MS, meta: { isKeptOnDisk: true } };

/** Reads again all that is on screen, and marks the rest as out of date. */
export const refreshReads = () => queryClient.invalidateQueries();

/** After access was lost, any copy that is not on screen may hold what is now private. */
export function dropUnseenReads() {
  queryClient.removeQueries({ type: 'inactive' });
  void refreshReads();
}

export const queryClient = new QueryClient({
  defaultOptions: {
    // "always" tries the network even when the phone reports none, so a read fails and never hangs.
    queries: { networkMode: 'always', refetchOnReconnect: true, retry: false, gcTime: 0 },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
  queryCache: new QueryCache({
    onError(error, query) {
      if (!isRefusal(error) || query.state.data === undefined) return;
      query.setState({ data: undefined });
      if (query.meta?.isKeptOnDisk) dropUnseenReads();
    },
  }),
  mutationCache: new MutationCache({
    onError(error, _variables, _result, mutation) {
      if (!mutation.meta?.showsOwnError) toast.failed(reasonOf(error));
    },
    // Also after a failure: a refusal, or a lost reply, means that the screen may be out of date.
    onSettled: () => void refreshReads(),
  }),
});
