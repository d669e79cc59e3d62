import type { ProfileInput } from '@erg/core/people/profile';
import { answerOf, api, sender } from '@/services/api/client';

const patiently = sender({ timeoutMs: 120_000 });

export const createProfile = (body: ProfileInput) =>
  answerOf(api.POST('/api/me/profile', { body }));

export const changeProfile = (body: Partial<ProfileInput>) =>
  answerOf(api.PATCH('/api/me/profile', { body }));

export const drawAliases = () => answerOf(api.POST('/api/me/aliases'));
export const fetchMyData = () => answerOf(api.GET('/api/me/export', { fetch: patiently }));
export const eraseAccount = () => answerOf(api.DELETE('/api/me', { fetch: patiently }));
