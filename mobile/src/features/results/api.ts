import { answerOf, api } from '@/services/api/client';

export const fetchOwnResults = (cursor: string | undefined) =>
  answerOf(api.GET('/api/results', { params: { query: { cursor } } }));

export const fetchResultsForReview = (query: { gymId?: string; cursor?: string }) =>
  answerOf(api.GET('/api/review/results', { params: { query } }));

export const voidResult = (id: string, reason: string) =>
  answerOf(
    api.POST('/api/review/results/{id}/void', { params: { path: { id } }, body: { reason } }),
  );
