import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { haptics } from '@/lib/haptics';
import {
  challengeListQuery,
  challengeQuery,
  type ChallengeSegment,
} from '@/services/queries/challenges';
import { useWhileShown } from '@/services/queries/live';
import { queryClient } from '@/services/queries/queryClient';
import { useHasQueuedPiece } from '@/services/races/hooks';
import type { Schemas } from '@/types/api';
import { answerChallenge, disputeChallenge, type Answer } from './api';
import { turnOf } from './phase';

/** Polled, since an opponent's piece that decides nothing sends no notification. */
export const useLiveChallenge = (id: string) =>
  useQuery({ ...challengeQuery(id), ...useWhileShown() });

/** Polled, since another of the athlete's devices may take the notification of a change. */
export const useChallengeList = (segment: ChallengeSegment) =>
  useInfiniteQuery({ ...challengeListQuery(segment), ...useWhileShown() });

export const useTurn = (challenge: Schemas['Challenge']) =>
  turnOf(challenge, useHasQueuedPiece(challenge.id));

function showChanged(challenge: Schemas['Challenge']) {
  haptics.confirmed();
  queryClient.setQueryData(challengeQuery(challenge.id).queryKey, challenge);
}

export const useAnswering = (id: string) =>
  useMutation({
    mutationFn: (answer: Answer) => answerChallenge(id, answer),
    onSuccess: showChanged,
  });

export const raiseDispute = (id: string, reason: string) =>
  disputeChallenge(id, reason).then(showChanged);
