import { AccountDeletionScreen } from '@/features/profile/screens/AccountDeletionScreen';
import { ProfileEditScreen } from '@/features/profile/screens/ProfileEditScreen';
import { titled } from './titled';

export const profileScreens = {
  ProfileEdit: {
    screen: ProfileEditScreen,
    linking: 'profile/edit',
    options: titled('profile.edit'),
  },
  AccountDeletion: {
    screen: AccountDeletionScreen,
    linking: 'profile/delete',
    options: titled('profile.deletion.title'),
  },
};
