import { useCallback, useMemo } from 'react';
import { Screen, SkeletonRows } from '../../../components/ui';
import type { ScreenProps } from '../../../navigation/types';
import { useCreatures } from '../../../store/collection';
import { CollectionPlaceholder } from '../components/CollectionPlaceholder';
import { type AddActions, AddMenu } from '../components/list/AddMenu';
import { CollectionHeader } from '../components/list/CollectionHeader';
import { CreatureList } from '../components/list/CreatureList';
import { EmptyCollection } from '../components/list/EmptyCollection';
import { SelectionActions } from '../components/list/SelectionActions';
import { useListState } from '../hooks/useListState';
import { useVisibleEntries } from '../hooks/useVisibleEntries';

export function CollectionScreen({ navigation }: ScreenProps<'Collection'>) {
  const creatures = useCreatures();
  const [listState, setListState] = useListState();
  const entries = useVisibleEntries(creatures, listState);
  const totalCount = creatures?.length ?? 0;
  const selectedIds = totalCount > 0 ? listState.selectedIds : null;
  const selectedCreatures = useMemo(
    () => (selectedIds ? creatures?.filter(({ id }) => selectedIds.has(id)) : undefined),
    [creatures, selectedIds],
  );

  const openCreature = useCallback(
    (creatureId: string) => navigation.navigate('CreatureDetail', { creatureId }),
    [navigation],
  );

  const addActions: AddActions = {
    onImportScreenshots: () => navigation.navigate('ScreenshotImport'),
    onAddManually: () => navigation.navigate('CreatureForm'),
    onImportCsv: () => navigation.navigate('CsvImport'),
  };

  return (
    <Screen
      isPlain
      header={
        <CollectionHeader
          totalCount={totalCount}
          selectedCount={selectedCreatures?.length}
          onSelectAll={() =>
            setListState({ selectedIds: new Set(entries.map(({ creature }) => creature.id)) })
          }
        />
      }
      actions={
        selectedCreatures && (
          <SelectionActions
            creatures={selectedCreatures}
            onFinish={() => setListState({ selectedIds: null })}
          />
        )
      }
    >
      {!creatures && (
        <CollectionPlaceholder>
          <SkeletonRows rowCount={9} />
        </CollectionPlaceholder>
      )}
      {creatures?.length === 0 && <EmptyCollection {...addActions} />}
      {totalCount > 0 && (
        <CreatureList entries={entries} totalCount={totalCount} onOpenCreature={openCreature} />
      )}
      {entries.length > 0 && !selectedCreatures && <AddMenu {...addActions} />}
    </Screen>
  );
}
