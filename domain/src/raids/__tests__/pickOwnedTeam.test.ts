import { generateVariedCollection } from '../../../../dev/samples/generateVariedCollection.ts';
import type { Creature, MegaForm } from '../../collection/index.ts';
import { pickOwnedTeam, rankCounters } from '../index.ts';
import {
  buildBoss,
  buildCopies,
  buildCreature,
  catalog,
  gigantamaxCharizard,
  rayquaza,
} from './fixtures.ts';

const ICE_MOVES = { fast: 'powder_snow', charged: ['avalanche'] };
const MEGA: MegaForm = { kind: 'mega', megaLevel: 1, screenshotUri: null };

const pickTeam = (creatures: Creature[]) => pickOwnedTeam(catalog, rayquaza, creatures);
const pickOne = (creature: Creature) => pickTeam([creature]).picks[0];

describe('picks', () => {
  it('are empty for an empty collection', () => {
    expect(pickTeam([])).toEqual({ picks: [], trainerCount: null, improvement: null });
  });

  it('equal the six best creatures when each is rated alone', () => {
    const creatures = generateVariedCollection(catalog, 150).map(creature => ({
      ...creature,
      megaForms: [],
    }));
    const expectedPicks = creatures
      .flatMap(creature => pickTeam([creature]).picks)
      .sort((first, second) => second.score - first.score)
      .slice(0, 6);
    expect(pickTeam(creatures).picks).toEqual(expectedPicks);
  });

  it("score an ideal copy as the catalog's list does", () => {
    const counters = rankCounters(catalog, rayquaza);
    const listed = counters.find(({ speciesId, shadow }) => speciesId === 'mamoswine' && shadow);
    const pick = pickOne(buildCreature('mamoswine', { ...ICE_MOVES, status: ['shadow'] }));
    expect(pick.score).toBe(listed?.score);
  });

  it('give a copy of the best counter a share of 1', () => {
    expect(pickOne(buildCreature('kyurem', { form: 'white' })).shareOfBest).toBe(1);
  });

  it('keep the saved moves', () => {
    const pick = pickOne(buildCreature('mamoswine', { fast: 'mud_slap', charged: ['bulldoze'] }));
    expect(pick).toMatchObject({ fast: 'mud_slap', charged: 'bulldoze', isEstimate: false });
  });

  it('use the better of two charged moves', () => {
    const creature = buildCreature('mamoswine', { charged: ['bulldoze', 'avalanche'] });
    expect(pickOne(creature).charged).toBe('avalanche');
  });

  it('count the Best Buddy level', () => {
    expect(pickOne(buildCreature('mamoswine', { level: 30, isBuddy: true })).score).toBe(
      pickOne(buildCreature('mamoswine', { level: 31 })).score,
    );
  });

  it('skip a species outside the catalog', () => {
    expect(pickTeam([buildCreature('missingno')]).picks).toEqual([]);
  });
});

describe('estimates', () => {
  it('assume the best non-elite moves', () => {
    const { picks } = pickOwnedTeam(catalog, buildBoss('kartana', '5'), [
      buildCreature('charizard'),
    ]);
    expect(picks[0]).toMatchObject({
      charged: 'overheat',
      assumedFields: ['fast', 'charged'],
      isEstimate: true,
    });
  });

  it('assume IV 10', () => {
    expect(
      pickOne(buildCreature('mamoswine', { ivAtk: null, ivDef: null, ivSta: null })).score,
    ).toBe(pickOne(buildCreature('mamoswine', { ivAtk: 10, ivDef: 10, ivSta: 10 })).score);
  });

  it('derive an unknown level from the CP', () => {
    expect(pickOne(buildCreature('mamoswine', { level: null, cp: 3328 })).score).toBe(
      pickOne(buildCreature('mamoswine')).score,
    );
  });

  it('treat a move that the species cannot learn as unknown', () => {
    const creature = buildCreature('mamoswine', { ...ICE_MOVES, fast: 'ember' });
    expect(pickOne(creature).assumedFields).toEqual(['fast']);
  });
});

