import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space, type Tone } from '@/lib/theme';
import { Text } from './Text';

interface Props {
  figures: readonly { label: string; value: string | null; tone?: Tone }[];
  preset?: 'figure' | 'figureLarge' | 'figureHuge';
}

/** Equal columns of a figure over its label, with a dash for a missing one. */
export function FigureStrip({ figures, preset = 'figure' }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.strip}>
      {figures.map(({ label, value, tone }) => (
        <View key={label} accessible style={styles.cell}>
          <Text preset={preset} tone={tone} numberOfLines={1} adjustsFontSizeToFit>
            {value ?? t('common.missing')}
          </Text>
          <Text preset="overline" tone="secondary" centered>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: space.tight },
  cell: { flex: 1, alignItems: 'center', gap: 2 },
});
