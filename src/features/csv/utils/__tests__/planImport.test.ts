import fc from 'fast-check';
import type { Creature } from '../../../../../domain/src/index.ts';
import { createPokeGenieCsv, LEVEL_20, MEGA_X, planText, UNKNOWN_IVS } from './csvFixtures';

const NO_DATE = { 'Catch Date': '' };
const NO_CHANGES = { added: [], updated: [] };

async function importText(text: string, savedCreatures: Creature[] = []): Promise<Creature[]> {
  const { added, updated } = await planText(text, savedCreatures);
  const applyUpdate = (saved: Creature) =>
    updated.find(({ before }) => before === saved)?.after ?? saved;
  return [...savedCreatures.map(applyUpdate), ...added];
}

it('keeps identical rows as separate creatures', async () => {
  expect(await importText(createPokeGenieCsv({}, {}))).toHaveLength(2);
});

it('keeps creatures that share only a species and a date separate', async () => {
  const saved = await importText(createPokeGenieCsv({}));
  const plan = await planText(createPokeGenieCsv({ ...LEVEL_20, ...UNKNOWN_IVS }), saved);
  expect(plan).toMatchObject({ added: [{ level: 20 }], updated: [] });
});

it('adds only the copies that the collection lacks', async () => {
  const saved = await importText(createPokeGenieCsv({}));
  expect(await planText(createPokeGenieCsv({}, {}), saved)).toMatchObject({
    added: [{}],
    unchangedCount: 1,
  });
});

it('updates a creature that was powered up', async () => {
  const [saved] = await importText(createPokeGenieCsv(LEVEL_20));
  const { updated } = await planText(createPokeGenieCsv({}), [saved]);
  expect(updated).toMatchObject([{ before: saved, after: { id: saved.id, level: 40, cp: 2889 } }]);
});

it('does not lower a level from an older export', async () => {
  const saved = await importText(createPokeGenieCsv({}));
  expect(await planText(createPokeGenieCsv(LEVEL_20), saved)).toMatchObject(NO_CHANGES);
});

it('fills in IVs that a later scan resolved', async () => {
  const saved = await importText(createPokeGenieCsv({ ...UNKNOWN_IVS, ...NO_DATE }));
  expect(await importText(createPokeGenieCsv({}), saved)).toMatchObject([
    { ivAtk: 15, needsDetails: false },
  ]);
});

it('keeps what the player added since the first import', async () => {
  const text = createPokeGenieCsv(UNKNOWN_IVS);
  const [saved] = await importText(text);
  const edited: Creature = {
    ...saved,
    nickname: 'Blaze',
    ivAtk: 15,
    status: ['shiny'],
    isBuddy: true,
  };
  expect(await planText(text, [edited])).toMatchObject(NO_CHANGES);
});

it('attaches a Mega row to a saved creature', async () => {
  const saved = await importText(createPokeGenieCsv({}));
  expect(await importText(createPokeGenieCsv(MEGA_X), saved)).toMatchObject([
    { megaForms: [{ kind: 'mega_x' }] },
  ]);
});

it('changes nothing when any file is imported a second time', async () => {
  const overrides = [
    UNKNOWN_IVS,
    NO_DATE,
    LEVEL_20,
    MEGA_X,
    { Lucky: 1 },
    { 'Quick Move': '' },
    { 'Charge Move': 'Overheat' },
    { 'Shadow/Purified': 1 },
  ];
  const anyRow = fc.subarray<object>(overrides).map(parts => Object.assign({}, ...parts));
  const anyFile = fc
    .array(anyRow, { minLength: 1, maxLength: 6 })
    .map(rows => createPokeGenieCsv(...rows));
  const property = fc.asyncProperty(anyFile, anyFile, async (earlierText, text) => {
    const saved = await importText(text, await importText(earlierText));
    expect(await planText(text, saved)).toMatchObject(NO_CHANGES);
  });
  await fc.assert(property, { seed: 20270110, numRuns: 40 });
}, 60_000);
