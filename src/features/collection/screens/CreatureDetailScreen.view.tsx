import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Creature, listMegaForms, type MegaKind } from '../../../../domain/src';
import { useCatalog, useGameNames } from '../../../catalog';
import {
  IconButton,
  Screen,
  ScreenScrollView,
  StackHeader,
  UnderlineTabs,
} from '../../../components/ui';
import { DeleteSheet } from '../components/DeleteSheet';
import { MegaTab } from '../components/detail/MegaTab';
import { NormalTab } from '../components/detail/NormalTab';

type FormTab = 'normal' | MegaKind;

interface CreatureDetailViewProps {
  creature: Creature;
  onEdit(): void;
  onDelete(): void;
}

export function CreatureDetailView({ creature, onEdit, onDelete }: CreatureDetailViewProps) {
  const { t } = useTranslation(['collection', 'common']);
  const catalog = useCatalog();
  const speciesName = useGameNames().getSpeciesName(creature);
  const [selectedTab, setSelectedTab] = useState<FormTab>('normal');
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);

  const species = catalog.findSpecies(creature);
  const megaTabs = (species ? listMegaForms(catalog, species) : []).map(megaSpecies => ({
    kind: megaSpecies.mega!.kind,
    megaSpecies,
  }));
  const tabs: FormTab[] = ['normal', ...megaTabs.map(({ kind }) => kind)];
  // An edit of the species can remove the selected tab.
  const megaTab = megaTabs.find(({ kind }) => kind === selectedTab);

  const header = (
    <StackHeader
      title={creature.nickname ?? speciesName}
      actions={
        <>
          <IconButton icon={Pencil} size={22} label={t('detail.edit')} onPress={onEdit} />
          <IconButton
            icon={Trash}
            size={22}
            label={t('common:delete')}
            onPress={() => setIsDeleteOpen(true)}
          />
        </>
      }
    />
  );

  return (
    <Screen header={header}>
      {megaTabs.length > 0 && (
        <UnderlineTabs<FormTab>
          options={tabs.map(value => ({ value, label: t(`mega.tabs.${value}`) }))}
          value={megaTab?.kind ?? 'normal'}
          onChange={setSelectedTab}
        />
      )}
      <ScreenScrollView key={megaTab?.kind}>
        {megaTab ? (
          <MegaTab creature={creature} {...megaTab} />
        ) : (
          <NormalTab creature={creature} onEdit={onEdit} />
        )}
      </ScreenScrollView>
      <DeleteSheet
        creatureCount={1}
        isOpen={isDeleteOpen}
        onConfirm={onDelete}
        onClose={() => setIsDeleteOpen(false)}
      />
    </Screen>
  );
}
