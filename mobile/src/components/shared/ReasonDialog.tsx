import { reasonSchema } from '@erg/core/people/text';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { TextField } from '@/components/ui/TextField';
import { reasonOf } from '@/services/api/problem';
import type { Question } from '@/store/question';

const formSchema = z.object({ reason: reasonSchema });

interface Props extends Question {
  hint?: string;
  /** Makes the call. The dialog closes when it succeeds, and keeps the text when it fails. */
  send: (reason: string) => Promise<unknown>;
  onSent?: () => void;
  onClose: () => void;
}

export function ReasonDialog(props: Props) {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { reason: '' } });
  const sending = useMutation({
    mutationFn: (reason: string) => props.send(reason),
    meta: { showsOwnError: true },
    onError: (error) => form.setError('reason', { message: reasonOf(error) }),
    onSuccess() {
      props.onClose();
      props.onSent?.();
    },
  });
  const submit = form.handleSubmit(({ reason }) => sending.mutate(reason));
  return (
    <Dialog title={props.title} message={props.message} onClose={props.onClose}>
      <TextField
        control={form.control}
        name="reason"
        label={t('common.reason')}
        hint={props.hint}
        multiline
      />
      <Button
        kind={props.isDestructive ? 'destructive' : 'primary'}
        label={props.action}
        isBusy={sending.isPending}
        onPress={() => void submit()}
      />
      <Button kind="plain" label={t('common.cancel')} onPress={props.onClose} />
    </Dialog>
  );
}
