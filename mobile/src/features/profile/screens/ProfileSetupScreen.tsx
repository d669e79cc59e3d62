import { ageGroupOf } from '@erg/core/ladder/ageGroup';
import { birthYearProblem } from '@erg/core/people/profile';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ProfileFields } from '../components/ProfileFields';
import { PublicNameControl } from '../components/PublicNameControl';
import { useProfileCreation, useSigningOut } from '../hooks';
import { useProfileForm } from '../useProfileForm';

function ageGroupOfTyped(birthYear: string) {
  const now = new Date();
  return birthYearProblem(Number(birthYear), now) ? null : ageGroupOf(Number(birthYear), now);
}

export function ProfileSetupScreen() {
  const { t } = useTranslation();
  const { control, handleSubmit } = useProfileForm();
  const [name, birthYear] = useWatch({ control, name: ['displayName', 'birthYear'] });
  const [showPublicName, setShowPublicName] = useState(false);
  const creation = useProfileCreation();
  const signingOut = useSigningOut();
  const save = handleSubmit((fields) => creation.mutate({ ...fields, showPublicName }));
  const alias = t('profile.preview.aliasToCome');
  const displayName = name.trim() || t('profile.preview.nameToCome');
  return (
    <Screen
      title={t('profile.setup.title')}
      titleAction={
        <Button kind="plain" label={t('profile.signOut.action')} onPress={signingOut.mutate} />
      }
      footer={
        <Button
          label={t('profile.setup.action')}
          isBusy={creation.isPending}
          onPress={() => void save()}
        />
      }
    >
      <ProfileFields control={control} />
      <PublicNameControl
        person={{ displayName, alias, ptwAlias: alias, showPublicName }}
        ageGroup={ageGroupOfTyped(birthYear)}
        onTurn={setShowPublicName}
      />
    </Screen>
  );
}
