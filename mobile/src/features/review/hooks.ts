import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { haptics } from '@/lib/haptics';
import { toast } from '@/lib/toast';
import { useNavigator } from '@/lib/useNavigator';
import { isRefusal } from '@/services/api/problem';
import { byCursor } from '@/services/queries/paging';
import { readOnce } from '@/services/queries/weighIns';
import { fetchEvidence, fetchQueue, sendDecision, type Decision, type QueueState } from './api';

const DECIDED_BY_ANOTHER: (string | null)[] = ['alreadyDecided', 'notApproved'];

export const useWeighInQueue = (gymId: string | undefined, state: QueueState) =>
  useInfiniteQuery({
    queryKey: ['weighInQueue', gymId, state],
    queryFn: ({ pageParam: cursor }) => fetchQueue({ gymId, state, cursor }),
    ...byCursor,
  });

/** One weigh-in's claim, and the way to decide it. Call `decide` inside a mutation. */
export function useReview(id: string) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const [wasTooLate, setTooLate] = useState(false);
  const evidence = useQuery({
    ...readOnce,
    queryKey: ['evidence', id],
    queryFn: () => fetchEvidence(id),
  });

  async function decide(decision: Decision) {
    try {
      await sendDecision(id, decision);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      // Shows what became of it, or takes it off the screen if it may no longer be read.
      await evidence.refetch();
      if (!DECIDED_BY_ANOTHER.includes(error.code)) throw error;
      return setTooLate(true);
    }
    haptics.confirmed();
    toast.done(t(`review.${decision.kind}.done`));
    if (navigator.isFocused()) navigator.goBack();
  }

  return { evidence, decide, wasTooLate };
}
