import type { Ruling } from '@erg/core/ladder/vocabulary';
import { useQuery } from '@tanstack/react-query';
import { haptics } from '@/lib/haptics';
import { i18n } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import { fetchDisputes, sendRuling } from './api';

export const useDisputes = (gymId: string | undefined) =>
  useQuery({ queryKey: ['disputes', gymId], queryFn: () => fetchDisputes(gymId) });

export async function settleDispute(challengeId: string, ruling: Ruling, reason: string) {
  await sendRuling(challengeId, { ruling, reason });
  haptics.confirmed();
  toast.done(i18n.t('disputes.settled'));
}
