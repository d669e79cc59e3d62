import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { shareFile } from '@/lib/shareFile';
import { toast } from '@/lib/toast';
import { exportRecording } from '@/services/races/library';

/** Hands over what passed between the app and the monitor, in the form that `replay` reads. */
export function ShareRecording({ race }: { race: { id: string; accountId: string } }) {
  const { t } = useTranslation();
  const sharing = useMutation({
    mutationFn: async () =>
      shareFile(`race-${race.id}.jsonl`, 'application/x-ndjson', await exportRecording(race)),
    meta: { showsOwnError: true },
    onError: () => toast.failed(t('diagnostics.shareFailed')),
  });
  return (
    <Button
      kind="soft"
      icon="share-outline"
      label={t('diagnostics.share')}
      isBusy={sharing.isPending}
      onPress={sharing.mutate}
    />
  );
}
