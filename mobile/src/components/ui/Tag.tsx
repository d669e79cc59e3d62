import { StyleSheet, View } from 'react-native';
import { radius, space, usePalette, type Tone } from '@/lib/theme';
import { Text } from './Text';

export function Tag({ label, tone = 'accent' }: { label: string; tone?: Tone }) {
  return (
    <View style={[styles.tag, { borderColor: usePalette()[tone] }]}>
      <Text preset="overline" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    borderWidth: 1,
    borderRadius: radius.tag,
    paddingHorizontal: space.small - 1,
    paddingVertical: space.tight - 1,
  },
  label: { fontSize: 10 },
});
