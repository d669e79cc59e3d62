import type { ChartPoint } from '@erg/core/race/analysis';
import { formatClock } from '@erg/core/race/format';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { Text } from '@/components/ui/Text';
import { fonts, space, usePalette } from '@/lib/theme';
import { CHART_SECTIONS, chartScaleOf } from '../chartScale';

export const AXIS_WIDTH = 38;

interface Props {
  points: readonly ChartPoint[];
  metric: 'paceSec' | 'watts' | 'rate' | 'heartRate';
  label: string;
  color: string;
  width: number;
  height: number;
}

/** One figure over the whole piece, with a band wherever the stream has a gap. */
export function Trace({ points, metric, label, color, width, height }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  const isPace = metric === 'paceSec';
  const scale = chartScaleOf(
    points.map((point) => point[metric]),
    isPace,
  );
  if (!scale) return null;

  const textOf = (value: number) => (isPace ? formatClock(value) : value.toFixed(0));
  const plotWidth = width - AXIS_WIDTH;
  const spacing = plotWidth / points.length;
  const range = { from: textOf(scale.weakest), to: textOf(scale.strongest) };
  return (
    <View accessible role="img" aria-label={t('diagnostics.chart.spoken', { label, ...range })}>
      <Text preset="label" style={{ marginTop: space.medium, marginBottom: space.tight }}>
        {label}
      </Text>
      <View style={{ pointerEvents: 'none' }}>
        <LineChart
          data={points.map((point) => ({
            value: scale.heightOf(point[metric]),
            showVerticalLine: point.inGap,
            verticalLineColor: palette.gapBand,
            verticalLineThickness: spacing,
            verticalLineHeight: height,
          }))}
          width={plotWidth}
          height={height}
          spacing={spacing}
          initialSpacing={spacing / 2}
          endSpacing={0}
          disableScroll
          hideDataPoints
          // The library gives every fill the same id, so only one chart can have one.
          areaChart={isPace || metric === 'watts'}
          color={color}
          thickness={2}
          startFillColor={color}
          endFillColor={color}
          startOpacity={0.22}
          endOpacity={0.02}
          maxValue={scale.top}
          noOfSections={CHART_SECTIONS}
          yAxisLabelTexts={scale.labels.map(textOf)}
          yAxisLabelWidth={AXIS_WIDTH}
          yAxisTextStyle={{ color: palette.secondary, fontFamily: fonts.mono, fontSize: 11 }}
          allowFontScaling={false}
          yAxisThickness={0}
          xAxisColor={palette.faint}
          xAxisLabelsHeight={0}
          rulesType="solid"
          rulesColor={palette.hairline}
        />
      </View>
    </View>
  );
}
