import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space, themedSheet } from '@/lib/theme';
import { useNavigator } from '@/lib/useNavigator';

const SHORTCUTS = [
  { route: 'Standings', label: 'ladders.myStandings', icon: 'podium-outline' },
  { route: 'JoinByCode', label: 'ladders.joinByCode', icon: 'key-outline' },
  { route: 'Practice', label: 'ladders.practice', icon: 'stopwatch-outline' },
] as const;

export function Shortcuts() {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const styles = useSheet();
  return (
    <Stack row style={styles.row}>
      {SHORTCUTS.map(({ route, label, icon }) => (
        <Touchable key={route} style={styles.tile} onPress={() => navigator.navigate(route)}>
          <Icon name={icon} tone="accent" />
          <Text preset="label" tone="accent" centered>
            {t(label)}
          </Text>
        </Touchable>
      ))}
    </Stack>
  );
}

const useSheet = themedSheet((palette) => ({
  row: { alignItems: 'stretch', flexWrap: 'wrap' },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.tight,
    paddingVertical: space.medium,
    paddingHorizontal: space.small,
    borderRadius: radius.small,
    backgroundColor: palette.accentWash,
  },
}));
