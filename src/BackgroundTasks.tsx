import { useAccountRefresh } from './api';
import { useCatalogUpdates } from './catalog';
import { SyncTasks } from './features/sync';
import { useBossesRefresh } from './features/raids';
import { useExpiredSessionNotice, useTokenRevocation } from './features/account';
import { useNotificationSetup, useReminderScheduling } from './features/reminders';
import { useRaidTracking, useTrainerProfileOwnership } from './features/rooms';
import { useWidgetUpdates } from './features/widgets';
import { usePurchaseUpdates } from './features/subscription';

/** Runs the work that belongs to no screen, for as long as the app is open. */
export function BackgroundTasks() {
  useAccountRefresh();
  useBossesRefresh();
  useCatalogUpdates();
  useExpiredSessionNotice();
  useNotificationSetup();
  useRaidTracking();
  useReminderScheduling();
  useTokenRevocation();
  useTrainerProfileOwnership();
  useWidgetUpdates();
  usePurchaseUpdates();
  return <SyncTasks />;
}
