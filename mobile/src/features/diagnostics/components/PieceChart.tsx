import { chartOf } from '@erg/core/race/analysis';
import type { Machine } from '@erg/core/race/event';
import { formatClock } from '@erg/core/race/format';
import { lastSampleOf, type Piece } from '@erg/core/race/piece';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Section } from '@/components/ui/Section';
import { Segments } from '@/components/ui/Segments';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { paceLabel } from '@/lib/labels';
import { themedSheet, usePalette } from '@/lib/theme';
import { AXIS_WIDTH, Trace } from './Trace';

const TIME_MARKS = [0, 0.5, 1];

export function PieceChart({ piece, machine }: { piece: Piece; machine: Machine }) {
  const { t } = useTranslation();
  const styles = useSheet();
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const [metric, setMetric] = useState<'paceSec' | 'watts'>('paceSec');
  const points = useMemo(() => chartOf(piece, machine), [piece, machine]);
  if (points.length < 2) return null;

  const watts = t('diagnostics.figure.watts');
  const minor = { points, width, height: 60 };
  return (
    <Section title={t('diagnostics.chart.title')} layout="free">
      <Segments
        label={t('diagnostics.chart.metric')}
        options={[
          { value: 'paceSec', label: t('diagnostics.figure.pace') },
          { value: 'watts', label: watts },
        ]}
        value={metric}
        onChange={setMetric}
      />
      <View
        testID="chart"
        style={styles.plots}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <>
            <Trace
              {...{ points, width, metric }}
              height={132}
              label={metric === 'watts' ? watts : paceLabel(machine)}
              color={palette.accent}
            />
            <Trace
              {...minor}
              metric="rate"
              label={t(`diagnostics.figure.rate.${machine}`)}
              color={palette.secondary}
            />
            <Trace
              {...minor}
              metric="heartRate"
              label={t('diagnostics.figure.heartRate')}
              color={palette.danger}
            />
          </>
        )}
        <View aria-hidden style={styles.timeAxis}>
          {TIME_MARKS.map((share) => (
            <Text key={share} preset="figureSmall" tone="secondary" style={styles.mark}>
              {formatClock((share * lastSampleOf(piece).elapsedCs) / 100)}
            </Text>
          ))}
        </View>
      </View>
      {points.some((point) => point.inGap) && (
        <Stack row>
          <View style={styles.swatch} />
          <Text preset="note" tone="secondary">
            {t('diagnostics.chart.gap')}
          </Text>
        </Stack>
      )}
    </Section>
  );
}

const useSheet = themedSheet((palette) => ({
  plots: { overflow: 'hidden' },
  timeAxis: { flexDirection: 'row', justifyContent: 'space-between', marginLeft: AXIS_WIDTH },
  mark: { fontSize: 11 },
  swatch: { width: 12, height: 12, backgroundColor: palette.gapBand },
}));
