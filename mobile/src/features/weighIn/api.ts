import { answerOf, api, sender } from '@/services/api/client';

// A photo is a few hundred kilobytes, and a gym's signal is often poor.
const UPLOAD_TIMEOUT_MS = 90_000;

export interface Submission {
  gymId: string | null;
  weightKg: number;
  dayCode: string;
  photoBase64: string;
}

export const fetchDayCode = () => answerOf(api.POST('/api/weigh-ins/code'));

export const sendWeighIn = (body: Submission) =>
  answerOf(api.POST('/api/weigh-ins', { body, fetch: sender({ timeoutMs: UPLOAD_TIMEOUT_MS }) }));

export const eraseWeighIn = (id: string) =>
  answerOf(api.DELETE('/api/weigh-ins/{id}', { params: { path: { id } } }));
