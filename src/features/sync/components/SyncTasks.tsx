import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../../services';
import { scheduleSync } from '../engine/scheduleSync';
import { getSyncEngine } from '../engine/SyncEngine';
import { OwnerQuestionSheet } from './OwnerQuestionSheet';

/** Keeps the collection in sync while the app is open, and asks when it needs a decision. */
export function SyncTasks() {
  const services = useServices();
  useEffect(() => {
    const engine = getSyncEngine(services);
    void engine.cleanUpFiles();
    const stopSchedule = scheduleSync(services);
    // Leaving the app also syncs, because the system soon suspends its timers.
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active' || state === 'background') {
        void engine.sync();
      }
    });
    return () => {
      stopSchedule();
      subscription.remove();
    };
  }, [services]);

  return <OwnerQuestionSheet />;
}
