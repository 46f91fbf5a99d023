import type { Routes } from '../../navigation/types';
import { GuidesScreen } from './screens/GuidesScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    Guides: undefined;
  }
}

export const guidesRoutes = {
  Guides: { component: GuidesScreen, link: { tab: 'guides', path: 'guides' }, hasTabBar: true },
} satisfies Routes;
