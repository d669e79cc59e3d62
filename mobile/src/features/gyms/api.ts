import type { LadderType } from '@erg/core/ladder/vocabulary';
import type { RaceEvent } from '@erg/core/race/event';
import { answerOf, api } from '@/services/api/client';
import type { Schemas } from '@/types/api';

export type Member = Schemas['Roster']['members'][number];

const inGym = (id: string) => ({ params: { path: { id } } });
const onMember = (id: string, memberId: string) => ({ params: { path: { id, memberId } } });

export const foundGym = (body: { name: string }) => answerOf(api.POST('/api/gyms', { body }));

export const joinWithCode = (body: { code: string }) =>
  answerOf(api.POST('/api/gyms/join', { body }));

export const endOwnMembership = (gymId: string) =>
  answerOf(api.DELETE('/api/gyms/{id}/membership', inGym(gymId)));

export const replaceCode = (gymId: string) =>
  answerOf(api.POST('/api/gyms/{id}/code', inGym(gymId)));

export const addLadder = (gymId: string, body: RaceEvent & { type: LadderType }) =>
  answerOf(api.POST('/api/gyms/{id}/ladders', { ...inGym(gymId), body }));

export const fetchRoster = (gymId: string) =>
  answerOf(api.GET('/api/gyms/{id}/members', inGym(gymId)));

export const changeRole = (gymId: string, memberId: string, role: Member['role']) =>
  answerOf(
    api.PUT('/api/gyms/{id}/members/{memberId}/role', {
      ...onMember(gymId, memberId),
      body: { role },
    }),
  );

export const expelMember = (gymId: string, memberId: string) =>
  answerOf(api.DELETE('/api/gyms/{id}/members/{memberId}', onMember(gymId, memberId)));

export const liftRemoval = (gymId: string, memberId: string) =>
  answerOf(api.DELETE('/api/gyms/{id}/removals/{memberId}', onMember(gymId, memberId)));
