import type { Ruling } from '@erg/core/ladder/vocabulary';
import { answerOf, api } from '@/services/api/client';

export const fetchDisputes = async (gymId: string | undefined) =>
  (await answerOf(api.GET('/api/review/disputes', { params: { query: { gymId } } }))).disputes;

export const sendRuling = (id: string, body: { ruling: Ruling; reason: string }) =>
  answerOf(api.POST('/api/review/disputes/{id}/ruling', { params: { path: { id } }, body }));
