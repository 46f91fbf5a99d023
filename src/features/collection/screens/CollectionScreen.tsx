import { useCallback, useMemo } from 'react';
import { filterCollection, indexCollection } from '../../../../domain/src';
import { useCatalog } from '../../../catalog';
import { Screen, SkeletonBlock, SkeletonRows } from '../../../components/ui';
import type { ScreenProps } from '../../../navigation/types';
import { useCreatures } from '../../../store/collection';
import { CollectionPlaceholder } from '../components/CollectionPlaceholder';
import { type AddActions, AddMenu } from '../components/list/AddMenu';
import { CollectionHeader } from '../components/list/CollectionHeader';
import { CreatureList } from '../components/list/CreatureList';
import { EmptyCollection } from '../components/list/EmptyCollection';
import { SelectionActions } from '../components/list/SelectionActions';
import { useListState, useListStore } from '../hooks/useListState';

export function CollectionScreen({ navigation }: ScreenProps<'Collection'>) {
  const creatures = useCreatures();
  const catalog = useCatalog();
  const listStore = useListStore();
  const totalCount = creatures?.length ?? 0;
  const selectedIds = useListState(state => (totalCount > 0 ? state.selectedIds : null));
  const selectedCreatures = useMemo(
    () => (selectedIds ? creatures?.filter(({ id }) => selectedIds.has(id)) : undefined),
    [creatures, selectedIds],
  );

  const openCreature = useCallback(
    (creatureId: string) => navigation.navigate('CreatureDetail', { creatureId }),
    [navigation],
  );

  function selectMatches() {
    const { filter } = listStore.getState();
    const matches = filterCollection(indexCollection(catalog, creatures ?? []), filter);
    listStore.setState({ selectedIds: new Set(matches.map(({ creature }) => creature.id)) });
  }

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
          onSelectAll={selectMatches}
        />
      }
      actions={
        selectedCreatures && (
          <SelectionActions
            creatures={selectedCreatures}
            onFinish={() => listStore.setState({ selectedIds: null })}
          />
        )
      }
    >
      {!creatures && (
        <CollectionPlaceholder>
          <SkeletonBlock height={46} radius="control" />
          <SkeletonBlock width="80%" height={32} radius="round" />
          <SkeletonRows rowCount={9} />
        </CollectionPlaceholder>
      )}
      {creatures?.length === 0 && <EmptyCollection {...addActions} />}
      {creatures && totalCount > 0 && (
        <CreatureList
          creatures={creatures}
          floatingButton={!selectedCreatures && <AddMenu {...addActions} />}
          onOpenCreature={openCreature}
        />
      )}
    </Screen>
  );
}
