import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { getSpeciesReference, searchSpecies, type Species } from '../../../../../domain/src';
import { useCatalog, useGameNames } from '../../../../catalog';
import { CreatureTile, TypeIcon } from '../../../../components/creature';
import {
  Divider,
  EmptyState,
  IconButton,
  ListRow,
  Row,
  Screen,
  SearchField,
  StackHeader,
} from '../../../../components/ui';
import { spacing } from '../../../../theme';

const DEX_DIGIT_COUNT = 4;

interface SpeciesPickerProps {
  onSelect(species: Species): void;
  onClose(): void;
}

function SpeciesRow({ species, onPress }: { species: Species; onPress(): void }) {
  const reference = getSpeciesReference(species);
  return (
    <ListRow
      title={useGameNames().getSpeciesName(reference)}
      subtitle={`#${String(species.dex).padStart(DEX_DIGIT_COUNT, '0')}`}
      leading={<CreatureTile species={reference} size={44} />}
      trailing={
        <Row gap="xs">
          {species.types.map(type => (
            <TypeIcon key={type} type={type} />
          ))}
        </Row>
      }
      onPress={onPress}
    />
  );
}

/** A full-screen search over every form except Megas, which belong to their base creature. */
export function SpeciesPicker({ onSelect, onClose }: SpeciesPickerProps) {
  const { t } = useTranslation(['collection', 'common']);
  const catalog = useCatalog();
  const [query, setQuery] = useState('');
  const appliedQuery = useDeferredValue(query);
  const matches = useMemo(
    () => searchSpecies(catalog, appliedQuery).filter(species => !species.mega),
    [catalog, appliedQuery],
  );
  const title = t('form.chooseSpecies');
  const closeButton = <IconButton icon={X} label={t('common:close')} onPress={onClose} />;

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      {/* The modal covers the whole window, so it has other insets than the pane that opens it. */}
      <SafeAreaProvider>
        <Screen isPlain header={<StackHeader title={title} leading={closeButton} />}>
          <View style={styles.search}>
            <SearchField
              autoFocus
              value={query}
              placeholder={t('form.searchSpecies')}
              onChange={setQuery}
            />
          </View>
          {matches.length === 0 ? (
            <EmptyState
              icon={SearchX}
              title={t('form.noSpecies')}
              message={t('form.noSpeciesHint')}
            />
          ) : (
            <FlashList
              key={appliedQuery}
              data={matches}
              keyExtractor={species => `${species.id}/${species.form}`}
              renderItem={({ item }) => (
                <SpeciesRow species={item} onPress={() => onSelect(item)} />
              )}
              ItemSeparatorComponent={Divider}
              keyboardShouldPersistTaps="handled"
              keyboardDismissMode="on-drag"
              contentContainerStyle={styles.list}
            />
          )}
        </Screen>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.l, paddingVertical: spacing.s },
  list: { paddingHorizontal: spacing.l },
});
