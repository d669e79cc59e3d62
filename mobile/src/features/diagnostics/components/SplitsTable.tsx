import { splitsOf, type Split } from '@erg/core/race/analysis';
import type { RaceEvent } from '@erg/core/race/event';
import { formatClock, formatTime } from '@erg/core/race/format';
import type { Piece } from '@erg/core/race/piece';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { i18n } from '@/lib/i18n';
import { space } from '@/lib/theme';

interface Column {
  label: string;
  /** Its share of the width. */
  flex: number;
  textOf: (split: Split) => string | undefined;
}

/** The first column is where a split ends, and the second what it took or covered. */
function columnsOf({ machine, eventKind }: RaceEvent): Column[] {
  const time = i18n.t('diagnostics.figure.time');
  const metres = i18n.t('diagnostics.figure.metres');
  const leading: Column[] =
    eventKind === 'distance'
      ? [
          { label: metres, flex: 6, textOf: (split) => split.endM.toFixed(0) },
          { label: time, flex: 7, textOf: (split) => formatTime(split.durationSec) },
        ]
      : [
          { label: time, flex: 7, textOf: (split) => formatClock(split.endSec) },
          { label: metres, flex: 6, textOf: (split) => split.distanceM.toFixed(0) },
        ];
  return [
    ...leading,
    {
      label: i18n.t('diagnostics.figure.pace'),
      flex: 7,
      textOf: ({ paceSec }) => (paceSec === null ? undefined : formatTime(paceSec)),
    },
    { label: i18n.t('diagnostics.figure.watts'), flex: 6, textOf: ({ watts }) => watts.toFixed(0) },
    {
      label: i18n.t(`diagnostics.splits.rate.${machine}`),
      flex: 5,
      textOf: ({ rate }) => rate?.toFixed(0),
    },
    {
      label: i18n.t('diagnostics.splits.heartRate'),
      flex: 5,
      textOf: ({ heartRate }) => heartRate?.toFixed(0),
    },
  ];
}

export function SplitsTable({ piece, event }: { piece: Piece; event: RaceEvent }) {
  const { t } = useTranslation();
  const splits = useMemo(() => splitsOf(piece, event), [piece, event]);
  if (splits.length === 0) return null;

  const columns = columnsOf(event).filter(({ textOf }) => splits.some(textOf));
  const cellStyle = ({ flex }: Column, index: number) => [index > 0 && styles.right, { flex }];
  return (
    <Section title={t('diagnostics.splits.title')}>
      <View aria-hidden style={styles.row}>
        {columns.map((column, index) => (
          <Text
            key={column.label}
            preset="note"
            tone="secondary"
            maxFontSizeMultiplier={1.1}
            style={cellStyle(column, index)}
          >
            {column.label}
          </Text>
        ))}
      </View>
      {splits.map((split) => (
        <View
          key={split.endSec}
          accessible
          role="group"
          aria-label={columns
            .map(({ label, textOf }) => `${label} ${textOf(split) ?? ''}`)
            .join(', ')}
          style={styles.row}
        >
          {columns.map((column, index) => (
            <Text
              key={column.label}
              preset="figureSmall"
              tone={index === 0 ? 'secondary' : 'text'}
              numberOfLines={1}
              adjustsFontSizeToFit
              style={[styles.figure, cellStyle(column, index)]}
            >
              {column.textOf(split) ?? t('common.missing')}
            </Text>
          ))}
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingVertical: space.small },
  figure: { fontSize: 13 },
  right: { textAlign: 'right' },
});
