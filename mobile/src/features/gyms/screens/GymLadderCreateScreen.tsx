import { LADDER_TYPES, type LadderType } from '@erg/core/ladder/vocabulary';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EventPicker } from '@/components/shared/EventPicker';
import { useEventForm } from '@/components/shared/useEventForm';
import { Button } from '@/components/ui/Button';
import { Choices } from '@/components/ui/Choices';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { eventTitle } from '@/lib/labels';
import type { ScreenProps } from '@/lib/routes';
import { toast } from '@/lib/toast';
import { useNavigator } from '@/lib/useNavigator';
import { useLadderAdding } from '../hooks';

export function GymLadderCreateScreen({ route }: ScreenProps<'GymLadderCreate'>) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const form = useEventForm();
  const [type, setType] = useState<LadderType>('open');
  const adding = useLadderAdding(route.params.gymId);
  const submit = form.handleSubmit((event) =>
    adding.mutate(
      { ...event, type },
      {
        onSuccess() {
          toast.done(t('gyms.ladder.done', { event: eventTitle(event) }));
          navigator.goBack();
        },
      },
    ),
  );
  return (
    <Screen
      footer={
        <Button
          label={t('gyms.ladder.action')}
          isBusy={adding.isPending}
          onPress={() => void submit()}
        />
      }
    >
      <EventPicker form={form} />
      <Field label={t('gyms.ladder.type')} hint={t(`gyms.ladder.rankedBy.${type}`)}>
        <Choices
          label={t('gyms.ladder.type')}
          options={LADDER_TYPES.map((value) => ({ value, label: t(`common.ladderType.${value}`) }))}
          value={type}
          onChange={setType}
        />
      </Field>
      <Notice
        icon="lock-closed-outline"
        title={t('gyms.ladder.privateTitle')}
        message={t('gyms.ladder.private')}
      />
    </Screen>
  );
}
