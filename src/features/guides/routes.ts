import type { Routes } from '../../navigation/types';
import { EggGuideScreen } from './screens/EggGuideScreen';
import { GuidesScreen } from './screens/GuidesScreen';
import { PromoGuideScreen } from './screens/PromoGuideScreen';
import { ResearchGuideScreen } from './screens/ResearchGuideScreen';
import { VillainGuideScreen } from './screens/VillainGuideScreen';
import { VillainLineupScreen } from './screens/VillainLineupScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    Guides: undefined;
    EggGuide: { query?: string } | undefined;
    ResearchGuide: { query?: string } | undefined;
    VillainGuide: undefined;
    VillainLineup: { guideId: string };
    PromoGuide: undefined;
  }
}

export const guidesRoutes = {
  Guides: { component: GuidesScreen, link: { tab: 'guides', path: 'guides' }, hasTabBar: true },
  EggGuide: { component: EggGuideScreen, link: { tab: 'guides', path: 'eggs' }, hasTabBar: true },
  ResearchGuide: {
    component: ResearchGuideScreen,
    link: { tab: 'guides', path: 'research' },
    hasTabBar: true,
  },
  VillainGuide: {
    component: VillainGuideScreen,
    link: { tab: 'guides', path: 'villains' },
    hasTabBar: true,
  },
  VillainLineup: {
    component: VillainLineupScreen,
    link: { tab: 'guides', path: 'villains/:guideId' },
    hasTabBar: true,
  },
  PromoGuide: {
    component: PromoGuideScreen,
    link: { tab: 'guides', path: 'codes' },
    hasTabBar: true,
  },
} satisfies Routes;
