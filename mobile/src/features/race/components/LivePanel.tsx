import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Hairline } from '@/components/ui/Hairline';
import { Touchable } from '@/components/ui/Touchable';
import { haptics } from '@/lib/haptics';
import { radius, space, themedSheet } from '@/lib/theme';
import { useConnected, type RaceOutline } from '../hooks';
import { readingsOf, wattsPerKgReading } from '../readings';
import { Gauge } from './Gauge';
import { ProgressBar } from './ProgressBar';
import { RaceAlerts } from './RaceAlerts';
import { RaceBar } from './RaceBar';

/** Stays true once a belt has been heard, so that a missed beat does not move the figures. */
function useHasBelt() {
  const isBeating = useConnected(({ live }) => live.heartRate !== null);
  const [hasBelt, setHasBelt] = useState(false);
  if (isBeating && !hasBelt) setHasBelt(true);
  return hasBelt;
}

/** Fills the screen, upright or on its side, and never scrolls. */
export function LivePanel({ race, weightKg }: { race: RaceOutline; weightKg: number | null }) {
  const { t } = useTranslation();
  const styles = useSheet();
  const { width, height } = useWindowDimensions();
  const hasBelt = useHasBelt();
  const [showsWatts, setShowsWatts] = useState(false);
  const readings = readingsOf(race.purpose.event);

  return (
    <SafeAreaView style={styles.page}>
      <View style={styles.content}>
        <RaceBar race={race} />
        <RaceAlerts hasStarted />
        <View style={[styles.halves, width > height && styles.sideBySide]}>
          <View style={styles.leading}>
            <View style={styles.remaining}>
              <Gauge {...readings.remaining} />
            </View>
            <ProgressBar />
            <Touchable
              accessibilityHint={t(showsWatts ? 'race.live.showPace' : 'race.live.showWatts')}
              style={styles.effort}
              onPress={() => {
                haptics.picked();
                setShowsWatts(!showsWatts);
              }}
            >
              <Gauge
                {...(showsWatts ? readings.watts : readings.pace)}
                tone="accent"
                icon="swap-horizontal"
              />
            </Touchable>
          </View>
          <View style={styles.rest}>
            <View style={[styles.row, styles.tall]}>
              <Gauge {...readings.rate} />
              {hasBelt && <Gauge {...readings.heartRate} />}
              {weightKg !== null && <Gauge {...wattsPerKgReading(weightKg)} tone="accent" />}
            </View>
            <Hairline />
            <View style={styles.row}>
              <Gauge {...readings.time} />
              <Gauge {...readings.distance} />
            </View>
            <Hairline />
            <View style={styles.row}>
              <Gauge {...(showsWatts ? readings.averageWatts : readings.averagePace)} />
              <Gauge {...readings.projected} />
            </View>
          </View>
        </View>
      </View>
    </SafeAreaView>
  );
}

const useSheet = themedSheet((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  content: {
    flex: 1,
    paddingHorizontal: space.gutter,
    paddingVertical: space.small,
    gap: space.tight,
  },
  halves: { flex: 1, columnGap: space.section, rowGap: space.small },
  sideBySide: { flexDirection: 'row' },
  leading: { flex: 1.15 },
  remaining: { flex: 1 },
  effort: {
    flex: 1.1,
    marginTop: space.medium,
    borderRadius: radius.card,
    backgroundColor: palette.card,
  },
  rest: { flex: 1 },
  row: { flex: 1, flexDirection: 'row' },
  tall: { flex: 1.3 },
}));
