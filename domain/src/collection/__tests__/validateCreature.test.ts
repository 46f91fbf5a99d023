import { createCreatureValues, validateCreature, type CreatureValues } from '../../index.ts';

const TODAY = '2027-01-10';

function validate(values: Partial<CreatureValues>) {
  return validateCreature(
    createCreatureValues({ speciesId: 'eevee', form: 'normal', ...values }),
    TODAY,
  );
}

it('accepts a creature of which only the species is known', () => {
  expect(validate({})).toEqual({});
});

it('accepts values at the limits', () => {
  expect(validate({ ivAtk: 0, ivDef: 15, level: 51, cp: 10, caughtDate: TODAY })).toEqual({});
});

it.each([
  ['speciesId', '', 'required'],
  ['form', 'mega_x', 'mega_form'],
  ['ivAtk', 16, 'out_of_range'],
  ['ivDef', -1, 'out_of_range'],
  ['ivSta', 7.5, 'invalid_step'],
  ['level', 20.3, 'invalid_step'],
  ['level', 51.5, 'out_of_range'],
  ['cp', NaN, 'not_a_number'],
  ['hp', 0, 'out_of_range'],
  ['nickname', 'x'.repeat(41), 'too_long'],
  ['nickname', 'a\u0000', 'invalid_character'],
  ['caughtDate', '2025-02-29', 'invalid_date'],
  ['caughtDate', '1/2/2025', 'invalid_date'],
  ['caughtDate', '2006-07-06', 'date_too_early'],
  ['caughtDate', '2027-01-11', 'date_in_future'],
  ['charged', ['dig', 'swift', 'return'], 'too_many'],
  ['charged', ['dig', 'dig'], 'duplicate'],
  ['status', ['shadow', 'purified'], 'shadow_and_purified'],
  ['megaForms', [{ kind: 'mega', megaLevel: 5, screenshotUri: null }], 'out_of_range'],
])('rejects %s %j with %s', (field, value, code) => {
  expect(validate({ [field]: value })).toEqual({ [field]: code });
});
