import { inviteCodeSchema } from '@erg/core/people/codes';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { typeScale } from '@/lib/theme';
import { toast } from '@/lib/toast';
import { useNavigator } from '@/lib/useNavigator';
import { reasonOf } from '@/services/api/problem';
import { useMe } from '@/services/queries/me';
import { useJoining } from '../hooks';

const formSchema = z.object({ code: inviteCodeSchema });

export function JoinByCodeScreen() {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const name = useMe().data?.profile?.displayName ?? t('common.missing');
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { code: '' } });
  const joining = useJoining();
  const submit = form.handleSubmit((values) =>
    joining.mutate(values, {
      onError: (error) => form.setError('code', { message: reasonOf(error) }),
      onSuccess(gym) {
        toast.done(t('gyms.join.done', { gym: gym.name }));
        navigator.popTo('Gyms');
      },
    }),
  );
  return (
    <Screen
      footer={
        <Button
          label={t('gyms.join.action')}
          isBusy={joining.isPending}
          onPress={() => void submit()}
        />
      }
    >
      <Notice
        icon="eye-outline"
        title={t('gyms.join.namedTitle')}
        message={t('gyms.join.named', { name })}
      />
      <TextField
        control={form.control}
        name="code"
        label={t('gyms.join.code')}
        hint={t('gyms.join.hint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="join"
        style={styles.code}
        onSubmitEditing={() => void submit()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { ...typeScale.figureLarge, letterSpacing: 6, textAlign: 'center' },
});
