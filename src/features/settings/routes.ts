import type { Routes } from '../../navigation/types';
import { SettingsScreen } from './screens/SettingsScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    Settings: undefined;
  }
}

export const settingsRoutes = {
  Settings: {
    component: SettingsScreen,
    link: { tab: 'settings', path: 'settings' },
    hasTabBar: true,
  },
} satisfies Routes;
