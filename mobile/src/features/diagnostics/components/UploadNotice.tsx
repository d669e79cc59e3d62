import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { uploadDeadlineText } from '@/lib/labels';
import type { StoredRace } from '@/lib/storedRace';
import { useIsStorageFailing } from '@/services/races/hooks';
import { sendAgain, uploadNow } from '@/services/races/uploadQueue';
import { useUploads } from '@/store/uploads';

/** Says why a race is not on the server, where that is so. */
export function UploadNotice({ race: { id, upload, purpose } }: { race: StoredRace }) {
  const { t } = useTranslation();
  const { isSending, problem } = useUploads();
  const isStorageFailing = useIsStorageFailing();
  if (upload.status === 'refused') {
    return (
      <Notice
        tone="danger"
        title={t('diagnostics.upload.refused')}
        message={upload.reason}
        action={{ label: t('common.retry'), onPress: () => sendAgain(id) }}
      />
    );
  }
  if (upload.status !== 'pending') return null;
  const sentences = [
    t(isStorageFailing ? 'race.live.storageFailing' : 'diagnostics.upload.saved'),
    purpose.raceBy && uploadDeadlineText(purpose.raceBy),
  ];
  return (
    <Notice
      tone={problem ? 'warning' : 'accent'}
      icon="cloud-upload-outline"
      title={t('diagnostics.upload.pending')}
      message={sentences.filter(Boolean).join(' ')}
      action={{
        label: t(isSending ? 'diagnostics.upload.sending' : 'diagnostics.upload.now'),
        onPress: () => void uploadNow(),
      }}
    />
  );
}
