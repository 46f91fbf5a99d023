import type { Routes } from '../../navigation/types';
import { RemindersScreen } from './screens/RemindersScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    Reminders: undefined;
  }
}

export const remindersRoutes = {
  Reminders: {
    component: RemindersScreen,
    link: { tab: 'settings', path: 'reminders' },
    hasTabBar: true,
  },
} satisfies Routes;
