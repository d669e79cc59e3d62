import { useRef } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { haptics } from '@/lib/haptics';
import { radius, space, themedSheet } from '@/lib/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ChoiceProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row of chips with one chosen. It wraps, or with `scrolls` runs to the screen's edges. */
export function Choices<Value>(props: ChoiceProps<Value> & { scrolls?: boolean }) {
  const styles = useSheet();
  const scroller = useRef<ScrollView>(null);
  // A choice kept from an earlier visit could otherwise lie out of sight.
  const reveal = ({ nativeEvent }: LayoutChangeEvent) =>
    scroller.current?.scrollTo({ x: nativeEvent.layout.x - space.wide, animated: false });
  const chips = (
    <View
      role="radiogroup"
      aria-label={props.label}
      style={[styles.row, props.scrolls ? styles.inset : styles.wrapping]}
    >
      {props.options.map((option, index) => {
        const isChosen = option.value === props.value;
        return (
          <Touchable
            key={index}
            role="radio"
            aria-checked={isChosen}
            style={!props.scrolls && styles.fitting}
            onLayout={(event) => isChosen && reveal(event)}
            onPress={() => {
              haptics.picked();
              props.onChange(option.value);
            }}
          >
            <View style={[styles.chip, isChosen && styles.chosen]}>
              <Text preset="label" tone={isChosen ? 'onFill' : 'text'} centered>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
  if (!props.scrolls) return chips;
  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bleed}
    >
      {chips}
    </ScrollView>
  );
}

const useSheet = themedSheet((palette) => ({
  row: { flexDirection: 'row', columnGap: space.small },
  wrapping: { flexWrap: 'wrap' },
  fitting: { maxWidth: '100%' },
  inset: { paddingHorizontal: space.gutter },
  bleed: { marginHorizontal: -space.gutter, flexGrow: 0, flexShrink: 0 },
  chip: {
    paddingHorizontal: space.medium,
    paddingVertical: space.small,
    borderRadius: radius.capsule,
    backgroundColor: palette.recessed,
  },
  chosen: { backgroundColor: palette.fill },
}));
