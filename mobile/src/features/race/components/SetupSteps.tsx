import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { eventTitle } from '@/lib/labels';
import { usePalette } from '@/lib/theme';
import { useRaceState, type RaceOutline } from '../hooks';
import { RaceBar } from './RaceBar';

const STEPS = ['connecting', 'programming', 'ready'] as const;

export function SetupSteps({ race }: { race: RaceOutline }) {
  const { t } = useTranslation();
  const { accent } = usePalette();
  const attempt = useRaceState((state) => ('attempt' in state ? state.attempt : null)) ?? 1;
  const current = STEPS.findIndex((step) => step === race.phase);
  const markOf = (index: number) => {
    if (index < current) return <Icon name="checkmark-circle" size={24} tone="accent" />;
    if (index > current) return <Icon name="ellipse-outline" size={24} tone="faint" />;
    return <ActivityIndicator aria-label={t('common.loading')} color={accent} />;
  };
  return (
    <Screen>
      <RaceBar race={race} />
      <Text role="heading" preset="hero">
        {t('race.setup.title')}
      </Text>
      <Section layout="group" footer={t('race.setup.hint')}>
        {STEPS.map((step, index) => (
          <ListRow
            key={step}
            title={t(`race.setup.${step}`, { event: eventTitle(race.purpose.event) })}
            subline={index === current && attempt > 1 ? t('race.setup.attempt', { attempt }) : ''}
            tone={index > current ? 'secondary' : 'text'}
            leading={<View style={styles.mark}>{markOf(index)}</View>}
          />
        ))}
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({ mark: { width: 26, height: 26, justifyContent: 'center' } });
