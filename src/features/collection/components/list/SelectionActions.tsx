import { useFocusEffect } from '@react-navigation/native';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';
import { type Creature, CREATURE_STATUSES, type CreatureStatus } from '../../../../../domain/src';
import { useCatalog } from '../../../../catalog';
import { ActionButtons, OptionList, Sheet } from '../../../../components/ui';
import { useExclusiveAction } from '../../../../hooks/useExclusiveAction';
import { useServices } from '../../../../services';
import { useCollectionEdits } from '../../hooks/useCollectionEdits';
import { haveStatus, toggleStatus } from '../../utils/creatureChanges';
import { DeleteSheet } from '../DeleteSheet';

interface SelectionActionsProps {
  creatures: readonly Creature[];
  /** Ends selection mode. */
  onFinish(): void;
}

function useAndroidBackButton(onPress: () => void) {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') {
        return undefined;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onPress();
        return true;
      });
      return () => subscription.remove();
    }, [onPress]),
  );
}

export function SelectionActions({ creatures, onFinish }: SelectionActionsProps) {
  const { t } = useTranslation(['collection', 'common']);
  const { clock } = useServices();
  const catalog = useCatalog();
  const { saveCreatures, deleteCreatures } = useCollectionEdits();
  const [openSheet, setOpenSheet] = useState<'tag' | 'delete'>();
  const closeSheet = () => setOpenSheet(undefined);
  useAndroidBackButton(onFinish);

  const editing = useExclusiveAction(async (edit: () => Promise<boolean>) => {
    closeSheet();
    if (await edit()) {
      onFinish();
    }
  });

  function tagCreatures(status: CreatureStatus) {
    const changedCreatures = toggleStatus(catalog, creatures, status, clock.getNowMs());
    return saveCreatures(
      changedCreatures,
      t('selection.tagged', { count: changedCreatures.length }),
    );
  }

  const isDisabled = creatures.length === 0 || editing.isRunning;
  return (
    <>
      <ActionButtons
        secondary={{
          variant: 'danger',
          icon: Trash,
          label: t('common:delete'),
          isDisabled,
          onPress: () => setOpenSheet('delete'),
        }}
        primary={{
          icon: Tag,
          label: t('selection.tag'),
          isDisabled,
          onPress: () => setOpenSheet('tag'),
        }}
      />
      <Sheet title={t('selection.tag')} isOpen={openSheet === 'tag'} onClose={closeSheet}>
        <OptionList
          isMultiple
          options={CREATURE_STATUSES.map(value => ({ value, label: t(`common:status.${value}`) }))}
          selectedValues={CREATURE_STATUSES.filter(status => haveStatus(creatures, status))}
          onSelect={status => editing.run(() => tagCreatures(status))}
        />
      </Sheet>
      <DeleteSheet
        creatureCount={creatures.length}
        isOpen={openSheet === 'delete'}
        onConfirm={() => editing.run(() => deleteCreatures(creatures.map(({ id }) => id)))}
        onClose={closeSheet}
      />
    </>
  );
}
