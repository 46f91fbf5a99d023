import type { Routes } from '../../navigation/types';
import { WidgetsScreen } from './screens/WidgetsScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    Widgets: undefined;
  }
}

export const widgetsRoutes = {
  Widgets: { component: WidgetsScreen, link: { tab: 'settings', path: 'widgets' } },
} satisfies Routes;
