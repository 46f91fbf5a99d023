import type { Routes } from '../../navigation/types';
import type { SpeciesPickerCaller, SpeciesPickerResult } from './hooks/useSpeciesPicker';
import { CollectionScreen } from './screens/CollectionScreen';
import { CreatureDetailScreen } from './screens/CreatureDetailScreen';
import { CreatureFormScreen } from './screens/CreatureFormScreen';
import { SpeciesPickerScreen } from './screens/SpeciesPickerScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    Collection: undefined;
    CreatureDetail: { creatureId: string };
    /** Adds a creature unless `creatureId` is given. */
    CreatureForm: ({ creatureId?: string } & SpeciesPickerResult) | undefined;
    SpeciesPicker: { returnScreen: SpeciesPickerCaller };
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
  SpeciesPicker: { component: SpeciesPickerScreen },
} satisfies Routes;
