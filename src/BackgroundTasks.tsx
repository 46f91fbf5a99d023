import { useAccountRefresh } from './api';
import { useCatalogUpdates } from './catalog';
import { useExpiredSessionNotice } from './features/account';

/** Runs the work that belongs to no screen, for as long as the app is open. */
export function BackgroundTasks() {
  useAccountRefresh();
  useCatalogUpdates();
  useExpiredSessionNotice();
  return null;
}
