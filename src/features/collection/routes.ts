import type { Routes } from '../../navigation/types';
import { CollectionScreen } from './screens/CollectionScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    Collection: undefined;
  }
}

export const collectionRoutes = {
  Collection: {
    component: CollectionScreen,
    link: { tab: 'collection', path: 'collection' },
    hasTabBar: true,
  },
} satisfies Routes;
