import { buildCreature } from '../../../../dev/samples/buildCreature';
import { getBundledCatalog } from '../../../../domain/src';
import { changeSpecies } from '../utils/changeSpecies';
import { deriveStatTexts, needsValueCheck } from '../utils/deriveStats';
import { convertToFormValues, parseFormValues, parseNumberText } from '../utils/formValues';

const catalog = getBundledCatalog();
const findSpecies = speciesId => catalog.findSpecies({ speciesId, form: 'normal' });
const charizard = findSpecies('charizard');
const NEW_VALUES = convertToFormValues({ speciesId: 'charizard', form: 'normal' });
const SAVED_VALUES = convertToFormValues(buildCreature());
const PERFECT_IV_TEXTS = { ivAtk: '15', ivDef: '15', ivSta: '15' };

function deriveAfterTyping(initialValues, texts) {
  const values = { ...initialValues, ...texts };
  return deriveStatTexts(charizard, { values, initialValues, enteredFields: Object.keys(texts) });
}

test.each([
  ['', null],
  [' 15 ', 15],
  ['20,5', 20.5],
  ['１５', 15],
  ['1e1', NaN],
  ['-1', NaN],
])('the number text "%s" is %s', (text, expected) => {
  expect(parseNumberText(text)).toBe(expected);
});

test('blank fields are unknown, not 0', () => {
  expect(parseFormValues(NEW_VALUES)).toMatchObject({
    cp: null,
    level: null,
    ivAtk: null,
    nickname: null,
  });
});

test('the IVs and the CP give the level and HP', () => {
  expect(deriveAfterTyping(NEW_VALUES, { ...PERFECT_IV_TEXTS, cp: '2889' })).toEqual({
    level: '40',
    hp: '158',
  });
});

test('a new level replaces the saved CP and HP', () => {
  expect(deriveAfterTyping(SAVED_VALUES, { level: '20' })).toEqual({ cp: '1651', hp: '120' });
});

test('a CP that fits no level keeps the saved level', () => {
  expect(deriveAfterTyping(SAVED_VALUES, { cp: '2880' })).toMatchObject({ level: '40' });
});

test.each([{ ivAtk: '3' }, { hp: '120' }])('typing %j keeps the saved CP', texts => {
  expect(deriveAfterTyping(SAVED_VALUES, texts)).toMatchObject({ cp: '2889' });
});

test('an invalid level derives nothing', () => {
  expect(deriveAfterTyping(NEW_VALUES, { ...PERFECT_IV_TEXTS, level: '99' })).toEqual({
    cp: '',
    hp: '',
  });
});

test('invalid stats do not ask to check values', () => {
  expect(needsValueCheck(charizard, { ...buildCreature(), level: 99 })).toBe(false);
});

test('another species keeps only the moves that it can know', () => {
  const creature = buildCreature({
    speciesId: 'charmeleon',
    fast: 'fire_fang',
    charged: ['flamethrower'],
  });

  expect(changeSpecies(catalog, creature, charizard)).toMatchObject({
    fast: null,
    charged: ['flamethrower'],
  });
});

test('choosing the same species keeps a move that the catalog lacks', () => {
  expect(changeSpecies(catalog, buildCreature({ fast: 'new_move' }), charizard)).toEqual({});
});
