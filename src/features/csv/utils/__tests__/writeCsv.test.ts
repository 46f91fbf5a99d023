import { randomUUID } from 'node:crypto';
import {
  createCreature,
  updateCreature,
  type CreatureChanges,
} from '../../../../../domain/src/index.ts';
import { writeCsv } from '..';
import { NOW_MS, planText } from './csvFixtures';

const CREATED_MS = Date.UTC(2026, 4, 1);

function createSavedCreature(values: CreatureChanges = {}) {
  return createCreature(
    { speciesId: 'charizard', form: 'normal', ...values },
    randomUUID(),
    CREATED_MS,
  );
}

it('imports back every field, with the import time as updatedAt', async () => {
  const creatures = [
    createSavedCreature({ speciesId: 'futuremon', form: 'lunar' }),
    createSavedCreature({
      nickname: 'リザ, "X"',
      cp: 2889,
      hp: 158,
      level: 39.5,
      ivAtk: 0,
      ivDef: 14,
      ivSta: 15,
      fast: 'fire_spin',
      charged: ['blast_burn', 'return'],
      status: ['lucky', 'shiny', 'purified', 'gigantamax'],
      caughtDate: '2024-05-01',
      isBuddy: true,
      needsDetails: true,
      megaForms: [
        { kind: 'mega_x', megaLevel: 0, screenshotUri: null },
        { kind: 'mega_y', megaLevel: 4, screenshotUri: '/media/1' },
      ],
    }),
  ];
  const updatedAt = new Date(NOW_MS).toISOString();
  const { added } = await planText(await writeCsv(creatures));
  expect(added).toEqual(creatures.map(creature => ({ ...creature, updatedAt })));
});

it.each(['=1+1', '+1', '-', '@SUM(A1)', '007', '1/2'])(
  'writes the nickname %s as text',
  async nickname => {
    expect(await writeCsv([createSavedCreature({ nickname })])).toContain(`,"'${nickname}",`);
  },
);

it.each(['=1+1', "'=1+1", "'", ' padded ', '?', '-', '007'])(
  'imports the nickname %j back',
  async nickname => {
    const { added } = await planText(await writeCsv([createSavedCreature({ nickname })]));
    expect(added[0].nickname).toBe(nickname);
  },
);

describe('importing an export into its own collection', () => {
  const saved = createSavedCreature({ nickname: 'Blaze' });

  it('changes nothing', async () => {
    expect((await planText(await writeCsv([saved]), [saved])).unchangedCount).toBe(1);
  });

  it('applies an edit made in a spreadsheet', async () => {
    const text = (await writeCsv([saved])).replace('Blaze', 'Ember');
    expect((await planText(text, [saved])).updated).toMatchObject([
      { after: { nickname: 'Ember' } },
    ]);
  });

  it('skips a row whose creature was edited after the export', async () => {
    const edited = updateCreature(saved, { nickname: 'Ember' }, NOW_MS);
    const { skipped } = await planText(await writeCsv([saved]), [edited]);
    expect(skipped).toEqual([{ line: 2, code: 'saved_is_newer' }]);
  });

  it('skips a repeated id', async () => {
    const { skipped } = await planText(await writeCsv([saved, saved]), [saved]);
    expect(skipped).toEqual([{ line: 3, code: 'duplicate_id' }]);
  });
});

it('keeps the saved buddy as the only one', async () => {
  const text = await writeCsv([createSavedCreature({ isBuddy: true })]);
  const plan = await planText(text, [createSavedCreature({ isBuddy: true })]);
  expect(plan).toMatchObject({ added: [{ isBuddy: false }], updated: [] });
});
