import { useState } from 'react';
import { Keyboard } from 'react-native';
import { ApiError } from '../../../api';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { useServices } from '../../../services';

/** Runs one `request` at a time, and keeps the error of the latest run for the screen to show. */
export function useAccountRequest<Parameters extends unknown[]>(
  request: (...parameters: Parameters) => Promise<void>,
) {
  const { crashReporter } = useServices();
  const [error, setError] = useState<unknown>();
  const action = useExclusiveAction(async (...parameters: Parameters) => {
    setError(undefined);
    try {
      await request(...parameters);
    } catch (thrown) {
      setError(thrown);
      // The error shows below the field, where the keyboard would cover it.
      Keyboard.dismiss();
      if (!(thrown instanceof ApiError)) {
        crashReporter.reportError(thrown);
      }
    }
  });
  return { ...action, error };
}
