import type { LadderType } from '@erg/core/ladder/vocabulary';
import type { RaceEvent } from '@erg/core/race/event';
import { useMutation, useQuery } from '@tanstack/react-query';
import { i18n } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import { dropUnseenReads, refreshReads } from '@/services/queries/queryClient';
import { askFirst } from '@/store/question';
import type { Schemas } from '@/types/api';
import * as gyms from './api';

type Gym = Schemas['Gym'];

export const useRoster = (gymId: string) =>
  useQuery({ queryKey: ['roster', gymId], queryFn: () => gyms.fetchRoster(gymId) });

// These wait for the lists to refresh, since the next screen looks the gym up in them.
export const useFounding = () =>
  useMutation({ mutationFn: gyms.foundGym, onSuccess: refreshReads });

export const useJoining = () =>
  useMutation({
    meta: { showsOwnError: true },
    mutationFn: gyms.joinWithCode,
    onSuccess: refreshReads,
  });

export const useLadderAdding = (gymId: string) =>
  useMutation({
    mutationFn: (ladder: RaceEvent & { type: LadderType }) => gyms.addLadder(gymId, ladder),
  });

async function leaverOf(gym: Gym) {
  if (!gym.isOwner) return 'member';
  const { members } = await gyms.fetchRoster(gym.id);
  return members.some(({ role, isMe }) => role === 'admin' && !isMe) ? 'owner' : 'lastAdmin';
}

export const useLeaving = (gym: Gym) =>
  useMutation({
    async mutationFn() {
      const leaver = await leaverOf(gym);
      const isSure = await askFirst({
        title: i18n.t('gyms.leave.title', { gym: gym.name }),
        message: i18n.t(`gyms.leave.cost.${leaver}`),
        action: i18n.t(leaver === 'lastAdmin' ? 'gyms.leave.close' : 'gyms.leave.confirm'),
        isDestructive: true,
      });
      if (!isSure) return;
      await gyms.endOwnMembership(gym.id);
      dropUnseenReads();
      toast.done(i18n.t('gyms.leave.done', { gym: gym.name }));
    },
  });

export const useCodeReplacing = (gymId: string) =>
  useMutation({
    async mutationFn() {
      if (!(await askFirst(i18n.t('gyms.code.replacing', { returnObjects: true })))) return;
      await gyms.replaceCode(gymId);
      await refreshReads();
    },
  });

const MEMBER_CHANGES = {
  promote: (gymId: string, memberId: string) => gyms.changeRole(gymId, memberId, 'admin'),
  demote: (gymId: string, memberId: string) => gyms.changeRole(gymId, memberId, 'member'),
  remove: gyms.expelMember,
  readmit: gyms.liftRemoval,
};

type MemberChange = keyof typeof MEMBER_CHANGES;

export const useMemberChange = (gymId: string, member: Pick<gyms.Member, 'memberId' | 'name'>) =>
  useMutation({
    mutationFn: (change: MemberChange) => MEMBER_CHANGES[change](gymId, member.memberId),
    onSuccess: (_answer, change) =>
      toast.done(i18n.t(`gyms.member.${change}.done`, { name: member.name })),
  });
