import { useTranslation } from 'react-i18next';
import { LargeCode } from '@/components/shared/LargeCode';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { toast } from '@/lib/toast';
import type { Schemas } from '@/types/api';
import { useCodeReplacing } from '../hooks';
import { shareInvite } from '../shareInvite';

export function InviteCard({ gym, code }: { gym: Schemas['Gym']; code: string }) {
  const { t } = useTranslation();
  const replacing = useCodeReplacing(gym.id);
  const share = () =>
    shareInvite(t('gyms.code.invitation', { gym: gym.name, code })).catch(() =>
      toast.failed(t('gyms.code.notShared')),
    );
  return (
    <Card>
      <Stack gap="tight">
        <LargeCode label={t('gyms.code.label')} code={code} />
        <Text preset="note" tone="secondary" centered>
          {t('gyms.code.hint')}
        </Text>
      </Stack>
      <Stack row>
        <Stack grow>
          <Button
            kind="soft"
            icon="share-outline"
            label={t('gyms.code.share')}
            onPress={() => void share()}
          />
        </Stack>
        <Button
          kind="plain"
          label={t('gyms.code.replace')}
          isBusy={replacing.isPending}
          onPress={() => replacing.mutate()}
        />
      </Stack>
    </Card>
  );
}
