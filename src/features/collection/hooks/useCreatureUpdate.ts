import { type Creature, type CreatureChanges, updateCreature } from '../../../../domain/src';
import { useServices } from '../../../services';
import { getCollectionStore } from '../../../store/collection';
import { useCollectionEdits } from './useCollectionEdits';

/** Returns a function that saves changes to the stored creature, which a sync may have replaced. */
export function useCreatureUpdate() {
  const services = useServices();
  const { saveCreatures } = useCollectionEdits();
  return (
    creature: Creature,
    getChanges: (stored: Creature) => CreatureChanges,
    undoMessage?: string,
  ) => {
    const stored =
      getCollectionStore(services).getState().index?.findCreature(creature.id) ?? creature;
    const updated = updateCreature(stored, getChanges(stored), services.clock.getNowMs());
    return saveCreatures([updated], undoMessage);
  };
}
