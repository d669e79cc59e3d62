import { useQuery } from '@tanstack/react-query';
import { answerOf, api } from '../api/client';
import { keptOnDisk } from './queryClient';

export const useMyGyms = () =>
  useQuery({
    ...keptOnDisk,
    queryKey: ['gyms'],
    queryFn: async () => (await answerOf(api.GET('/api/gyms'))).gyms,
  });
