import { expect, test } from 'vitest';
import { STRONGER_STATS } from '../../domain/src/gameMaster/__tests__/fixtures.ts';
import { formatChanges } from '../src/catalog-import/compare-catalogs.ts';
import { planCatalogImport } from '../src/catalog-import/plan-catalog-import.ts';
import { buildCurrentSnapshot, buildTemplates, FIRST_DEX } from './support/game-master.ts';

const current = buildCurrentSnapshot();

function planImport(templates, { allowsLargeChange = false, ...source } = {}) {
  const defaults = { version: '2030-01-01T00:00:00Z', names: { species: {}, moves: {} } };
  return planCatalogImport({ templates, ...defaults, ...source }, current, allowsLargeChange);
}

const changeFirstSpecies = settings => buildTemplates(100, index => (index === 0 ? settings : {}));
const rebalancedTemplates = buildTemplates(100, () => ({ stats: STRONGER_STATS }));

test('shows a changed value before and after', () => {
  const { changes } = planImport(changeFirstSpecies({ stats: STRONGER_STATS }));

  expect(formatChanges(changes)).toContain('~ mon0/normal baseAtk: 100 -> 200');
});

test('a new form starts as unreleased', () => {
  const { snapshot } = planImport(buildTemplates(101));

  expect(snapshot.species.filter(species => !species.isReleased)).toMatchObject([{ id: 'mon100' }]);
});

test('a species keeps its id when the name files rename it', () => {
  const names = { species: { [FIRST_DEX]: { en: 'Renamed', ja: '新しい名前' } }, moves: {} };

  const { snapshot } = planImport(buildTemplates(100), { names });

  expect(snapshot.species[0]).toMatchObject({ id: 'mon0', name: { ja: '新しい名前' } });
});

test('keeps a form that the source has dropped', () => {
  const { snapshot, problems } = planImport(buildTemplates(99));

  expect(problems).toEqual([]);
  expect(snapshot.species.at(-1)).toEqual(current.species.at(-1));
});

test('refuses a source that lacks many forms', () => {
  expect(planImport(buildTemplates(60)).problems).toEqual(['40 of 100 forms are missing.']);
});

test('refuses a source that has lost its move pools', () => {
  const { problems } = planImport(buildTemplates(100, () => ({ quickMoves: undefined })));

  expect(problems).toEqual(['100 of 100 fast move pools are missing.']);
});

test('refuses a stat outside the plausible range', () => {
  const stats = { ...STRONGER_STATS, baseAttack: 20_000 };

  const { problems } = planImport(changeFirstSpecies({ stats }));

  expect(problems).toEqual([expect.stringContaining('mon0/normal')]);
});

test('refuses a value of the wrong type', () => {
  const stats = { ...STRONGER_STATS, baseAttack: 1.5 };

  expect(() => planImport(changeFirstSpecies({ stats }))).toThrow(/baseAtk/);
});

test('refuses a change to the stats of most forms', () => {
  expect(planImport(rebalancedTemplates).problems).toEqual([
    'The battle values of 100 forms change.',
  ]);
});

test('accepts a rebalance that the operator allows', () => {
  expect(planImport(rebalancedTemplates, { allowsLargeChange: true }).problems).toEqual([]);
});

test('refuses a version that apps would ignore', () => {
  const { problems } = planImport(buildTemplates(100), { version: current.version });

  expect(problems).toEqual([expect.stringContaining('is not later than')]);
});
