import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { column, palettes, radius, space, themedSheet } from '@/lib/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = ToastConfigParams<unknown> & { stripe: string };

function ToastBody({ text1, isVisible, onPress, stripe }: Props) {
  const styles = useSheet();
  if (!isVisible) return null;
  return (
    <Touchable role="alert" onPress={onPress} style={[styles.toast, { borderLeftColor: stripe }]}>
      <Text tone="onFill">{text1}</Text>
    </Touchable>
  );
}

// A toast is dark in both schemes.
const config: ToastConfig = {
  success: (toast) => <ToastBody {...toast} stripe={palettes.dark.live} />,
  error: (toast) => <ToastBody {...toast} stripe={palettes.dark.danger} />,
  info: (toast) => <ToastBody {...toast} stripe={palettes.dark.accent} />,
};

export function ToastHost() {
  return <Toast config={config} topOffset={useSafeAreaInsets().top + space.small} />;
}

const useSheet = themedSheet((palette) => ({
  toast: {
    ...column,
    width: '92%',
    padding: 14,
    borderLeftWidth: 4,
    borderRadius: radius.card,
    backgroundColor: palette.toast,
  },
}));
