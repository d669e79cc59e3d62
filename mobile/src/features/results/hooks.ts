import { useInfiniteQuery } from '@tanstack/react-query';
import { byCursor } from '@/services/queries/paging';
import { fetchOwnResults, fetchResultsForReview } from './api';

// Neither list is kept on disk: a W/kg beside its watts is a weight.

export const useOwnResults = () =>
  useInfiniteQuery({
    queryKey: ['ownResults'],
    queryFn: ({ pageParam }) => fetchOwnResults(pageParam),
    ...byCursor,
  });

export const useResultsForReview = (gymId: string | undefined) =>
  useInfiniteQuery({
    queryKey: ['resultsForReview', gymId],
    queryFn: ({ pageParam: cursor }) => fetchResultsForReview({ gymId, cursor }),
    ...byCursor,
  });
