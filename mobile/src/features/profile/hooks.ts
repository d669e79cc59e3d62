import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { shareFile } from '@/lib/shareFile';
import { toast } from '@/lib/toast';
import { isRefusal, reasonOf } from '@/services/api/problem';
import { dropCredentials } from '@/services/auth/credentials';
import { signOut } from '@/services/auth/session';
import { agreesToBothKinds } from '@/services/bothKindsWarning';
import { meQuery } from '@/services/queries/me';
import { queryClient } from '@/services/queries/queryClient';
import { discardRacesOf } from '@/services/races/discardRacesOf';
import { useStoredRaces } from '@/services/races/hooks';
import { askFirst } from '@/store/question';
import { currentAccountId } from '@/store/session';
import type { Schemas } from '@/types/api';
import { changeProfile, createProfile, drawAliases, eraseAccount, fetchMyData } from './api';

type Profile = Schemas['Profile'];

/** Ends any read that began earlier, which would put the old profile back. */
async function showProfile(profile: Profile) {
  await queryClient.cancelQueries(meQuery);
  queryClient.setQueryData(meQuery.queryKey, (me) => me && { ...me, profile });
}

export const useProfileCreation = () =>
  useMutation({ mutationFn: createProfile, onSuccess: showProfile });

export const useProfileChange = () =>
  useMutation({ mutationFn: changeProfile, onSuccess: showProfile });

/** The switch errs towards "on": it shows off only once the server is known to have it off. */
export function usePublicNameSwitch(profile: Profile) {
  const { t } = useTranslation();

  async function turnOn() {
    if (!(await agreesToBothKinds('showingName', t('profile.publicName.switch')))) return;
    try {
      await showProfile(await changeProfile({ showPublicName: true }));
    } catch (error) {
      if (isRefusal(error)) throw error;
      // The request may have arrived, with only its answer lost.
      await showProfile({ ...profile, showPublicName: true });
      toast.failed(t('profile.publicName.notConfirmed'));
    }
  }

  const { mutate, isPending } = useMutation({
    meta: { showsOwnError: true },
    mutationFn: async (isOn: boolean) =>
      isOn ? turnOn() : showProfile(await changeProfile({ showPublicName: false })),
    onError: (error) => toast.failed(t('profile.publicName.notSaved', { reason: reasonOf(error) })),
  });
  return { isOn: profile.showPublicName || isPending, isSaving: isPending, turn: mutate };
}

export function useAliasDraw() {
  const { t } = useTranslation();
  return useMutation({
    async mutationFn() {
      if (!(await askFirst(t('profile.aliases', { returnObjects: true })))) return;
      await showProfile(await drawAliases());
      toast.done(t('profile.aliases.done'));
    },
  });
}

export const useDataDownload = () =>
  useMutation({
    mutationFn: async () =>
      shareFile('erg-ladder-data.json', 'application/json', JSON.stringify(await fetchMyData())),
  });

export function useSigningOut() {
  const { t } = useTranslation();
  const count = useStoredRaces().filter((race) => race.upload.status === 'pending').length;
  return useMutation({
    async mutationFn() {
      const question = {
        title: t('profile.signOut.title', { count }),
        message: t('profile.signOut.message'),
        action: t('profile.signOut.action'),
        isDestructive: true,
      };
      if (count === 0 || (await askFirst(question))) await signOut();
    },
  });
}

export function useAccountDeletion() {
  const { t } = useTranslation();
  return useMutation({
    async mutationFn() {
      const accountId = currentAccountId();
      await eraseAccount();
      await dropCredentials('none');
      if (accountId) await discardRacesOf(accountId);
      toast.done(t('profile.deletion.done'));
    },
  });
}
