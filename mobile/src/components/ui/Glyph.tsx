import { StyleSheet, View } from 'react-native';
import { hues, radius } from '@/lib/theme';
import { Icon, type IconName } from './Icon';

/** A white icon on a coloured tile, to lead a row. */
export function Glyph({ name, color = hues.row }: { name: IconName; color?: string }) {
  return (
    <View style={[styles.tile, { backgroundColor: color }]}>
      <Icon name={name} size={17} tone="onFill" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 28,
    height: 28,
    borderRadius: radius.tag,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
