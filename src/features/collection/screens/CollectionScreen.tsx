import { CommonActions } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { Screen, SkeletonRows } from '../../../components/ui';
import { useIsWideLayout } from '../../../hooks/useIsWideLayout';
import type { ScreenName, ScreenProps, StackParamList } from '../../../navigation/types';
import { useCreatures } from '../../../store/collection';
import { CollectionPlaceholder } from '../components/CollectionPlaceholder';
import { type AddActions, AddMenu } from '../components/list/AddMenu';
import { CollectionHeader } from '../components/list/CollectionHeader';
import { CreatureList } from '../components/list/CreatureList';
import { EmptyCollection } from '../components/list/EmptyCollection';
import { SelectionActions } from '../components/list/SelectionActions';
import { useListState } from '../hooks/useListState';
import { useVisibleEntries } from '../hooks/useVisibleEntries';

export function CollectionScreen({ navigation, route }: ScreenProps<'Collection'>) {
  const isWide = useIsWideLayout();
  const creatures = useCreatures();
  const [listState, setListState] = useListState();
  const entries = useVisibleEntries(creatures, listState);
  const totalCount = creatures?.length ?? 0;
  const selectedIds = totalCount > 0 ? listState.selectedIds : null;
  const selectedCreatures = useMemo(
    () => (selectedIds ? creatures?.filter(({ id }) => selectedIds.has(id)) : undefined),
    [creatures, selectedIds],
  );

  const openScreen = useCallback(
    <Name extends ScreenName>(name: Name, params?: StackParamList[Name]) => {
      if (isWide) {
        // Beside the list a screen replaces the open one, which can then ask about unsaved changes.
        const routes = [
          { key: route.key, name: route.name },
          { name, params },
        ];
        navigation.dispatch(CommonActions.reset({ routes }));
      } else {
        navigation.dispatch(CommonActions.navigate(name, params));
      }
    },
    [navigation, route.key, route.name, isWide],
  );
  const openCreature = useCallback(
    (creatureId: string) => openScreen('CreatureDetail', { creatureId }),
    [openScreen],
  );

  const addActions: AddActions = {
    onImportScreenshots: () => openScreen('ScreenshotImport'),
    onAddManually: () => openScreen('CreatureForm'),
    onImportCsv: () => openScreen('CsvImport'),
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
      {totalCount > 0 && !selectedCreatures && <AddMenu {...addActions} />}
    </Screen>
  );
}
