import { readCsv } from '..';
import {
  catalog,
  createCalcyCsv,
  createPokeGenieCsv,
  LEVEL_20,
  MEGA_X,
  readValues,
  UNKNOWN_IVS,
} from './csvFixtures';

describe('a Poke Genie export', () => {
  const readRow = async (cells = {}) => (await readValues(createPokeGenieCsv(cells)))[0];

  it('yields the values of a row', async () => {
    expect(await readRow({ Lucky: 1, 'Shadow/Purified': 2 })).toEqual({
      speciesId: 'charizard',
      form: 'normal',
      nickname: null,
      cp: 2889,
      hp: 158,
      level: 40,
      ivAtk: 15,
      ivDef: 15,
      ivSta: 15,
      fast: 'fire_spin',
      charged: ['blast_burn'],
      status: ['purified', 'lucky'],
      caughtDate: '2024-05-21',
      isBuddy: false,
      megaForms: [],
    });
  });

  it('leaves estimated IVs unknown', async () => {
    expect(await readRow(UNKNOWN_IVS)).toMatchObject({ ivAtk: null, ivDef: null, ivSta: null });
  });

  it('leaves a level range unknown', async () => {
    expect((await readRow({ ...UNKNOWN_IVS, 'Level Max': 41 })).level).toBeNull();
  });

  it.each([
    [618, 'Galarian', 'galar'],
    [713, 'Hisui', 'hisui'],
    [718, '10%', 'ten_percent'],
    [710, 'Super', 'super'],
    [487, 'Altered', 'normal'],
    [150, 'Armored', 'armored'],
  ])('reads dex %i with form %s as %s', async (dex, Form, form) => {
    expect((await readRow({ 'Pokemon Number': dex, Form })).form).toBe(form);
  });

  it.each([
    ['Sirfetch’d', 'sirfetchd'],
    ["Farfetch'd", 'farfetchd'],
    ['リザードン', 'charizard'],
  ])('finds %s by name without a dex number', async (Name, speciesId) => {
    expect((await readRow({ Name, 'Pokemon Number': '' })).speciesId).toBe(speciesId);
  });

  it('picks the Weather Ball that the species can learn', async () => {
    const cells = { 'Pokemon Number': 186, 'Charge Move': 'Weather Ball' };
    expect((await readRow(cells)).charged).toEqual(['weather_ball_water']);
  });

  it('imports a row with an unknown move and reports the move', async () => {
    const contents = await readCsv(createPokeGenieCsv({ 'Quick Move': 'Zap' }), catalog);
    expect(contents.creatures[0].values.fast).toBeNull();
    expect(contents.ignoredValues).toEqual([{ line: 2, column: 'Quick Move', value: 'Zap' }]);
  });

  it.each([
    [{ 'Atk IV': 16 }, { code: 'invalid_value', column: 'Atk IV', value: '16' }],
    [{ CP: '#N/A' }, { code: 'invalid_value', column: 'CP', value: '#N/A' }],
    [
      { 'Catch Date': '2/30/2024' },
      { code: 'invalid_value', column: 'Catch Date', value: '2/30/2024' },
    ],
    [
      { Name: 'Nidoran', 'Pokemon Number': '' },
      { code: 'unknown_species', value: 'Nidoran' },
    ],
    [
      { Form: 'Mega Q', CP: 5000 },
      { code: 'unknown_form', value: 'Mega Q' },
    ],
    [{ 'Level Min': '40,0' }, { code: 'column_count', expectedCount: 18, actualCount: 19 }],
  ])('skips only the row with %j', async (cells, reason) => {
    const { creatures, skipped } = await readCsv(createPokeGenieCsv({}, cells), catalog);
    expect(skipped).toEqual([{ line: 3, ...reason }]);
    expect(creatures).toHaveLength(1);
  });
});

describe('a Mega row', () => {
  const megaX = { kind: 'mega_x', megaLevel: 1, screenshotUri: null };

  it('becomes the base creature with the base CP', async () => {
    expect(await readValues(createPokeGenieCsv(MEGA_X))).toMatchObject([
      { form: 'normal', cp: 2889, megaForms: [megaX] },
    ]);
  });

  it('attaches to a later row of the base creature', async () => {
    expect(await readValues(createPokeGenieCsv(MEGA_X, {}))).toMatchObject([
      { megaForms: [megaX] },
    ]);
  });

  it('attaches by level and HP when its IVs are unknown', async () => {
    const values = await readValues(createPokeGenieCsv({}, { ...MEGA_X, ...UNKNOWN_IVS }));
    expect(values).toMatchObject([{ cp: 2889, megaForms: [megaX] }]);
  });

  it('merges with a scan at a lower level and keeps the higher one', async () => {
    const values = await readValues(createPokeGenieCsv(MEGA_X, { ...MEGA_X, ...LEVEL_20 }));
    expect(values).toMatchObject([{ level: 40, cp: 2889 }]);
  });

  it('stays apart from a creature with other IVs', async () => {
    expect(await readValues(createPokeGenieCsv({ 'Atk IV': 1 }, MEGA_X))).toHaveLength(2);
  });
});

describe('a Calcy IV export', () => {
  const readRow = async (cells = {}) => (await readValues(createCalcyCsv(cells)))[0];

  it('reads its placeholders as unknown', async () => {
    expect(await readRow()).toMatchObject({
      nickname: null,
      fast: null,
      caughtDate: null,
      status: [],
    });
  });

  it('reads the form and status from the name', async () => {
    const values = await readRow({ Name: 'Meowth Galarian Shadow' });
    expect(values).toMatchObject({ form: 'galar', status: ['shadow'] });
  });

  it('recognizes an unlabelled Alolan Meowth by its CP', async () => {
    expect((await readRow({ CP: 455 })).form).toBe('alola');
  });

  it('leaves averaged IVs unknown even when they are whole numbers', async () => {
    expect((await readRow({ 'Unique?': 0 })).ivAtk).toBeNull();
  });

  it('leaves the level unknown when several are possible', async () => {
    expect((await readRow({ 'Unique?': 0, possibleLevels: '"20.0, 20.5"' })).level).toBeNull();
  });

  it('reads the Dynamax tag', async () => {
    expect((await readRow({ Dynamax: 'D' })).status).toEqual(['dynamax']);
  });

  it('skips an ancestor scan', async () => {
    const { skipped } = await readCsv(createCalcyCsv({ 'Ancestor?': 1 }), catalog);
    expect(skipped).toEqual([{ line: 2, code: 'earlier_scan' }]);
  });
});
