import type { Creature } from '../../collection/index.ts';
import { planImport, type ImportItem, type MatchDecisions } from '../index.ts';
import { catalog, createItem, createSaved, getStats, IVS, NOW_MS, OTHER_IVS } from './fixtures.ts';

const UPDATE_SAVED = { action: 'update', creatureId: 'saved' } as const;

function planCreatures(items: ImportItem[], creatures: Creature[], decisions: MatchDecisions = {}) {
  const plan = planImport({ items, creatures, decisions, catalog, nowMs: NOW_MS });
  return plan.map(planned => planned.creature);
}

describe('new creatures', () => {
  it('saves the scanned values', () => {
    expect(planCreatures([createItem('scan', {}, { isLucky: true })], [])).toMatchObject([
      { id: 'scan', ...getStats({}), ...IVS, status: ['lucky'], needsDetails: false },
    ]);
  });

  it.each([
    ['HP', createItem('scan', {}, { hpReadings: [] })],
    ['date', createItem('scan', {}, { printedDate: null })],
    ['form', createItem('scan', { speciesId: 'stunfisk' })],
  ])('needs details when the %s is unread', (_, item) => {
    expect(planCreatures([item], [])[0]!.needsDetails).toBe(true);
  });

  it('saves a boosted Best Buddy with its level 50 values', () => {
    expect(planCreatures([createItem('scan', { level: 51 })], [])).toMatchObject([
      getStats({ level: 50 }),
    ]);
  });

  it('keeps the higher level of two screenshots of one creature', () => {
    const items = [createItem('after', { level: 26 }), createItem('before')];
    expect(planCreatures(items, [])).toMatchObject([getStats({ level: 26 })]);
  });
});

describe('updates', () => {
  it('saves a match as a new creature when the player keeps both', () => {
    const decisions = { scan: { action: 'keep_both' } } as const;
    expect(planCreatures([createItem('scan')], [createSaved('saved')], decisions)).toMatchObject([
      { id: 'scan' },
    ]);
  });

  it('keeps what a scan cannot see', () => {
    const unseen: Partial<Creature> = {
      nickname: 'Sleepy',
      fast: 'lick',
      charged: ['body_slam'],
      status: ['shiny', 'dynamax'],
      megaForms: [{ kind: 'mega', megaLevel: 3, screenshotUri: '/media/1' }],
    };
    expect(planCreatures([createItem('scan')], [createSaved('saved', unseen)])).toMatchObject([
      { id: 'saved', ...getStats({}), ...unseen },
    ]);
  });

  it('keeps the saved form when it is one of the candidates', () => {
    const saved = createSaved('saved', { speciesId: 'stunfisk', form: 'galar' });
    expect(planCreatures([createItem('scan', { speciesId: 'stunfisk' })], [saved])).toMatchObject([
      { form: 'galar', needsDetails: false },
    ]);
  });

  it('keeps the saved HP when it is unread and the level is the same', () => {
    const saved = createSaved('saved', { ...IVS, ...getStats({}) });
    const item = createItem('scan', {}, { hpReadings: [] });
    expect(planCreatures([item], [saved])[0]!.hp).toBe(saved.hp);
  });

  it('drops the saved HP when it is unread after a power-up', () => {
    const saved = createSaved('saved', { ...IVS, ...getStats({ level: 20 }) });
    const item = createItem('scan', {}, { hpReadings: [] });
    expect(planCreatures([item], [saved])[0]!.hp).toBeNull();
  });

  it("does not take the buddy's boost for a power-up", () => {
    const saved = createSaved('saved', { ...IVS, ...getStats({}), isBuddy: true });
    expect(planCreatures([createItem('scan', { level: 26 })], [saved])).toMatchObject([
      getStats({}),
    ]);
  });

  it('replaces different IVs after the player chose Update', () => {
    const saved = createSaved('saved', OTHER_IVS);
    expect(planCreatures([createItem('scan')], [saved], { scan: UPDATE_SAVED })).toMatchObject([
      { id: 'saved', ...IVS },
    ]);
  });

  it('keeps both without a decision', () => {
    const saved = createSaved('saved', OTHER_IVS);
    expect(planCreatures([createItem('scan')], [saved])).toMatchObject([{ id: 'scan' }]);
  });

  it('never writes two screenshots with different IVs to one record', () => {
    const items = [createItem('first'), createItem('second', { ivs: OTHER_IVS })];
    const decisions = { first: UPDATE_SAVED, second: UPDATE_SAVED };
    expect(planCreatures(items, [createSaved('saved', { ivAtk: 0 })], decisions)).toMatchObject([
      { id: 'saved', ...IVS },
      { id: 'second', ...OTHER_IVS },
    ]);
  });
});

describe('Mega screenshots', () => {
  const charizard = { speciesId: 'charizard' };
  const megaItem = {
    ...createItem('mega', { ...charizard, form: 'mega_x', level: 40 }),
    megaScreenshotUri: 'file:///mega.jpg',
  };

  it('attaches to its Mega form and keeps the Mega Level', () => {
    const megaForms = [{ kind: 'mega_x' as const, megaLevel: 3, screenshotUri: null }];
    const saved = createSaved('saved', { ...charizard, megaForms });
    expect(planCreatures([megaItem], [saved])[0]!.megaForms).toEqual([
      { kind: 'mega_x', megaLevel: 3, screenshotUri: 'file:///mega.jpg' },
    ]);
  });

  it('never overwrites the base CP', () => {
    const saved = createSaved('saved', { ...charizard, ...IVS, ...getStats(charizard) });
    expect(planCreatures([megaItem], [saved])).toMatchObject([getStats(charizard)]);
  });

  it.each([
    ['IVs', { ivs: null }],
    ['CP', { cpReadings: [] }],
  ])('keeps the base CP when unread %s hides which form it is', (_, overrides) => {
    const saved = createSaved('saved', { ...charizard, ...IVS, ...getStats(charizard) });
    const item = createItem('mega', { ...charizard, form: 'mega_x', level: 40 }, overrides);
    expect(planCreatures([item], [saved])).toMatchObject([getStats(charizard)]);
  });

  it('creates the base creature with computed base values', () => {
    expect(planCreatures([megaItem], [])).toMatchObject([
      { form: 'normal', ...getStats({ ...charizard, level: 40 }) },
    ]);
  });

  it('leaves the base values unknown when Super Max may add levels', () => {
    const item = createItem('mega', { speciesId: 'mewtwo', form: 'mega_y', level: 42 });
    expect(planCreatures([item], [])).toMatchObject([
      { cp: null, level: null, needsDetails: true },
    ]);
  });
});
