import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { haptics } from '@/lib/haptics';
import { agreesToBothKinds } from '@/services/bothKindsWarning';
import { challengeQuery } from '@/services/queries/challenges';
import { laddersQuery } from '@/services/queries/ladders';
import { useWhileShown } from '@/services/queries/live';
import { queryClient } from '@/services/queries/queryClient';
import type { Schemas } from '@/types/api';
import { fetchStandings, joinLadder, leaveLadder, sendChallenge } from './api';

type Ladder = Schemas['Ladder'];

export const useLiveLadders = () => useQuery({ ...laddersQuery, ...useWhileShown() });

function showChanged(changed: Ladder) {
  haptics.confirmed();
  queryClient.setQueryData(laddersQuery.queryKey, (ladders) =>
    ladders?.map((ladder) => (ladder.id === changed.id ? changed : ladder)),
  );
}

export function useJoining(ladder: Ladder) {
  const { t } = useTranslation();
  return useMutation({
    async mutationFn() {
      if (await agreesToBothKinds({ joining: ladder }, t('ladders.join.anyway'))) {
        showChanged(await joinLadder(ladder.id));
      }
    },
  });
}

export const useLeaving = () => useMutation({ mutationFn: leaveLadder, onSuccess: showChanged });

/** The athlete's own row and those within their reach. */
export function useRivals({ id, myEntry, challengeReach }: Ladder) {
  const afterRank = Math.max(0, (myEntry?.rank ?? 0) - challengeReach - 1);
  return useQuery({
    ...useWhileShown(),
    queryKey: ['rivals', id, afterRank, challengeReach],
    queryFn: () => fetchStandings(id, { afterRank, limit: challengeReach + 1 }),
  });
}

export const useChallenging = (ladderId: string, entryId: string) =>
  useMutation({
    mutationFn: () => sendChallenge(ladderId, entryId),
    onSuccess(challenge) {
      haptics.confirmed();
      queryClient.setQueryData(challengeQuery(challenge.id).queryKey, challenge);
    },
  });
