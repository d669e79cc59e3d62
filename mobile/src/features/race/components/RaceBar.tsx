import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { dotted, eventTitle, percentText } from '@/lib/labels';
import { purposeText } from '@/lib/racePurpose';
import { radius, space, themedSheet } from '@/lib/theme';
import { useNavigator } from '@/lib/useNavigator';
import { useConnected, type RaceOutline } from '../hooks';

const LINK_TONES = { good: 'text', weak: 'warning', lost: 'danger' } as const;

function LinkPill() {
  const { t } = useTranslation();
  const styles = useSheet();
  const status = useConnected(({ link }) => link.status);
  const dropped = useConnected(({ link }) => (link.status === 'weak' ? link.droppedPct : 0));
  if (!status) return null;
  return (
    <View style={styles.pill}>
      <View style={[styles.dot, styles[status]]} />
      <Text preset="label" tone={LINK_TONES[status]} maxFontSizeMultiplier={1.2}>
        {t(`race.link.${status}`, { dropped: percentText(dropped ?? 0) })}
      </Text>
    </View>
  );
}

/** Stands in for the header, which would take a fifth of a phone on its side. */
export function RaceBar({ race }: { race: RaceOutline }) {
  const { t } = useTranslation();
  const styles = useSheet();
  const navigator = useNavigator();
  return (
    <Stack row gap="tight">
      <Touchable
        aria-label={t('race.close')}
        onPress={() => navigator.goBack()}
        style={styles.close}
      >
        <Icon name="close" size={26} tone="text" />
      </Touchable>
      <View style={styles.words}>
        <Text role="heading" preset="strong" maxFontSizeMultiplier={1.4}>
          {eventTitle(race.purpose.event)}
        </Text>
        <Text preset="note" tone="secondary" maxFontSizeMultiplier={1.2} numberOfLines={2}>
          {dotted(purposeText(race.purpose), race.isSimulated && t('race.simulated'))}
        </Text>
      </View>
      <LinkPill />
    </Stack>
  );
}

const useSheet = themedSheet((palette) => ({
  close: { alignItems: 'center', marginLeft: -space.medium },
  words: { flex: 1 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radius.capsule,
    backgroundColor: palette.card,
  },
  dot: { width: 8, height: 8, borderRadius: radius.capsule },
  good: { backgroundColor: palette.live },
  weak: { backgroundColor: palette.warning },
  lost: { backgroundColor: palette.danger },
}));
