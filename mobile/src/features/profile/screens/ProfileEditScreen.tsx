import { useTranslation } from 'react-i18next';
import { useLeaveGuard } from '@/components/shared/useLeaveGuard';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { toast } from '@/lib/toast';
import { useNavigator } from '@/lib/useNavigator';
import { useMe } from '@/services/queries/me';
import { ProfileFields } from '../components/ProfileFields';
import { useProfileChange } from '../hooks';
import { useProfileForm } from '../useProfileForm';

export function ProfileEditScreen() {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { control, handleSubmit, formState } = useProfileForm(useMe().data?.profile);
  const change = useProfileChange();
  const allowLeaving = useLeaveGuard(formState.isDirty);

  function close() {
    toast.done(t('profile.saved'));
    allowLeaving();
    navigator.popTo('Tabs', { screen: 'Profile' });
  }

  const save = handleSubmit((fields) => change.mutate(fields, { onSuccess: close }));
  return (
    <Screen
      footer={
        <Button label={t('common.save')} isBusy={change.isPending} onPress={() => void save()} />
      }
    >
      <ProfileFields control={control} />
    </Screen>
  );
}
