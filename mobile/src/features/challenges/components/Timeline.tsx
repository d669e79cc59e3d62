import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { momentText } from '@/lib/dates';
import { space, themedSheet } from '@/lib/theme';
import type { Schemas } from '@/types/api';
import { turnOf } from '../phase';

export function Timeline({ challenge }: { challenge: Schemas['Challenge'] }) {
  const { t } = useTranslation();
  const styles = useSheet();
  const turn = turnOf(challenge);
  const deadline = t(challenge.raceBy ? 'challenges.due.accepted' : 'challenges.due.pending');
  const stops = [
    ...challenge.timeline.map(({ step, at }) => ({
      title: t(`challenges.step.${step}`),
      at,
      isAhead: false,
    })),
    ...(turn ? [{ title: deadline, at: turn.due, isAhead: true }] : []),
  ];
  return (
    <Section title={t('challenges.timeline')} layout="free">
      <View role="list" aria-label={t('challenges.timeline')}>
        {stops.map(({ title, at, isAhead }, index) => (
          <View key={index} role="listitem" accessible style={styles.stop}>
            <View style={styles.rail}>
              <View style={[styles.dot, isAhead && styles.ahead]} />
              {index < stops.length - 1 && <View style={styles.line} />}
            </View>
            <View style={styles.words}>
              <Text preset="row" tone={isAhead ? 'secondary' : 'text'}>
                {title}
              </Text>
              <Text preset="note" tone="secondary">
                {momentText(at)}
              </Text>
            </View>
          </View>
        ))}
      </View>
    </Section>
  );
}

const useSheet = themedSheet((palette) => ({
  stop: { flexDirection: 'row', gap: space.medium },
  rail: { alignItems: 'center' },
  dot: {
    width: 12,
    height: 12,
    marginVertical: space.tight,
    borderRadius: 6,
    borderWidth: 2,
    borderColor: palette.accent,
    backgroundColor: palette.accent,
  },
  ahead: { borderColor: palette.faint, backgroundColor: palette.page },
  line: { flex: 1, width: 2, backgroundColor: palette.hairline },
  words: { flex: 1, paddingBottom: space.medium },
}));
