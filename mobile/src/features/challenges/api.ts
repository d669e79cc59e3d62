import { answerOf, api } from '@/services/api/client';

export type Answer = 'accept' | 'decline';

export const answerChallenge = (id: string, answer: Answer) =>
  answerOf(api.POST(`/api/challenges/{id}/${answer}`, { params: { path: { id } } }));

export const disputeChallenge = (id: string, reason: string) =>
  answerOf(
    api.POST('/api/challenges/{id}/dispute', { params: { path: { id } }, body: { reason } }),
  );
