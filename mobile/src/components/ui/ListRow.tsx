import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type Tone } from '@/lib/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  subline?: string;
  tone?: Tone;
  leading?: ReactNode;
  /** A string is shown as a figure. Put a control here only on a row without `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ title, subline, tone, leading, trailing, onPress }: Props) {
  const content = (
    <>
      {leading}
      <View style={styles.words}>
        <Text preset="row" tone={tone}>
          {title}
        </Text>
        {subline ? (
          <Text preset="note" tone="secondary">
            {subline}
          </Text>
        ) : null}
      </View>
      {typeof trailing === 'string' ? (
        <Text preset="figureSmall" style={styles.figure}>
          {trailing}
        </Text>
      ) : (
        trailing
      )}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
      <Icon name="chevron-forward" size={16} tone="faint" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.medium, paddingVertical: 13 },
  words: { flex: 1, gap: 1 },
  figure: { maxWidth: '62%', textAlign: 'right' },
});
