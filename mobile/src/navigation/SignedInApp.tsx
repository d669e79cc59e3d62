import { createStaticNavigation, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { fonts, usePalette, useScheme } from '@/lib/theme';
import { BackgroundWork } from './BackgroundWork';
import { screens } from './screens';

const Navigation = createStaticNavigation(
  createNativeStackNavigator({
    initialRouteName: 'Tabs',
    layout: ({ children }) => (
      <>
        <BackgroundWork />
        {children}
      </>
    ),
    screenOptions: ({ theme }) => ({
      headerStyle: { backgroundColor: theme.colors.background },
      headerTitleStyle: { fontFamily: fonts.bold, fontSize: 17 },
      headerTitleAlign: 'center',
      headerShadowVisible: false,
      headerBackButtonDisplayMode: 'minimal',
    }),
    screens,
  }),
);

const face = (fontFamily: string) => ({ fontFamily, fontWeight: 'normal' as const });

function useNavigationTheme(): Theme {
  const palette = usePalette();
  return {
    dark: useScheme() === 'dark',
    colors: {
      primary: palette.accent,
      background: palette.page,
      card: palette.card,
      text: palette.text,
      border: palette.hairline,
      notification: palette.dangerFill,
    },
    fonts: {
      regular: face(fonts.regular),
      medium: face(fonts.medium),
      bold: face(fonts.bold),
      heavy: face(fonts.black),
    },
  };
}

export function SignedInApp() {
  const { t } = useTranslation();
  return (
    <Navigation
      theme={useNavigationTheme()}
      linking={{ enabled: true, prefixes: ['ergladder://'], config: { initialRouteName: 'Tabs' } }}
      documentTitle={{ formatter: () => t('common.appName') }}
    />
  );
}
