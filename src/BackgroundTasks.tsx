import { useAccountRefresh } from './api';
import { useCatalogUpdates } from './catalog';

/** Runs the work that belongs to no screen, for as long as the app is open. */
export function BackgroundTasks() {
  useAccountRefresh();
  useCatalogUpdates();
  return null;
}
