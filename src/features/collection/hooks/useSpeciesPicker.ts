import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { Species, SpeciesReference } from '../../../../domain/src';
import { useCatalog } from '../../../catalog';
import { type ScreenProps, useAppNavigation } from '../../../navigation/types';

/** The screens whose parameters include `SpeciesPickerResult`. */
export type SpeciesPickerCaller = 'CreatureForm' | 'ScreenshotImport';

export interface SpeciesPickerResult {
  pickedSpecies?: SpeciesReference;
}

/** Returns a function that opens the picker. Its result is a route parameter, so it can be restored. */
export function useSpeciesPicker(onPick: (species: Species) => void): () => void {
  const catalog = useCatalog();
  const navigation = useAppNavigation();
  const route = useRoute<ScreenProps<SpeciesPickerCaller>['route']>();
  const pickedSpecies = route.params?.pickedSpecies;

  const consumeResult = useEffectEvent((reference: SpeciesReference) => {
    navigation.setParams({ pickedSpecies: undefined });
    const species = catalog.findSpecies(reference);
    if (species) {
      onPick(species);
    }
  });
  useEffect(() => {
    if (pickedSpecies) {
      consumeResult(pickedSpecies);
    }
  }, [pickedSpecies]);

  return () => navigation.navigate('SpeciesPicker', { returnScreen: route.name });
}
