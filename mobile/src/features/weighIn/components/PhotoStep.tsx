import { useMutation } from '@tanstack/react-query';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { LargeCode } from '@/components/shared/LargeCode';
import { NotLoaded } from '@/components/shared/Loaded';
import { ZoomablePhoto } from '@/components/shared/ZoomablePhoto';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Hairline } from '@/components/ui/Hairline';
import { Notice } from '@/components/ui/Notice';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { momentText } from '@/lib/dates';
import { jpegUriOf } from '@/lib/weighInText';
import { isRefusal } from '@/services/api/problem';
import { photographScale } from '../camera';
import { useDayCode } from '../hooks';
import type { Draft } from '../useDraft';
import { PhotoGuide } from './PhotoGuide';

/** The code of the day, and the photo that must show it. */
export function PhotoStep({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const dayCode = useDayCode();
  const { field } = useController({ control: draft.form.control, name: 'photo' });
  const camera = useMutation({
    async mutationFn(code: string) {
      const shot = await photographScale();
      if (shot.outcome === 'taken') {
        field.onChange({ base64: shot.base64, dayCode: code });
        if (isRefusal(draft.failure)) draft.forgetAttempt();
      }
      return shot.outcome;
    },
  });
  if (!dayCode.data) return <NotLoaded query={dayCode} />;

  const { code, expiresAt } = dayCode.data;
  const photo = field.value;
  return (
    <Card>
      <Stack gap="tight">
        <LargeCode label={t('weighIn.code.label')} code={code} />
        <Text preset="note" tone="secondary" centered>
          {t('weighIn.code.hint', { time: momentText(expiresAt) })}
        </Text>
      </Stack>
      <Hairline />
      {photo && photo.dayCode !== code && !draft.isSending && (
        <Notice
          tone="warning"
          title={t('weighIn.code.changedTitle')}
          message={t('weighIn.code.changed', { old: photo.dayCode, code })}
        />
      )}
      {photo ? (
        <ZoomablePhoto key={photo.base64} uri={jpegUriOf(photo.base64)} />
      ) : (
        <PhotoGuide code={code} />
      )}
      {camera.data === 'denied' && (
        <Notice
          tone="warning"
          icon="camera-outline"
          title={t('weighIn.photo.deniedTitle')}
          message={t('weighIn.photo.denied')}
          action={{ label: t('common.openSettings'), onPress: () => void Linking.openSettings() }}
        />
      )}
      {camera.data === 'failed' && <Notice tone="danger" message={t('weighIn.photo.failed')} />}
      <Button
        kind="soft"
        icon="camera-outline"
        label={t(photo ? 'weighIn.photo.retake' : 'weighIn.photo.take')}
        isBusy={camera.isPending}
        disabled={draft.isSending}
        onPress={() => camera.mutate(code)}
      />
    </Card>
  );
}
