import { queryOptions, useQuery } from '@tanstack/react-query';
import { answerOf, api } from '../api/client';
import { keptOnDisk } from './queryClient';

export const meQuery = queryOptions({
  ...keptOnDisk,
  queryKey: ['me'],
  queryFn: () => answerOf(api.GET('/api/me')),
  staleTime: 5_000,
});

export const useMe = () => useQuery(meQuery);
