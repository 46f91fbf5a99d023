import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { MINUTE_MS } from '../../domain/src';
import { useServices } from '../services';

/** Returns the time, updated at each multiple of `intervalMs` and on return to the foreground. */
export function useNow(intervalMs = MINUTE_MS): number {
  const { clock } = useServices();
  const [nowMs, setNowMs] = useState(() => clock.getNowMs());

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleUpdate() {
      timer = setTimeout(updateNow, intervalMs - (clock.getNowMs() % intervalMs));
    }
    function updateNow() {
      clearTimeout(timer);
      setNowMs(clock.getNowMs());
      scheduleUpdate();
    }
    scheduleUpdate();
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [clock, intervalMs]);

  return nowMs;
}
