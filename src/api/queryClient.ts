import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { MINUTE_MS } from '../../domain/src';
import { memoizeByServices } from '../services';

export const getQueryClient = memoizeByServices(({ network }) => {
  onlineManager.setEventListener(network.subscribe);
  focusManager.setEventListener(setFocused => {
    const subscription = AppState.addEventListener('change', state =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });

  return new QueryClient({
    defaultOptions: {
      // A retry would double the 10 s that a player waits before a screen reports the failure.
      queries: { staleTime: 5 * MINUTE_MS, retry: false },
      // An offline mutation fails at once instead of running unexpectedly later.
      mutations: { networkMode: 'always' },
    },
  });
});
