import type { AgeGroup } from '@erg/core/ladder/ageGroup';
import type { SexCategory } from '@erg/core/people/profile';
import { answerOf, api } from '@/services/api/client';

export interface StandingsFilter {
  ageGroup?: AgeGroup;
  sexCategory?: SexCategory;
}

export type RankCursor = { afterRank: number } | { beforeRank: number };

export const fetchStandings = (
  id: string,
  query: StandingsFilter & RankCursor & { limit: number },
) => answerOf(api.GET('/api/ladders/{id}/standings', { params: { path: { id }, query } }));

export const joinLadder = (id: string) =>
  answerOf(api.PUT('/api/ladders/{id}/entry', { params: { path: { id } } }));

export const leaveLadder = (id: string) =>
  answerOf(api.DELETE('/api/ladders/{id}/entry', { params: { path: { id } } }));

export const sendChallenge = (ladderId: string, targetEntryId: string) =>
  answerOf(api.POST('/api/challenges', { body: { ladderId, targetEntryId } }));
