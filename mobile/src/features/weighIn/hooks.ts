import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '@/lib/toast';
import { useNavigator } from '@/lib/useNavigator';
import { eraseWeighIn, fetchDayCode } from './api';
import { removePhotoCopies } from './photoCopies';

/** The server repeats a code until it is used or a day old, so this is safe to read again. */
export const useDayCode = () => useQuery({ queryKey: ['dayCode'], queryFn: fetchDayCode });

export function useErasing(id: string) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  return useMutation({
    mutationFn: () => eraseWeighIn(id),
    onSuccess() {
      toast.done(t('weighIn.erase.done'));
      if (navigator.isFocused()) navigator.goBack();
    },
  });
}

/** An app that was killed with the camera open had no chance to remove its photo. */
export const useLeftoverPhotoRemoval = () => useEffect(() => removePhotoCopies(), []);
