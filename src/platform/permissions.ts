import { Platform } from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  type Permission,
  PERMISSIONS,
  type PermissionStatus,
  requestMultiple,
  requestNotifications,
  RESULTS,
} from 'react-native-permissions';
import type { PermissionName, Permissions } from '../services/permissions';

function listSystemPermissions(name: Exclude<PermissionName, 'notifications'>): Permission[] {
  if (name === 'photos') {
    // The system photo pickers run outside the app and need no permission.
    return [];
  }
  // Updating an entry reads it first, so write-only access is not enough.
  return Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.CALENDARS]
    : [PERMISSIONS.ANDROID.READ_CALENDAR, PERMISSIONS.ANDROID.WRITE_CALENDAR];
}

function areGranted(statuses: Record<string, PermissionStatus>): boolean {
  return Object.values(statuses).every(status => status === RESULTS.GRANTED);
}

export const permissions: Permissions = {
  async isGranted(name) {
    return name === 'notifications'
      ? (await checkNotifications()).status === RESULTS.GRANTED
      : areGranted(await checkMultiple(listSystemPermissions(name)));
  },
  async request(name) {
    return name === 'notifications'
      ? (await requestNotifications(['alert', 'sound'])).status === RESULTS.GRANTED
      : areGranted(await requestMultiple(listSystemPermissions(name)));
  },
  openSettings: () => openSettings(),
};
