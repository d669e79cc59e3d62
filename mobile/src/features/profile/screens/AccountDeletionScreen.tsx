import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Stack } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { useAccountDeletion } from '../hooks';

const LOSSES = [
  { key: 'profile', icon: 'person-outline' },
  { key: 'ladders', icon: 'podium-outline' },
  { key: 'challenges', icon: 'flash-outline' },
  { key: 'results', icon: 'stopwatch-outline' },
  { key: 'weighIns', icon: 'scale-outline' },
  { key: 'gyms', icon: 'people-outline' },
] as const;

export function AccountDeletionScreen() {
  const { t } = useTranslation();
  const { control } = useForm({ defaultValues: { typed: '' } });
  const typed = useWatch({ control, name: 'typed' });
  const deletion = useAccountDeletion();
  const word = t('profile.deletion.word');
  return (
    <Screen
      footer={
        <Stack gap="medium">
          <TextField
            control={control}
            name="typed"
            label={t('profile.deletion.prompt', { word })}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <Button
            kind="destructive"
            label={t('profile.deletion.action')}
            disabled={typed.trim().toUpperCase() !== word}
            isBusy={deletion.isPending}
            onPress={deletion.mutate}
          />
        </Stack>
      }
    >
      <Notice tone="warning" message={t('profile.deletion.warning')} />
      <Section title={t('profile.deletion.heading')}>
        {LOSSES.map(({ key, icon }) => (
          <ListRow
            key={key}
            leading={<Icon name={icon} />}
            title={t(`profile.deletion.loses.${key}.title`)}
            subline={t(`profile.deletion.loses.${key}.hint`)}
          />
        ))}
      </Section>
    </Screen>
  );
}
