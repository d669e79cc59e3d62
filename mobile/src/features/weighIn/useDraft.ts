import { typedWeightSchema, type WeightUnit } from '@erg/core/weight/weight';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useLeaveGuard } from '@/components/shared/useLeaveGuard';
import { haptics } from '@/lib/haptics';
import { i18n } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import { refreshReads } from '@/services/queries/queryClient';
import type { Schemas } from '@/types/api';
import { sendWeighIn, type Submission } from './api';

// A photo is sent with the code that it was taken under, never with a later one.
const photoSchema = z.object(
  { base64: z.string(), dayCode: z.string() },
  { error: () => i18n.t('weighIn.photo.needed') },
);

const draftSchema = (unit: WeightUnit) =>
  z.object({ photo: photoSchema.nullable().pipe(photoSchema), weight: typedWeightSchema(unit) });

type WeighIn = Schemas['OwnWeighIn'];
type Attempt = { submission: Submission; knownIds: string[] };

const cameFrom = ({ submission, knownIds }: Attempt, { id, weightKg, gym }: WeighIn) =>
  !knownIds.includes(id) &&
  weightKg === submission.weightKg &&
  (gym?.id ?? null) === submission.gymId;

/** The weigh-in being written. It lives in memory only, and is cleared once the server has it. */
export function useDraft(history: WeighIn[] = []) {
  const [unit, setUnit] = useState<WeightUnit>('kg');
  const form = useForm({
    resolver: zodResolver(draftSchema(unit)),
    defaultValues: { photo: null, weight: '' },
  });
  const [photo, weight] = useWatch({ control: form.control, name: ['photo', 'weight'] });
  useLeaveGuard(photo !== null || weight !== '');

  const sending = useMutation({
    meta: { showsOwnError: true },
    mutationFn: (attempt: Attempt) => sendWeighIn(attempt.submission),
    onSuccess: refreshReads,
  });

  // A reply can be lost on the way back. The history then shows that the weigh-in did arrive.
  const { variables, isError, isSuccess, reset: forgetAttempt } = sending;
  const hasArrived =
    isSuccess || (isError && history.some((stored) => cameFrom(variables, stored)));
  const { reset: clear } = form;
  useEffect(() => {
    if (!hasArrived) return;
    clear();
    forgetAttempt();
    haptics.confirmed();
    toast.done(i18n.t('weighIn.sent'));
  }, [hasArrived, clear, forgetAttempt]);

  const send = (gymId: string | null) =>
    form.handleSubmit(({ weight: weightKg, photo: { base64: photoBase64, dayCode } }) =>
      sending.mutate({
        submission: { gymId, weightKg, dayCode, photoBase64 },
        knownIds: history.map(({ id }) => id),
      }),
    )();

  return {
    form,
    unit,
    setUnit,
    weightKg: typedWeightSchema(unit).safeParse(weight).data,
    send,
    isSending: sending.isPending,
    failure: sending.error,
    forgetAttempt,
  };
}

export type Draft = ReturnType<typeof useDraft>;
