import { useState } from 'react';
import type { Creature } from '../../../../domain/src';
import type { ScreenProps } from '../../../navigation/types';
import { useCreature } from '../../../store/collection';
import { MissingCreatureScreen } from '../components/CollectionPlaceholder';
import { useCollectionEdits } from '../hooks/useCollectionEdits';
import { CreatureDetailView } from './CreatureDetailScreen.view';

export function CreatureDetailScreen({ navigation, route }: ScreenProps<'CreatureDetail'>) {
  const { creatureId } = route.params;
  const { deleteCreatures } = useCollectionEdits();
  // A deleted creature stays on screen while the screen slides out.
  const [deletedCreature, setDeletedCreature] = useState<Creature>();
  const creature = useCreature(creatureId) ?? deletedCreature;
  if (!creature) {
    return <MissingCreatureScreen />;
  }

  async function deleteCreature() {
    setDeletedCreature(creature);
    if (await deleteCreatures([creatureId])) {
      navigation.goBack();
    } else {
      setDeletedCreature(undefined);
    }
  }

  return (
    <CreatureDetailView
      key={creatureId}
      creature={creature}
      onEdit={() => navigation.navigate('CreatureForm', { creatureId })}
      onDelete={deleteCreature}
    />
  );
}
