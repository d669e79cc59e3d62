import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { isRefusal } from '@/services/api/problem';
import type { Draft } from '../useDraft';

/** Pinned under the form, so that what stopped a send shows wherever the form is scrolled to. */
export function SendBar({ draft, gymId }: { draft: Draft; gymId: string | null }) {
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
        onPress={() => void draft.send(gymId)}
      />
    </>
  );
}
