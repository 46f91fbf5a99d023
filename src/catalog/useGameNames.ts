import { useMemo } from 'react';
import {
  type CreatureType,
  getLocalizedText,
  getSpeciesName,
  type SpeciesReference,
  type Weather,
} from '../../domain/src';
import { useLanguage } from '../i18n';
import { useCatalog } from './catalogStore';

/** Turns `mr_mime` into `Mr Mime`, for a record that is newer than the catalog. */
function formatIdentifier(identifier: string): string {
  return identifier.replace(/_/g, ' ').replace(/\b[a-z]/g, letter => letter.toUpperCase());
}

/** Returns the game's names in the player's language. */
export function useGameNames() {
  const catalog = useCatalog();
  const language = useLanguage();
  return useMemo(
    () => ({
      getSpeciesName(reference: SpeciesReference): string {
        const species = catalog.findSpecies(reference);
        return species ? getSpeciesName(species, language) : formatIdentifier(reference.speciesId);
      },
      getMoveName(moveId: string): string {
        const move = catalog.findMove(moveId);
        return move ? getLocalizedText(move.name, language) : formatIdentifier(moveId);
      },
      getTypeName: (type: CreatureType) => getLocalizedText(catalog.typeNames[type], language),
      getWeatherName: (weather: Weather) =>
        getLocalizedText(catalog.weatherNames[weather], language),
    }),
    [catalog, language],
  );
}
