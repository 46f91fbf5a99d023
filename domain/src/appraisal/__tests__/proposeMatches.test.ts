import { decideForBatch, proposeMatches } from '../index.ts';
import { createItem, createSaved, IVS, OTHER_IVS } from './fixtures.ts';

const item = createItem('scan');
const otherItem = createItem('other', { ivs: OTHER_IVS });
const THIRD_IVS = { ivAtk: 1, ivDef: 1, ivSta: 1 };

describe('proposeMatches', () => {
  it.each([
    ['equal', IVS],
    ['unknown', {}],
    ['partly known and equal', { ivAtk: IVS.ivAtk }],
  ])('updates a creature whose IVs are %s', (_, ivs) => {
    expect(proposeMatches([item], [createSaved('saved', ivs)]).scan).toEqual({
      kind: 'update',
      creatureId: 'saved',
    });
  });

  it('lets the player choose when the saved IVs differ', () => {
    expect(proposeMatches([item], [createSaved('saved', OTHER_IVS)]).scan).toEqual({
      kind: 'choose',
      reason: 'different_ivs',
      candidateIds: ['saved'],
    });
  });

  it('lets the player choose when several creatures match equally', () => {
    expect(proposeMatches([item], [createSaved('a'), createSaved('b')]).scan).toEqual({
      kind: 'choose',
      reason: 'several_candidates',
      candidateIds: ['a', 'b'],
    });
  });

  it('prefers the one creature with equal IVs', () => {
    const creatures = [createSaved('a'), createSaved('b', IVS), createSaved('c', OTHER_IVS)];
    expect(proposeMatches([item], creatures).scan).toEqual({ kind: 'update', creatureId: 'b' });
  });

  it.each([{ speciesId: 'lapras' }, { caughtDate: '2024-05-02' }])('does not match %j', values => {
    expect(proposeMatches([item], [createSaved('saved', values)]).scan).toEqual({ kind: 'create' });
  });

  it('never matches an unknown date', () => {
    const undatedItem = createItem('scan', {}, { printedDate: null });
    const undated = createSaved('saved', { ...IVS, caughtDate: null });
    expect(proposeMatches([undatedItem], [undated]).scan).toEqual({ kind: 'create' });
  });

  it('gives a creature to the screenshot with its IVs, whatever the order', () => {
    expect(proposeMatches([otherItem, item], [createSaved('saved', IVS)])).toEqual({
      other: { kind: 'create' },
      scan: { kind: 'update', creatureId: 'saved' },
    });
  });

  it('updates a creature with unknown IVs from only one of two different screenshots', () => {
    expect(proposeMatches([item, otherItem], [createSaved('saved')]).other).toEqual({
      kind: 'create',
    });
  });

  it('treats a second screenshot with the same IVs as a duplicate', () => {
    expect(proposeMatches([item, createItem('later', { level: 26 })], []).later).toEqual({
      kind: 'duplicate',
      itemId: 'scan',
    });
  });
});

describe('decideForBatch', () => {
  it('keeps both for every open choice', () => {
    const proposals = proposeMatches([item], [createSaved('a'), createSaved('b')]);
    expect(decideForBatch(proposals, {}, 'keep_both')).toEqual({ scan: { action: 'keep_both' } });
  });

  it('skips a scan with several candidates on update', () => {
    const proposals = proposeMatches([item], [createSaved('a'), createSaved('b')]);
    expect(decideForBatch(proposals, {}, 'update')).toEqual({});
  });

  it('updates a creature from one scan only', () => {
    const proposals = proposeMatches([item, otherItem], [createSaved('saved', THIRD_IVS)]);
    expect(decideForBatch(proposals, {}, 'update')).toEqual({
      scan: { action: 'update', creatureId: 'saved' },
    });
  });

  it('leaves an earlier decision as it is', () => {
    const proposals = proposeMatches([item], [createSaved('saved', OTHER_IVS)]);
    const decisions = { scan: { action: 'keep_both' } } as const;
    expect(decideForBatch(proposals, decisions, 'update')).toEqual(decisions);
  });
});
