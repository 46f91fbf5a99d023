import type { Creature } from '../../domain/src';
import type { Services } from '../../src/services';
import { getCollectionActions, getCollectionStore } from '../../src/store/collection';

declare global {
  interface Window {
    /** Lets browser tests seed and read the collection through the app's own store. */
    dexdayCollection: {
      saveCreatures(creatures: Creature[]): Promise<void>;
      listCreatures(): Promise<Creature[]>;
    };
  }
}

export function exposeCollection(services: Services): void {
  window.dexdayCollection = {
    saveCreatures: async creatures =>
      void (await getCollectionActions(services).saveCreatures(creatures)),
    listCreatures: async () => (await getCollectionStore(services).load()).listCreatures(),
  };
}
