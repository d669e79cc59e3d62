import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { haptics } from '@/lib/haptics';
import { standingOnDevice } from '@/lib/resultStanding';
import {
  challengeListQuery,
  challengeQuery,
  type ChallengeSegment,
} from '@/services/queries/challenges';
import { useWhileShown } from '@/services/queries/live';
import { queryClient } from '@/services/queries/queryClient';
import { useStoredRaces } from '@/services/races/hooks';
import type { Schemas } from '@/types/api';
import { answerChallenge, disputeChallenge, type Answer } from './api';
import { turnOf } from './phase';

/** Polled, since an opponent's piece that decides nothing sends no notification. */
export const useLiveChallenge = (id: string) =>
  useQuery({ ...challengeQuery(id), ...useWhileShown() });

export const useChallengeList = (segment: ChallengeSegment) =>
  useInfiniteQuery(challengeListQuery(segment));

/** Also counts a piece that passed its checks on this phone and has yet to reach the server. */
export function useTurn(challenge: Schemas['Challenge']) {
  const hasQueuedPiece = useStoredRaces().some(
    (race) =>
      race.purpose.challengeId === challenge.id &&
      race.upload.status === 'pending' &&
      standingOnDevice(race) === 'passed',
  );
  return turnOf(challenge, hasQueuedPiece);
}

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
