import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/lib/theme';

export function Hairline() {
  return (
    <View style={{ height: StyleSheet.hairlineWidth, backgroundColor: usePalette().hairline }} />
  );
}
