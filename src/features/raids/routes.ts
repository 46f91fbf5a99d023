import type { Routes } from '../../navigation/types';
import { BossDetailScreen } from './screens/BossDetailScreen';
import { RaidsScreen } from './screens/RaidsScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    Raids: undefined;
    BossDetail: { bossId: string };
  }
}

export const raidsRoutes = {
  Raids: { component: RaidsScreen, link: { tab: 'raids', path: 'raids' }, hasTabBar: true },
  BossDetail: { component: BossDetailScreen, link: { tab: 'raids', path: 'raids/:bossId' } },
} satisfies Routes;
