import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getSpeciesReference, type Species } from '../../../../domain/src';
import { Screen, SearchField, StackHeader } from '../../../components/ui';
import type { ScreenProps } from '../../../navigation/types';
import { spacing } from '../../../theme';
import { SpeciesList } from '../components/SpeciesList';

function SpeciesSearch({ onSelect }: { onSelect(species: Species): void }) {
  const { t } = useTranslation('collection');
  const [query, setQuery] = useState('');
  return (
    <>
      <View style={styles.search}>
        <SearchField
          autoFocus
          value={query}
          placeholder={t('form.searchSpecies')}
          onChange={setQuery}
        />
      </View>
      <SpeciesList query={query} onSelect={onSelect} />
    </>
  );
}

export function SpeciesPickerScreen({ navigation, route }: ScreenProps<'SpeciesPicker'>) {
  const { t } = useTranslation('collection');
  const { returnScreen } = route.params;
  const selectSpecies = useCallback(
    (species: Species) =>
      navigation.popTo(
        returnScreen,
        { pickedSpecies: getSpeciesReference(species) },
        { merge: true },
      ),
    [navigation, returnScreen],
  );

  return (
    <Screen isPlain header={<StackHeader title={t('form.chooseSpecies')} />}>
      <SpeciesSearch onSelect={selectSpecies} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.l, paddingVertical: spacing.s },
});
