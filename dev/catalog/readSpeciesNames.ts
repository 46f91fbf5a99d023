import pokemon from 'pokemon';
import type { NameTables } from '../../domain/src/gameMaster/index.ts';

/** The package has no Portuguese: the game uses the English names, except those in names.json. */
export function readSpeciesNames(): NameTables['species'] {
  return Object.fromEntries(
    pokemon.all('en').map((en, index) => {
      const dex = index + 1;
      return [
        dex,
        { en, es: pokemon.getName(dex, 'es'), 'pt-BR': en, ja: pokemon.getName(dex, 'ja') },
      ];
    }),
  );
}
