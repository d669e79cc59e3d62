import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from '@/components/shared/CrashBoundary';
import { QuestionHost } from '@/components/ui/QuestionHost';
import { ToastHost } from '@/components/ui/ToastHost';
import { fontFiles } from '@/lib/fontFiles';
import '@/lib/i18n';
import { usePalette } from '@/lib/theme';
import { Gate } from '@/navigation/Gate';
import { queryClient } from '@/services/queries/queryClient';
import { useSession } from '@/store/session';

export function App() {
  const palette = usePalette();
  const [areFontsLoaded, fontError] = useFonts(fontFiles);
  const isSessionKnown = useSession((session) => session.status !== 'starting');
  const isReady = isSessionKnown && (areFontsLoaded || fontError !== null);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: palette.page }}>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <StatusBar style="auto" />
          <CrashBoundary>{isReady && <Gate />}</CrashBoundary>
          <QuestionHost />
          <ToastHost />
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
