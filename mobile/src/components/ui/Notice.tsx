import { StyleSheet, View } from 'react-native';
import { radius, space, usePalette } from '@/lib/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const ICONS = {
  accent: 'information-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
} as const;

interface Props {
  tone?: keyof typeof ICONS;
  icon?: IconName;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function Notice({ tone = 'accent', icon, title, message, action }: Props) {
  const backgroundColor = usePalette()[`${tone}Wash`];
  return (
    <View role={tone === 'danger' ? 'alert' : 'status'} style={[styles.box, { backgroundColor }]}>
      <Icon name={icon ?? ICONS[tone]} size={19} tone={tone} />
      <View style={styles.words}>
        {title ? (
          <Text preset="strong" tone={tone}>
            {title}
          </Text>
        ) : null}
        <Text preset="note">{message}</Text>
        {action && (
          <View style={styles.action}>
            <Button kind="plain" {...action} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', gap: 10, padding: space.medium, borderRadius: radius.small },
  words: { flex: 1, justifyContent: 'center', gap: 2 },
  action: { alignItems: 'flex-start', marginLeft: -space.small, marginBottom: -space.small },
});
