import type { InitialState } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { getQueryClient } from './api/queryClient';
import { BackgroundTasks } from './BackgroundTasks';
import { loadStoredCatalog } from './catalog';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ToastHost } from './components/ui';
import { loadCachedEvents } from './features/events';
import { LanguageProvider } from './i18n/LanguageProvider';
import { AppNavigator } from './navigation/AppNavigator';
import { takeSuspendedScreens } from './navigation/screenRestoration';
import { type Services, ServicesContext } from './services';
import { loadSession } from './store/session';
import { getSettingsStore } from './store/settings';
import { ThemeProvider } from './theme/ThemeProvider';

interface StartupState {
  navigationState: InitialState | undefined;
}

/** Reads what the first frame depends on. A failure is reported and leaves the defaults. */
async function loadStartupState(services: Services): Promise<StartupState> {
  const tasks = [
    takeSuspendedScreens(services),
    getSettingsStore(services).loaded,
    loadSession(services),
    loadStoredCatalog(services),
    loadCachedEvents(services),
  ];
  const [navigationState] = await Promise.all(
    tasks.map(task => task.catch(services.crashReporter.reportError)),
  );
  return { navigationState: navigationState ?? undefined };
}

export function App({ services }: { services: Services }) {
  const [startupState, setStartupState] = useState<StartupState>();
  useEffect(() => {
    void loadStartupState(services).then(setStartupState);
  }, [services]);

  if (!startupState) {
    return null;
  }
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={getQueryClient(services)}>
        <GestureHandlerRootView style={styles.root}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <LanguageProvider>
              <ThemeProvider>
                <ErrorBoundary>
                  <AppNavigator initialState={startupState.navigationState}>
                    <BackgroundTasks />
                  </AppNavigator>
                </ErrorBoundary>
                <ToastHost />
              </ThemeProvider>
            </LanguageProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
