import { matchSpeciesName, resolveAppraisal } from '../index.ts';
import { catalog, CONTEXT, createEvidence, getStats, IVS } from './fixtures.ts';

const { cp, hp } = getStats({});

function resolveSnorlax(overrides: Parameters<typeof createEvidence>[1]) {
  return resolveAppraisal(createEvidence({}, overrides), CONTEXT);
}

describe('CP, HP and level', () => {
  it('solves the level of a legible screenshot and asks for nothing', () => {
    expect(resolveSnorlax({})).toMatchObject({ cp, hp, level: 25, ivs: IVS, unreadFields: [] });
  });

  it('takes the CP reading that fits the formula over a more frequent one', () => {
    expect(resolveSnorlax({ cpReadings: [cp + 6, cp + 6, cp] }).cp).toBe(cp);
  });

  it('asks only for a hidden HP and offers the computed value', () => {
    expect(resolveSnorlax({ hpReadings: [] })).toMatchObject({
      hp: null,
      suggestedHp: hp,
      unreadFields: ['hp'],
    });
  });

  it('derives a covered CP that HP determines', () => {
    expect(resolveSnorlax({ cpReadings: [] })).toMatchObject({ cp, isCpDerived: true });
  });

  it('derives nothing from a single HP reading', () => {
    expect(resolveSnorlax({ cpReadings: [], hpReadings: [hp] }).unreadFields).toEqual(['cp', 'hp']);
  });

  it('leaves CP and HP unread when they fit different levels', () => {
    const otherHp = getStats({ level: 10 }).hp;
    expect(resolveSnorlax({ hpReadings: [otherHp, otherHp] }).unreadFields).toEqual(['cp', 'hp']);
  });

  it('leaves the IVs unread when only other IVs explain CP and HP', () => {
    expect(resolveSnorlax({ ivs: { ...IVS, ivAtk: 9 } }).ivs).toBeNull();
  });

  it('asks only for the IVs when the bars have not settled', () => {
    expect(resolveSnorlax({ ivs: null })).toMatchObject({ level: null, unreadFields: ['ivs'] });
  });

  it('recognizes the Best Buddy boost above level 50', () => {
    expect(resolveAppraisal(createEvidence({ level: 51 }), CONTEXT).hasBuddyBoost).toBe(true);
  });
});

describe('forms', () => {
  it('selects the only form that fits', () => {
    const evidence = createEvidence({ speciesId: 'mr_mime', form: 'galar' });
    expect(resolveAppraisal(evidence, CONTEXT).form).toBe('galar');
  });

  it('asks for the form when several fit', () => {
    expect(resolveAppraisal(createEvidence({ speciesId: 'stunfisk' }), CONTEXT)).toMatchObject({
      formCandidates: ['normal', 'galar'],
      unreadFields: ['form'],
    });
  });

  it('recognizes a Mega by its stats and reports the base form', () => {
    const evidence = createEvidence({ speciesId: 'charizard', form: 'mega_y' });
    expect(resolveAppraisal(evidence, CONTEXT)).toMatchObject({
      form: 'normal',
      megaKind: 'mega_y',
    });
  });

  it('does not derive a CP when a Mega has the same HP', () => {
    const evidence = createEvidence({ speciesId: 'charizard' }, { cpReadings: [] });
    expect(resolveAppraisal(evidence, CONTEXT).unreadFields).toEqual(['cp']);
  });
});

describe('species', () => {
  it.each([
    ['mr.mime', 'mr_mime'],
    ['カビコン', 'snorlax'],
    ['mega-charizardx', 'charizard'],
  ])('matches the name %s exactly', (text, speciesId) => {
    expect(matchSpeciesName(text, catalog)).toEqual({ speciesIds: [speciesId], isExact: true });
  });

  it('accepts a misspelled name when CP and HP confirm it', () => {
    expect(resolveSnorlax({ species: matchSpeciesName('snoriax', catalog) }).speciesId).toBe(
      'snorlax',
    );
  });

  it('leaves a misspelled name unread when nothing confirms it', () => {
    const species = matchSpeciesName('snoriax', catalog);
    expect(resolveSnorlax({ species, cpReadings: [] }).speciesId).toBeNull();
  });

  it('tells the two Nidoran apart by their stats', () => {
    const speciesId = catalog.listFormsByDex(32)[0]!.id;
    const evidence = createEvidence(
      { speciesId },
      { species: matchSpeciesName('nidoran?', catalog) },
    );
    expect(resolveAppraisal(evidence, CONTEXT).speciesId).toBe(speciesId);
  });
});

describe('answers', () => {
  it('settles the other fields once the player names the species', () => {
    const evidence = createEvidence({}, { species: { speciesIds: [], isExact: false } });
    expect(resolveAppraisal(evidence, CONTEXT, { speciesId: 'snorlax' }).unreadFields).toEqual([]);
  });

  it('uses the species that the player chose over the scanned one', () => {
    expect(resolveAppraisal(createEvidence(), CONTEXT, { speciesId: 'lapras' }).speciesId).toBe(
      'lapras',
    );
  });

  it('offers both readings of an ambiguous date', () => {
    expect(resolveAppraisal(createEvidence(), { ...CONTEXT, dateOrder: null })).toMatchObject({
      dateCandidates: ['2024-05-01', '2024-01-05'],
      unreadFields: ['caughtDate'],
    });
  });
});
