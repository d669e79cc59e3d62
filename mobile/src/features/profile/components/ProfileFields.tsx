import { SEX_CATEGORIES } from '@erg/core/people/profile';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Choices } from '@/components/ui/Choices';
import { Field } from '@/components/ui/Field';
import { Stack } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import type { ProfileForm } from '../useProfileForm';

export function ProfileFields({ control }: Pick<ProfileForm, 'control'>) {
  const { t } = useTranslation();
  const category = useController({ control, name: 'sexCategory' });
  return (
    <Stack gap="gutter">
      <TextField
        control={control}
        name="displayName"
        label={t('profile.displayName')}
        hint={t('profile.displayNameHint')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="birthYear"
        label={t('profile.birthYear')}
        hint={t('profile.birthYearHint')}
        inputMode="numeric"
      />
      <Field label={t('profile.sexCategory')} error={category.fieldState.error?.message}>
        <Choices
          label={t('profile.sexCategory')}
          options={SEX_CATEGORIES.map((value) => ({
            value,
            label: t(`common.sexCategory.${value}`),
          }))}
          value={category.field.value}
          onChange={category.field.onChange}
        />
      </Field>
    </Stack>
  );
}
