import { isNamedOnBothKinds } from '@erg/core/people/shownName';
import { i18n } from '@/lib/i18n';
import { askFirst } from '@/store/question';
import type { Schemas } from '@/types/api';
import { laddersQuery } from './queries/ladders';
import { meQuery } from './queries/me';
import { queryClient } from './queries/queryClient';

type Change = { joining: Pick<Schemas['Ladder'], 'type' | 'isPrivate'> } | 'showingName';

/**
 * Asks before a change puts the athlete's name on both kinds of ladder, and says whether to go on.
 * It reads the server afresh, so call it inside the mutation that makes the change.
 */
export async function agreesToBothKinds(change: Change, action: string) {
  const [{ profile }, ladders] = await Promise.all([
    queryClient.fetchQuery({ ...meQuery, staleTime: 0 }),
    queryClient.fetchQuery(laddersQuery),
  ]);
  const entered = ladders.filter((ladder) => ladder.myEntry);
  const isNameOn = profile?.showPublicName ?? false;
  const isAtRisk =
    change === 'showingName'
      ? entered.some((ladder) => !ladder.isPrivate) && isNamedOnBothKinds(entered, true)
      : (change.joining.isPrivate || isNameOn) &&
        isNamedOnBothKinds([...entered, change.joining], isNameOn);
  if (!isAtRisk) return true;
  return askFirst({
    title: i18n.t('common.bothKinds.title'),
    message: i18n.t('common.bothKinds.message'),
    action,
  });
}
