import { gymNameSchema } from '@erg/core/people/gym';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useLeaveGuard } from '@/components/shared/useLeaveGuard';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useNavigator } from '@/lib/useNavigator';
import { useFounding } from '../hooks';

const formSchema = z.object({ name: gymNameSchema });

export function GymCreateScreen() {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { name: '' } });
  const releaseGuard = useLeaveGuard(form.formState.isDirty);
  const founding = useFounding();
  const submit = form.handleSubmit((values) => {
    if (founding.isPending) return;
    founding.mutate(values, {
      onSuccess({ id }) {
        releaseGuard();
        navigator.replace('GymAdmin', { gymId: id });
      },
    });
  });
  return (
    <Screen
      footer={
        <Button
          label={t('gyms.create.action')}
          isBusy={founding.isPending}
          onPress={() => void submit()}
        />
      }
    >
      <Text tone="secondary">{t('gyms.create.about')}</Text>
      <TextField
        control={form.control}
        name="name"
        label={t('gyms.create.name')}
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={() => void submit()}
      />
    </Screen>
  );
}
