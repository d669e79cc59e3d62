import { View } from 'react-native';
import { haptics } from '@/lib/haptics';
import { radius, themedSheet } from '@/lib/theme';
import type { ChoiceProps } from './Choices';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Switches between views. iOS has its own control; the library's imitation misleads TalkBack. */
export function Segments<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const styles = useSheet();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option.label}
          role="tab"
          aria-selected={option.value === value}
          style={styles.segment}
          onPress={() => {
            haptics.picked();
            onChange(option.value);
          }}
        >
          <View style={[styles.thumb, option.value === value && styles.chosen]}>
            <Text preset="label" centered>
              {option.label}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useSheet = themedSheet((palette) => ({
  track: { flexDirection: 'row', borderRadius: radius.small, backgroundColor: palette.recessed },
  segment: { flex: 1, padding: 3 },
  thumb: { flexGrow: 1, justifyContent: 'center', borderRadius: radius.small - 3 },
  chosen: { backgroundColor: palette.raised },
}));
