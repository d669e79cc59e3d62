import { StyleSheet, View } from 'react-native';
import { space } from '@/lib/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  hint?: string;
  action?: { label: string; onPress: () => void };
}

/** Stands where content would be, and says what to do next. */
export function Placard({ icon, title, hint, action }: Props) {
  return (
    <View style={styles.placard}>
      <Icon name={icon} size={40} />
      <Text preset="heading" centered>
        {title}
      </Text>
      {hint ? (
        <Text preset="note" tone="secondary" centered>
          {hint}
        </Text>
      ) : null}
      {action && <Button kind="soft" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  placard: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.wide,
    paddingHorizontal: space.section,
    gap: space.medium,
  },
});
