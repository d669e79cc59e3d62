import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space } from '@/lib/theme';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  /** Lays the children side by side, centred on one line. */
  row?: boolean;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

const ROW: ViewStyle = { flexDirection: 'row', alignItems: 'center' };
const GROW: ViewStyle = { flex: 1 };

export function Stack({ gap = 'small', row, grow, style, ...rest }: Props) {
  return <View style={[{ gap: space[gap] }, row && ROW, grow && GROW, style]} {...rest} />;
}
