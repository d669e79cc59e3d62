import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ProfileScreen } from '@/features/profile/screens/ProfileScreen';
import { i18n } from '@/lib/i18n';
import type { TabRoutes } from '@/lib/routes';
import { fonts } from '@/lib/theme';

function tab(name: keyof TabRoutes, selected: IconName, resting: IconName) {
  return {
    title: i18n.t(`common.tabs.${name}`),
    tabBarIcon: ({ focused }: { focused: boolean }) => (
      <Icon name={focused ? selected : resting} size={24} tone={focused ? 'accent' : 'secondary'} />
    ),
  };
}

export const Tabs = createBottomTabNavigator({
  screenOptions: ({ theme }) => ({
    headerShown: false,
    tabBarInactiveTintColor: theme.colors.text,
    tabBarLabelStyle: { fontFamily: fonts.medium, fontSize: 11, flexShrink: 0 },
  }),
  screens: {
    Profile: {
      screen: ProfileScreen,
      linking: 'profile',
      options: tab('Profile', 'person-circle', 'person-circle-outline'),
    },
  },
});
