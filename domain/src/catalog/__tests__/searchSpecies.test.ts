import { getBundledCatalog, getSpeciesSearchText, searchSpecies } from '../index.ts';
import { formatKey, getSpecies } from './getSpecies.ts';

const catalog = getBundledCatalog();

function searchKeys(query: string): string[] {
  return searchSpecies(catalog, query).map(formatKey);
}

it.each([
  ['farfetchd', 'farfetchd/normal'],
  ["sirfetch'd", 'sirfetchd/normal'],
  ['Sirfetch’d', 'sirfetchd/normal'],
  ['mr mime', 'mr_mime/normal'],
  ['flabebe', 'flabebe/normal'],
  ['ピカチュウ', 'pikachu/normal'],
  ['ぴかちゅう', 'pikachu/normal'],
  ['ﾋﾟｶﾁｭｳ', 'pikachu/normal'],
  ['codigo cero', 'type_null/normal'],
  ['presa grande', 'great_tusk/normal'],
  ['nidoran♂', 'nidoran_male/normal'],
  ['nidoran female', 'nidoran_female/normal'],
  ['meowth alola', 'meowth/alola'],
  ['origin giratina', 'giratina/origin'],
  ['mega charizard y', 'charizard/mega_y'],
  ['porygon2', 'porygon2/normal'],
  ['#025', 'pikachu/normal'],
])('ranks first for "%s": %s', (query, expected) => {
  expect(searchKeys(query)[0]).toBe(expected);
});

it('ranks a whole name before a prefix with a lower dex number', () => {
  expect(searchKeys('mew').slice(0, 2)).toEqual(['mew/normal', 'mewtwo/normal']);
});

it('ranks a prefix before a substring with a lower dex number', () => {
  expect(searchKeys('rill').slice(0, 2)).toEqual(['rillaboom/normal', 'beedrill/normal']);
});

it('returns every form of a dex number', () => {
  expect(searchKeys('52')).toEqual(['meowth/normal', 'meowth/alola', 'meowth/galar']);
});

it('returns every form for a blank query', () => {
  expect(searchKeys(' ')).toHaveLength(catalog.species.length);
});

it.each(['zzzz', '???', '9999', 'пикачу'])('returns nothing for "%s"', query => {
  expect(searchKeys(query)).toEqual([]);
});

it('includes the form name in the search text', () => {
  expect(getSpeciesSearchText(getSpecies('meowth', 'alola'))).toContain('meowthdealola');
});
