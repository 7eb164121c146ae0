import '@/theme/global.css';

import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { LoadedCopyDialog } from '@/components/backup/LoadedCopyDialog';
import { ErrorBoundary } from '@/components/shell/ErrorBoundary';
import { KitProvider } from '@/components/shell/KitProvider';
import { ThemeProvider } from '@/components/shell/ThemeProvider';
import { ToastHost } from '@/components/shell/ToastHost';
import { PlannerContext, usePlannerState } from '@/hooks/usePlanner';
import { i18n } from '@/locales/i18n';
import type { Planner } from '@/store/planner';
import { FONT_ASSETS } from '@/theme/fonts';

import { RootNavigator } from './navigation/RootNavigator';
import { OnboardingScreen } from './screens/OnboardingScreen';
import { RecoveryScreen } from './screens/RecoveryScreen';

function CurrentFlow(): ReactNode {
  const status = usePlannerState((state) => state.status);
  const isOnboardingDone = usePlannerState((state) => state.tables.settings.onboardingDone);
  if (status === 'loading') return null;
  if (status !== 'ready') return <RecoveryScreen problem={status} />;
  return isOnboardingDone ? <RootNavigator /> : <OnboardingScreen />;
}

export function App({ planner }: { planner: Planner }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isDataLoaded = useStore(planner.store, (state) => state.status !== 'loading');
  const isReady = isDataLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <PlannerContext value={planner}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView>
          <ThemeProvider>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <KeyboardProvider>
                <ErrorBoundary onError={(error) => planner.actions.logError('render', error)}>
                  <KitProvider>
                    <CurrentFlow />
                    <LoadedCopyDialog />
                    <ToastHost />
                  </KitProvider>
                </ErrorBoundary>
              </KeyboardProvider>
            </SafeAreaProvider>
          </ThemeProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </PlannerContext>
  );
}
