import {
  createCreature,
  filterCollection,
  indexCollection,
  PERFECT_IVS,
  sortCollection,
  type CollectionEntry,
  type CreatureValues,
  type QuickFilter,
} from '../../index.ts';
import { catalog, createIvs } from '../../stats/__tests__/arbitraries.ts';

function createEntries(valuesBySpeciesId: Record<string, Partial<CreatureValues>>) {
  const creatures = Object.entries(valuesBySpeciesId).map(([speciesId, values]) =>
    createCreature({ speciesId, form: 'normal', ...values }, speciesId, 0),
  );
  return indexCollection(catalog, creatures);
}

const listIds = (entries: readonly CollectionEntry[]) => entries.map(({ creature }) => creature.id);

describe('search', () => {
  const entries = createEntries({
    farfetchd: {},
    sirfetchd: {},
    mr_mime: {},
    flabebe: {},
    meowth: { form: 'alola' },
    pikachu: { nickname: 'Señor Volt' },
    eevee: { nickname: 'Пушок 🔥' },
    futuremon: {},
  });

  it.each([
    ['farfetchd', 'farfetchd'],
    ["sirfetch'd", 'sirfetchd'],
    ['mr mime', 'mr_mime'],
    ['FLABEBE', 'flabebe'],
    ['meowth alolan', 'meowth'],
    ['ぴかちゅう', 'pikachu'],
    ['senor', 'pikachu'],
    ['пуш', 'eevee'],
    ['🔥', 'eevee'],
    ['futuremon', 'futuremon'],
  ])('for %s finds %s', (searchText, id) => {
    expect(listIds(filterCollection(entries, { searchText, quickFilters: [] }))).toEqual([id]);
  });

  it('keeps every creature for blank text', () => {
    expect(filterCollection(entries, { searchText: ' ', quickFilters: [] })).toEqual(entries);
  });
});

describe('quick filters', () => {
  const stats = { cp: 100, hp: 50, level: 5 };
  const entries = createEntries({
    abra: { ...stats, ...PERFECT_IVS, status: ['shiny', 'lucky'] },
    bagon: { ...stats, ...createIvs(15, 15, 14), status: ['shiny', 'shadow'] },
    cubone: {},
  });

  it.each([
    [['perfect'], ['abra']],
    [['shiny'], ['abra', 'bagon']],
    [['shadow'], ['bagon']],
    [['lucky'], ['abra']],
    [['needsDetails'], ['cubone']],
    [['shiny', 'shadow'], ['bagon']],
  ] as [QuickFilter[], string[]][])('%j keep %j', (quickFilters, ids) => {
    expect(listIds(filterCollection(entries, { searchText: '', quickFilters }))).toEqual(ids);
  });
});

describe('sortCollection', () => {
  const entries = createEntries({
    cubone: {},
    bagon: { cp: 1000, ...PERFECT_IVS, caughtDate: '2025-01-02' },
    abra: { cp: 99, ...createIvs(0, 0, 0), caughtDate: '2024-12-31' },
  });

  describe.each(['cp', 'ivPercent', 'caughtDate'] as const)('by %s', field => {
    it.each([
      ['ascending', ['abra', 'bagon', 'cubone']],
      ['descending', ['bagon', 'abra', 'cubone']],
    ] as const)('%s puts unknown values last', (direction, ids) => {
      expect(listIds(sortCollection(entries, { field, direction }, 'en'))).toEqual(ids);
    });
  });

  const byName = { field: 'name', direction: 'ascending' } as const;

  it('orders names in the given language', () => {
    expect(listIds(sortCollection(entries, byName, 'ja'))).toEqual(['cubone', 'abra', 'bagon']);
  });

  it('orders a nicknamed creature by its nickname', () => {
    const namedEntries = createEntries({ abra: { nickname: 'Zed' }, bagon: {} });
    expect(listIds(sortCollection(namedEntries, byName, 'en'))).toEqual(['bagon', 'abra']);
  });
});
