import { FlashList, type FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getSpeciesReference, searchSpecies, type Species } from '../../../../domain/src';
import { useCatalog, useGameNames } from '../../../catalog';
import { CreatureTile, TypeIcon } from '../../../components/creature';
import { Divider, EmptyState, ListRow, Row } from '../../../components/ui';
import { spacing } from '../../../theme';
import { MeasuredContainer } from './MeasuredContainer';

const DEX_DIGIT_COUNT = 4;

interface SpeciesRowProps {
  species: Species;
  onSelect(species: Species): void;
}

function SpeciesRow({ species, onSelect }: SpeciesRowProps) {
  const reference = getSpeciesReference(species);
  return (
    <ListRow
      title={useGameNames().getSpeciesName(reference)}
      subtitle={`#${String(species.dex).padStart(DEX_DIGIT_COUNT, '0')}`}
      leading={<CreatureTile species={reference} size={44} />}
      trailing={
        <Row gap="xs">
          {species.types.map((type, index) => (
            // A recycled row updates its icons, where a key of `type` would remount them.
            <TypeIcon key={index} type={type} />
          ))}
        </Row>
      }
      onPress={() => onSelect(species)}
    />
  );
}

const getSpeciesKey = ({ id, form }: Species) => `${id}/${form}`;

interface SpeciesListProps {
  query: string;
  onSelect(species: Species): void;
}

/** Every form that matches `query` except Megas, which belong to their base creature. */
export function SpeciesList({ query, onSelect }: SpeciesListProps) {
  const { t } = useTranslation('collection');
  const catalog = useCatalog();
  const listRef = useRef<FlashListRef<Species>>(null);
  const matches = useMemo(
    () => searchSpecies(catalog, query).filter(species => !species.mega),
    [catalog, query],
  );
  const renderRow = useCallback(
    ({ item }: { item: Species }) => <SpeciesRow species={item} onSelect={onSelect} />,
    [onSelect],
  );
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  if (matches.length === 0) {
    return (
      <EmptyState icon={SearchX} title={t('form.noSpecies')} message={t('form.noSpeciesHint')} />
    );
  }
  return (
    <MeasuredContainer>
      <FlashList
        ref={listRef}
        data={matches}
        keyExtractor={getSpeciesKey}
        renderItem={renderRow}
        ItemSeparatorComponent={Divider}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
      />
    </MeasuredContainer>
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: spacing.l } });
