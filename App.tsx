import Ionicons from '@expo/vector-icons/Ionicons';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { DialogHost } from '@components/DialogHost';
import { ToastHost } from '@components/ToastHost';
import { useTheme } from '@hooks/useTheme';
import { useWindowBackground } from '@hooks/useWindowBackground';
import { AppNavigation } from '@navigation/AppNavigation';
import { RecoveryScreen } from '@screens/settings/RecoveryScreen';
import type { Services } from '@services/types';
import { startApp } from '@store/appStartup';
import { recordCrash } from '@store/crashReportStore';

// The splash screen stays until the stored theme and language are known.
void SplashScreen.preventAutoHideAsync();

export default function App({ services }: { services: Services }): ReactElement | null {
  const { isDark } = useTheme();
  const [isReady, setIsReady] = useState(false);
  useWindowBackground();

  useEffect(() => {
    void Promise.allSettled([startApp(services), Ionicons.loadFont()]).then(() => setIsReady(true));
  }, [services]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        <ErrorBoundary
          FallbackComponent={RecoveryScreen}
          onError={(error) => void recordCrash('render', error)}
        >
          <AppNavigation />
          <ToastHost />
          <DialogHost />
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
