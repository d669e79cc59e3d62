import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { isRefusal } from '@/services/api/problem';
import type { Schemas } from '@/types/api';
import type { Draft } from '../useDraft';

/** Pinned under the form, so that its readers and any failure show wherever it is scrolled to. */
export function SendBar({ draft, gym }: { draft: Draft } & Pick<Schemas['WeighInScope'], 'gym'>) {
  const { t } = useTranslation();
  const { errors } = useFormState({ control: draft.form.control });
  const { failure } = draft;
  const failureText = isRefusal(failure) ? failure.message : failure && t('weighIn.unconfirmed');
  const message = errors.photo?.message ?? failureText;
  return (
    <>
      {message ? <Notice tone="danger" message={message} /> : null}
      <Button
        label={t('weighIn.send')}
        isBusy={draft.isSending}
        onPress={() => void draft.send(gym?.id ?? null)}
      />
      <Text preset="note" tone="secondary" centered numberOfLines={2}>
        {gym ? t('weighIn.goesTo.gym', { gym: gym.name }) : t('weighIn.goesTo.platform')}
      </Text>
    </>
  );
}
