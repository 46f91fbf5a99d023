import type { InitialState, NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState, Linking } from 'react-native';
import { HOUR_MS } from '../../domain/src';
import { memoizeByServices, type Services, useServices } from '../services';
import { createPersistedStore } from '../storage/createPersistedStore';
import type { TabParamList } from './types';

/** After a longer absence the player expects the first screen. */
const MAX_ABSENCE_MS = HOUR_MS;

interface SuspendedScreens {
  navigationState: InitialState | null;
  suspendedAtMs: number;
}

const NO_SCREENS: SuspendedScreens = { navigationState: null, suspendedAtMs: 0 };

const getSuspendedScreensStore = memoizeByServices(services =>
  createPersistedStore(services, 'suspendedScreens', NO_SCREENS),
);

/** Keeps the names and parameters of the open tab's screens, without the keys of this process. */
function selectOpenTab({ routes, index = 0 }: InitialState): InitialState {
  const { name, state } = routes[index]!;
  const screens = state?.routes.map(route => ({ name: route.name, params: route.params }));
  return { routes: [{ name, state: screens && { routes: screens } }] };
}

/**
 * Returns the screens that were open if the system ended the app in the background, unless a link
 * launched it. They are returned once, so a screen that crashes does not open again.
 */
export async function takeSuspendedScreens(services: Services): Promise<InitialState | undefined> {
  const store = getSuspendedScreensStore(services);
  await store.loaded;
  const { navigationState, suspendedAtMs } = store.getState();
  if (!navigationState) {
    return undefined;
  }
  store.setState(NO_SCREENS);
  const isRecent = services.clock.getNowMs() - suspendedAtMs <= MAX_ABSENCE_MS;
  return isRecent && !(await Linking.getInitialURL()) ? navigationState : undefined;
}

/** Stores the open screens while the app is in the background. */
export function useScreenSuspension(navigation: NavigationContainerRef<TabParamList>): void {
  const services = useServices();
  useEffect(() => {
    const store = getSuspendedScreensStore(services);
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        store.setState(NO_SCREENS);
      } else if (appState === 'background' && navigation.isReady()) {
        store.setState({
          navigationState: selectOpenTab(navigation.getRootState()!),
          suspendedAtMs: services.clock.getNowMs(),
        });
      }
    });
    return () => subscription.remove();
  }, [navigation, services]);
}
