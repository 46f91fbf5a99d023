import { LANGUAGES } from '../../text/language.ts';
import { getBundledCatalog, getSpeciesName, type Species } from '../index.ts';
import { formatKey, getSpecies } from './getSpecies.ts';

const catalog = getBundledCatalog();

function countSpecies(predicate: (species: Species) => unknown): number {
  return new Set(catalog.species.filter(predicate).map(({ id }) => id)).size;
}

it('returns the same catalog on every call', () => {
  expect(getBundledCatalog()).toBe(catalog);
});

describe('totals', () => {
  it('has 1,024 species', () => {
    expect(countSpecies(() => true)).toBe(1024);
  });

  it('has 65 Mega and Primal forms', () => {
    expect(catalog.species.filter(({ mega }) => mega)).toHaveLength(65);
  });

  it('has 21 Super Max species', () => {
    expect(countSpecies(({ mega }) => mega?.superMaxLevelBonus)).toBe(21);
  });

  it('has 23 forms with a "+" move', () => {
    expect(catalog.species.filter(({ mega }) => mega?.specialMove)).toHaveLength(23);
  });

  it('has 19 Gigantamax species', () => {
    expect(countSpecies(({ canGigantamax }) => canGigantamax)).toBe(19);
  });
});

describe('integrity', () => {
  it('has each form once', () => {
    expect(new Set(catalog.species.map(formatKey)).size).toBe(catalog.species.length);
  });

  it('lists the form `normal` first for every species', () => {
    const firstForms = catalog.species.map(({ id }) => catalog.listForms(id)[0]?.form);

    expect(new Set(firstForms)).toEqual(new Set(['normal']));
  });

  it('defines every move that a species refers to', () => {
    const moveIds = catalog.species.flatMap(species => [
      ...species.fastMoves,
      ...species.chargedMoves,
      ...species.eliteMoves,
      species.mega?.specialMove,
      species.shadow?.shadowMove,
      species.shadow?.purifiedMove,
    ]);

    expect(moveIds.filter(moveId => moveId && !catalog.findMove(moveId))).toEqual([]);
  });

  it('defines every evolution target', () => {
    const targets = catalog.species.flatMap(({ evolutions }) => evolutions);

    expect(targets.filter(target => !catalog.findSpecies(target))).toEqual([]);
  });

  it('names every family after a species', () => {
    expect(catalog.species.filter(({ familyId }) => !catalog.listForms(familyId)[0])).toEqual([]);
  });

  it('has a Japanese name for every species, form and move', () => {
    const names = [
      ...catalog.species.map(species => getSpeciesName(species, 'ja')),
      ...catalog.moves.map(({ name }) => name.ja ?? name.en),
    ];

    expect(names.filter(name => /[a-z]{2}/.test(name))).toEqual([]);
  });

  it.each(LANGUAGES)('gives each form a distinct name in %s', language => {
    const names = new Set(catalog.species.map(species => getSpeciesName(species, language)));

    expect(names.size).toBe(catalog.species.length);
  });
});

it.each([
  ['meowth', 'alola', ['Alolan Meowth', 'Meowth de Alola', 'Meowth de Alola', 'アローラニャース']],
  [
    'charizard',
    'mega_x',
    ['Mega Charizard X', 'Mega-Charizard X', 'Mega Charizard X', 'メガリザードンＸ'],
  ],
  ['kyurem', 'white', ['White Kyurem', 'Kyurem Blanco', 'Kyurem Branco', 'ホワイトキュレム']],
  ['great_tusk', 'normal', ['Great Tusk', 'Colmilargo', 'Presa Grande', 'イダイナキバ']],
])('names %s/%s in four languages', (speciesId, form, expected) => {
  const species = getSpecies(speciesId, form);

  expect(LANGUAGES.map(language => getSpeciesName(species, language))).toEqual(expected);
});

it.each<[string, string, object]>([
  ['mewtwo', 'normal', { baseAtk: 300, baseDef: 182, baseSta: 214, rarity: 'legendary' }],
  ['mewtwo', 'mega_x', { baseSta: 228, types: ['psychic', 'fighting'] }],
  ['chandelure', 'mega', { baseAtk: 335, baseDef: 227, baseSta: 155 }],
  ['goodra', 'hisui', { baseAtk: 211, types: ['steel', 'dragon'] }],
  ['minior', 'normal', { baseAtk: 218, baseDef: 131 }],
  ['glalie', 'mega', { mega: { superMaxLevelBonus: 4 } }],
  ['giratina', 'normal', { formName: { en: 'Altered Forme' } }],
  ['lugia', 'apex', { shadow: { shadowMove: 'aeroblast_plus' } }],
  ['giratina', 'origin', { shadow: { isReleased: false } }],
  ['arceus', 'fire', { isReleased: false }],
  ['duraludon', 'normal', { canGigantamax: true, maxMoveType: 'dragon' }],
  ['zacian', 'crowned_sword', { canDynamax: true, maxMoveType: 'steel' }],
])('describes %s/%s as %j', (speciesId, form, expected) => {
  expect(getSpecies(speciesId, form)).toMatchObject(expected);
});

it.each([
  ['zacian', 'crowned_sword', 'behemoth_blade'],
  ['kyurem', 'black', 'freeze_shock'],
  ['necrozma', 'dusk_mane', 'sunsteel_strike'],
  ['keldeo', 'resolute', 'secret_sword'],
])('gives %s/%s the signature move %s', (speciesId, form, moveId) => {
  expect(getSpecies(speciesId, form).chargedMoves).toContain(moveId);
});

it.each([
  ['rayquaza', 'mega', 'dragon_ascent'],
  ['dialga', 'origin', 'roar_of_time'],
])('gives %s/%s the elite move %s', (speciesId, form, moveId) => {
  expect(getSpecies(speciesId, form).eliteMoves).toContain(moveId);
});

it.each(['frustration', 'return', 'struggle', 'hidden_power', 'dynamic_punch_plus'])(
  'has the move %s',
  moveId => {
    expect(catalog.findMove(moveId)).toBeDefined();
  },
);

it.each(['pikachu', 'unown', 'vivillon'])('folds the cosmetic forms of %s', speciesId => {
  expect(catalog.listForms(speciesId)).toHaveLength(1);
});
