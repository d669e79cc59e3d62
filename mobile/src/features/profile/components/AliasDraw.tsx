import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { dayText } from '@/lib/dates';
import { space } from '@/lib/theme';
import { useAliasDraw } from '../hooks';

export function AliasDraw({ notBefore }: { notBefore: string | null }) {
  const { t } = useTranslation();
  const draw = useAliasDraw();
  if (notBefore) {
    return (
      <Text preset="note" tone="secondary" centered style={{ paddingVertical: space.medium }}>
        {t('profile.aliases.notBefore', { day: dayText(notBefore) })}
      </Text>
    );
  }
  return (
    <Button
      kind="plain"
      icon="shuffle"
      label={t('profile.aliases.action')}
      isBusy={draw.isPending}
      onPress={draw.mutate}
    />
  );
}
