import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { radius, space, themedSheet } from '@/lib/theme';
import { useIsStorageFailing } from '@/services/races/hooks';
import { useConnected } from '../hooks';

interface BannerProps {
  title: string;
  message: string;
  countdown?: number;
}

/** A solid colour, so that it is noticed from the seat without reading. */
function Banner({ title, message, countdown }: BannerProps) {
  const styles = useSheet();
  return (
    <View style={styles.banner}>
      <View role="alert" style={styles.words}>
        <Text preset="heading" tone="onFill" maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        <Text tone="onFill" maxFontSizeMultiplier={1.3}>
          {message}
        </Text>
      </View>
      {countdown !== undefined && (
        <Text role="timer" preset="figureHuge" tone="onFill" maxFontSizeMultiplier={1}>
          {countdown}
        </Text>
      )}
    </View>
  );
}

/** The one most urgent thing that the athlete needs to know, if any. */
export function RaceAlerts({ hasStarted }: { hasStarted: boolean }) {
  const { t } = useTranslation();
  const secondsLeft = useConnected(({ link }) =>
    link.status === 'lost' ? link.secondsLeft : null,
  );
  const cannotPass = useConnected((state) => state.cannotPass);
  const isFinishing = useConnected((state) => state.phase === 'finishing');
  const isStorageFailing = useIsStorageFailing();

  if (isFinishing) return <Notice icon="flag-outline" message={t('race.live.finishing')} />;
  if (secondsLeft !== null) {
    const message = t(hasStarted ? 'race.link.keepGoing' : 'race.link.holdOn');
    return <Banner title={t('race.link.reconnecting')} message={message} countdown={secondsLeft} />;
  }
  if (cannotPass) {
    const message = t(`diagnostics.cause.${cannotPass}.what`);
    return <Banner title={t('race.live.cannotPass')} message={message} />;
  }
  return isStorageFailing && <Notice tone="warning" message={t('race.live.storageFailing')} />;
}

const useSheet = themedSheet((palette) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.medium,
    paddingHorizontal: space.gutter,
    paddingVertical: space.small,
    borderRadius: radius.card,
    backgroundColor: palette.dangerFill,
  },
  words: { flex: 1 },
}));
