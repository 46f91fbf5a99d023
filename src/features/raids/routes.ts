import type { Routes } from '../../navigation/types';
import { RaidsScreen } from './screens/RaidsScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    Raids: undefined;
  }
}

export const raidsRoutes = {
  Raids: { component: RaidsScreen, link: { tab: 'raids', path: 'raids' }, hasTabBar: true },
} satisfies Routes;
