import { getBundledCatalog } from '../../catalog/index.ts';
import { searchEggPools, searchGuides } from '../index.ts';

const catalog = getBundledCatalog();
const buildEncounter = speciesId => ({ speciesId, form: 'normal', shinyAvailable: false });
const pool = {
  kind: 'egg',
  payload: { distanceKm: 10, entries: ['dratini', 'beldum'].map(buildEncounter) },
};
const lineup = {
  kind: 'rocket',
  payload: {
    name: { en: 'Grunt' },
    quote: null,
    type: 'fire',
    slots: [{ options: [buildEncounter('vulpix')] }],
  },
};

test('a creature query keeps only its entry of a pool', () => {
  expect(searchEggPools([pool], 'beldum', catalog)[0].payload.entries).toEqual([
    buildEncounter('beldum'),
  ]);
});

test('a distance query keeps the whole pool', () => {
  expect(searchEggPools([pool], '10 km', catalog)).toEqual([pool]);
});

test.each(['1 km', '1km', '0 km'])('the query "%s" does not find the 10 km pool', query => {
  expect(searchEggPools([pool], query, catalog)).toEqual([]);
});

test.each(['fuego', 'ろこん', 'grunt vulpix'])('the query "%s" finds a lineup', query => {
  expect(searchGuides([lineup], query, catalog)).toEqual([lineup]);
});

test('a query that matches nothing finds no lineup', () => {
  expect(searchGuides([lineup], 'lapras', catalog)).toEqual([]);
});
