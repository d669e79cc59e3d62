import { answerOf, api } from '@/services/api/client';

export type QueueState = 'submitted' | 'approved';
export type Decision = { kind: 'approve' } | { kind: 'reject' | 'revoke'; reason: string };

export const fetchQueue = (query: { gymId?: string; state: QueueState; cursor?: string }) =>
  answerOf(api.GET('/api/review/weigh-ins', { params: { query } }));

export const fetchEvidence = (id: string) =>
  answerOf(api.GET('/api/review/weigh-ins/{id}', { params: { path: { id } } }));

export function sendDecision(id: string, decision: Decision) {
  const params = { path: { id } };
  return answerOf(
    decision.kind === 'approve'
      ? api.POST('/api/review/weigh-ins/{id}/approve', { params })
      : api.POST(`/api/review/weigh-ins/{id}/${decision.kind}`, {
          params,
          body: { reason: decision.reason },
        }),
  );
}
