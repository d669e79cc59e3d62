import { View } from 'react-native';
import { themedSheet } from '@/lib/theme';
import { Text } from './Text';

interface Props {
  name: string;
  size?: number;
  isMe?: boolean;
}

export function Avatar({ name, size = 36, isMe = false }: Props) {
  const styles = useSheet();
  const [initial = ''] = /[\p{L}\p{N}]/u.exec(name) ?? name;
  return (
    <View aria-hidden style={[styles.disc, isMe && styles.mine, { width: size, height: size }]}>
      <Text
        preset="strong"
        tone={isMe ? 'onFill' : 'secondary'}
        allowFontScaling={false}
        style={{ fontSize: size * 0.4 }}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const useSheet = themedSheet((palette) => ({
  disc: {
    borderRadius: '50%',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.recessed,
  },
  mine: { backgroundColor: palette.fill },
}));
