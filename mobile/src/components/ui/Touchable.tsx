import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';
import { MIN_TARGET } from '@/lib/theme';

type Props = Omit<PressableProps, 'style'> & Pick<ViewProps, 'style'>;

// Long enough that the start of a scroll does not look like a press.
const PRESS_DELAY_MS = 70;

export function Touchable({ role = 'button', style, ...rest }: Props) {
  return (
    <Pressable
      role={role}
      unstable_pressDelay={PRESS_DELAY_MS}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET, minWidth: MIN_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.85, transform: [{ scale: 0.97 }] },
});
