import SegmentedControl from '@react-native-segmented-control/segmented-control';
import { haptics } from '@/lib/haptics';
import { fonts, MIN_TARGET } from '@/lib/theme';
import type { ChoiceProps } from './Choices';

export function Segments<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <SegmentedControl
      accessibilityLabel={label}
      values={options.map((option) => option.label)}
      selectedIndex={options.findIndex((option) => option.value === value)}
      fontStyle={{ fontFamily: fonts.medium }}
      style={{ height: MIN_TARGET }}
      onChange={({ nativeEvent }) => {
        const option = options[nativeEvent.selectedSegmentIndex];
        haptics.picked();
        if (option) onChange(option.value);
      }}
    />
  );
}
