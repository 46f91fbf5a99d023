import type { Routes } from '../../navigation/types';
import { CollectionScreen } from './screens/CollectionScreen';
import { CreatureDetailScreen } from './screens/CreatureDetailScreen';
import { CreatureFormScreen } from './screens/CreatureFormScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    Collection: undefined;
    CreatureDetail: { creatureId: string };
    /** Adds a creature unless `creatureId` is given. */
    CreatureForm: { creatureId?: string } | undefined;
  }
}

export const collectionRoutes = {
  Collection: {
    component: CollectionScreen,
    link: { tab: 'collection', path: 'collection' },
    hasTabBar: true,
  },
  CreatureDetail: {
    component: CreatureDetailScreen,
    link: { tab: 'collection', path: 'collection/:creatureId' },
    hasTabBar: true,
  },
  CreatureForm: {
    component: CreatureFormScreen,
    link: { tab: 'collection', path: 'creature-form' },
  },
} satisfies Routes;
