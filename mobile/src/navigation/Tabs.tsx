import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Platform } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ChallengesScreen } from '@/features/challenges/screens/ChallengesScreen';
import { LaddersScreen } from '@/features/ladders/screens/LaddersScreen';
import { ProfileScreen } from '@/features/profile/screens/ProfileScreen';
import { i18n } from '@/lib/i18n';
import type { TabRoutes } from '@/lib/routes';
import { fonts } from '@/lib/theme';
import { useCountToJudge, useWaitingCount } from '@/services/push/inbox';

function tab(name: keyof TabRoutes, selected: IconName, resting: IconName) {
  return {
    title: i18n.t(`common.tabs.${name}`),
    tabBarIcon: ({ focused }: { focused: boolean }) => (
      <Icon name={focused ? selected : resting} size={24} tone={focused ? 'accent' : 'secondary'} />
    ),
  };
}

function badge(name: keyof TabRoutes, total: number) {
  if (total === 0) return {};
  const spoken = i18n.t('push.waiting', { tab: i18n.t(`common.tabs.${name}`), total });
  return { tabBarBadge: total, tabBarAccessibilityLabel: spoken };
}

export const Tabs = createBottomTabNavigator({
  screenOptions: ({ theme }) => ({
    headerShown: false,
    tabBarInactiveTintColor: theme.colors.text,
    tabBarStyle: Platform.select({ web: { height: 58 } }),
    tabBarLabelStyle: { fontFamily: fonts.medium, fontSize: 11, flexShrink: 0 },
  }),
  screens: {
    Ladders: {
      screen: LaddersScreen,
      linking: '',
      options: tab('Ladders', 'podium', 'podium-outline'),
    },
    Challenges: {
      screen: ChallengesScreen,
      linking: 'challenges',
      options: tab('Challenges', 'flash', 'flash-outline'),
    },
    Profile: {
      screen: ProfileScreen,
      linking: 'profile',
      options: tab('Profile', 'person-circle', 'person-circle-outline'),
    },
  },
}).with(function BadgedTabs({ Navigator }) {
  const totals = { Ladders: 0, Challenges: useWaitingCount(), Profile: useCountToJudge() };
  return <Navigator screenOptions={({ route }) => badge(route.name, totals[route.name])} />;
});
