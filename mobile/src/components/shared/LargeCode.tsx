import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';

/** A code to copy by hand. A screen reader spells it out. */
export function LargeCode({ label, code }: { label: string; code: string }) {
  return (
    <View accessible role="img" aria-label={`${label}: ${Array.from(code).join(' ')}`}>
      <Text preset="overline" tone="secondary" centered>
        {label}
      </Text>
      <Text
        preset="figureHuge"
        centered
        selectable
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.code}
      >
        {code}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 8, paddingLeft: 8 } });