describe('Megas', () => {
  it('appear at most once', () => {
    const { picks } = pickTeam(buildCopies(7, 'gardevoir', { megaForms: [MEGA] }));
    expect(picks.map(pick => pick.form)).toEqual(['mega', ...Array(5).fill('normal')]);
  });

  it('replace their own base form', () => {
    expect(pickTeam([buildCreature('gardevoir', { megaForms: [MEGA] })]).picks).toHaveLength(1);
  });

  it('need an earlier Mega Evolution', () => {
    const creature = buildCreature('gardevoir', { megaForms: [{ ...MEGA, megaLevel: 0 }] });
    expect(pickOne(creature).form).toBe('normal');
  });

  it('stay out when six others are better', () => {
    const beedrill = buildCreature('beedrill', { megaForms: [MEGA] });
    const { picks } = pickTeam([beedrill, ...buildCopies(6, 'mamoswine')]);
    expect(picks.map(pick => pick.speciesId)).not.toContain('beedrill');
  });

  it('score higher at Super Max', () => {
    const getScore = (megaLevel: number) =>
      pickOne(buildCreature('dragonite', { megaForms: [{ ...MEGA, megaLevel }] })).score;
    expect(getScore(4)).toBeGreaterThan(getScore(3));
  });
});

describe('trainerCount', () => {
  it('is 2 for six level 40 Mamoswine against Rayquaza', () => {
    expect(pickTeam(buildCopies(6, 'mamoswine')).trainerCount).toBe(2);
  });

  it('is null when a full lobby is too few', () => {
    expect(pickTeam(buildCopies(6, 'magikarp', { level: 5 })).trainerCount).toBeNull();
  });

  it('is at least 8 for a Super Mega', () => {
    const boss = buildBoss('dragonite', 'super_mega', { form: 'mega' });
    expect(pickOwnedTeam(catalog, boss, buildCopies(6, 'mamoswine')).trainerCount).toBe(8);
  });
});

describe('improvement', () => {
  it('replaces a poor move', () => {
    const creature = buildCreature('mamoswine', { ...ICE_MOVES, charged: ['bulldoze'] });
    expect(pickTeam([creature]).improvement).toMatchObject({
      kind: 'move',
      moveKind: 'charged',
      fromMove: 'bulldoze',
      toMove: 'avalanche',
    });
  });

  it('powers up a creature outside the team', () => {
    const creatures = [...buildCopies(6, 'glaceon'), buildCreature('mamoswine', { level: 1 })];
    expect(pickTeam(creatures).improvement).toMatchObject({
      kind: 'power_up',
      creatureId: 'mamoswine',
      toLevel: 40,
      cost: { stardust: 270_000, candy: 304 },
    });
  });

  it('selects the larger of two gains', () => {
    const creatures = [
      buildCreature('glaceon', { level: 35 }),
      buildCreature('mamoswine', { level: 25 }),
    ];
    expect(pickTeam(creatures).improvement?.creatureId).toBe('mamoswine');
  });

  it('is null for a finished team', () => {
    expect(pickTeam(buildCopies(6, 'mamoswine', ICE_MOVES)).improvement).toBeNull();
  });
});

describe('Max Battles', () => {
  const dynamax: Partial<Creature> = { status: ['dynamax'] };
  const party = [
    buildCreature('blissey', dynamax),
    buildCreature('rhyperior', dynamax),
    buildCreature('blastoise', dynamax),
  ];

  it('exclude creatures that cannot Dynamax', () => {
    expect(pickOwnedTeam(catalog, gigantamaxCharizard, [buildCreature('rhyperior')]).picks).toEqual(
      [],
    );
  });

  it('admit Crowned Zacian without a tag', () => {
    const zacian = buildCreature('zacian', { form: 'crowned_sword' });
    expect(pickOwnedTeam(catalog, gigantamaxCharizard, [zacian]).picks).toHaveLength(1);
  });

  it('give each creature one role', () => {
    const { picks } = pickOwnedTeam(catalog, gigantamaxCharizard, party);
    expect(picks.map(pick => [pick.creatureId, pick.maxBattle?.role])).toEqual([
      ['rhyperior', 'attacker'],
      ['blissey', 'tank'],
      ['blastoise', 'attacker'],
    ]);
  });

  it('need one trainer for a one-star boss', () => {
    expect(pickOwnedTeam(catalog, buildBoss('charmander', 'max_1'), party).trainerCount).toBe(1);
  });

  it('need more than one group for a Gigantamax boss', () => {
    expect(pickOwnedTeam(catalog, gigantamaxCharizard, party).trainerCount).toBeGreaterThan(4);
  });

  it('suggest the fast move that gives the best Max Attack', () => {
    const rhyperior = buildCreature('rhyperior', { ...dynamax, fast: 'mud_slap' });
    const { improvement } = pickOwnedTeam(catalog, gigantamaxCharizard, [rhyperior]);
    expect(improvement).toMatchObject({ kind: 'move', toMove: 'smack_down' });
  });
});
