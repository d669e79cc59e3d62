import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

const STEPS = ['wake', 'wireless', 'pick'] as const;

export function WakeSteps() {
  const { t } = useTranslation();
  return (
    <Section title={t('connect.onMonitor')} layout="free">
      {STEPS.map((step, index) => (
        <Stack key={step} row gap="medium" style={{ alignItems: 'baseline' }}>
          <Text preset="figureSmall" tone="accent">
            {index + 1}
          </Text>
          <Text style={{ flex: 1 }}>{t(`connect.steps.${step}`)}</Text>
        </Stack>
      ))}
    </Section>
  );
}

export function NothingFound() {
  const { t } = useTranslation();
  return <Notice title={t('connect.nothingFound')} message={t('connect.nothingFoundHint')} />;
}
