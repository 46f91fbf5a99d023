import { canRankCounters, getShareOfBest, listBossMoves, rankCounters } from '../index.ts';
import dialgadex from './dialgadexRankings.json';
import { buildBoss, catalog, formatCounter, gigantamaxCharizard, rayquaza } from './fixtures.ts';
import type { RaidTier } from '../index.ts';

const UNLIMITED_COUNT = 10_000;

describe.each(dialgadex.rankings)(
  'against $speciesId $form',
  ({ speciesId, form, tier, topTen, bestScore }) => {
    const counters = rankCounters(catalog, buildBoss(speciesId, tier as RaidTier, { form }));

    it("has at least 9 of DialgaDex's top 10 in its top 12", () => {
      const topTwelve = counters.slice(0, 12).map(formatCounter);
      const shared = topTen.split(' ').filter(counter => topTwelve.includes(counter));
      expect(shared.length).toBeGreaterThanOrEqual(9);
    });

    it("gives DialgaDex's best counter the same score", () => {
      const counter = counters.find(entry => topTen.startsWith(`${formatCounter(entry)} `));
      expect(counter?.score).toBeCloseTo(bestScore, 1);
    });
  },
);

describe('raid counters', () => {
  it.each([
    rayquaza,
    buildBoss('shuckle', '3'),
    buildBoss('magikarp', '1'),
    buildBoss('ditto', '1'),
  ])('equal the first 30 of an unpruned ranking against $speciesId', boss => {
    const unpruned = rankCounters(catalog, boss, {}, UNLIMITED_COUNT);
    expect(rankCounters(catalog, boss)).toEqual(unpruned.slice(0, 30));
  });

  it('include only released forms and shadows', () => {
    const unreleased = rankCounters(catalog, rayquaza, {}, UNLIMITED_COUNT).filter(counter => {
      const species = catalog.findSpecies(counter);
      return !species?.isReleased || (counter.shadow && !species.shadow?.isReleased);
    });
    expect(unreleased).toEqual([]);
  });

  it('name the type that Hidden Power needs', () => {
    const regigigas = rankCounters(catalog, rayquaza).find(
      ({ speciesId }) => speciesId === 'regigigas',
    );
    expect(regigigas).toMatchObject({ fast: 'hidden_power', hiddenPowerType: 'ice' });
  });

  it('score higher at a higher level', () => {
    const [atLevel50] = rankCounters(catalog, rayquaza, { level: 50 });
    expect(atLevel50.score).toBeGreaterThan(rankCounters(catalog, rayquaza)[0].score);
  });

  it('favour the boosted type in weather', () => {
    const [best] = rankCounters(catalog, buildBoss('dialga', '5'), { weather: 'clear' });
    expect(formatCounter(best)).toBe('groudon/primal');
  });

  it('score a dragon lower when the boss has dragon moves', () => {
    const getScore = (bossFast: string, bossCharged: string) =>
      rankCounters(catalog, rayquaza, { bossFast, bossCharged }).find(
        ({ speciesId }) => speciesId === 'kyurem',
      )!.score;
    expect(getScore('dragon_tail', 'outrage')).toBeLessThan(getScore('air_slash', 'aerial_ace'));
  });

  it("use the moves of the boss's record", () => {
    expect(rankCounters(catalog, { ...rayquaza, moves: ['outrage'] })).toEqual(
      rankCounters(catalog, rayquaza, { bossCharged: 'outrage' }),
    );
  });

  it('score lower against a shadow boss', () => {
    const [best] = rankCounters(catalog, { ...rayquaza, shadow: true });
    expect(best.score).toBeLessThan(rankCounters(catalog, rayquaza)[0].score);
  });
});

describe('Max Battle counters', () => {
  const counters = rankCounters(catalog, gigantamaxCharizard);

  it('include only Dynamax and Gigantamax forms', () => {
    const ineligible = counters.filter(counter => {
      const species = catalog.findSpecies(counter)!;
      return counter.maxBattle?.gigantamax ? !species.canGigantamax : !species.canDynamax;
    });
    expect(ineligible).toEqual([]);
  });

  it('alternate attackers and tanks', () => {
    const roles = counters.slice(0, 4).map(counter => counter.maxBattle?.role);
    expect(roles).toEqual(['attacker', 'tank', 'attacker', 'tank']);
  });

  it('give a Dynamax attacker the type of its fast move', () => {
    expect(counters[0]).toMatchObject({
      fast: 'smack_down',
      maxBattle: { gigantamax: false, moveType: 'rock' },
    });
  });

  it('give a Gigantamax attacker the type of its G-Max move', () => {
    const machamp = rankCounters(catalog, buildBoss('lapras', 'gigantamax')).find(
      ({ speciesId, maxBattle }) => speciesId === 'machamp' && maxBattle?.gigantamax,
    );
    expect(machamp?.maxBattle?.moveType).toBe('fighting');
  });

  it('give a tank its shortest fast move', () => {
    expect(counters.find(({ speciesId }) => speciesId === 'blissey')?.fast).toBe('pound');
  });

  it('ignore the weather', () => {
    expect(rankCounters(catalog, gigantamaxCharizard, { weather: 'rainy' })).toEqual(counters);
  });

  it('compare a tank with the best tank', () => {
    expect(getShareOfBest(counters[1], counters)).toBe(1);
  });

  it('face the elite moves of the boss', () => {
    const { charged } = listBossMoves(catalog, gigantamaxCharizard);
    expect(charged.map(move => move.id)).toContain('blast_burn');
  });
});

describe('invalid input', () => {
  it('rejects a species outside the catalog', () => {
    expect(() => rankCounters(catalog, buildBoss('missingno', '5'))).toThrow(
      /speciesId "missingno"/,
    );
  });

  it('rejects a move that the boss lacks', () => {
    expect(() => rankCounters(catalog, rayquaza, { bossFast: 'ember' })).toThrow(/"ember"/);
  });

  it('rejects a level between steps', () => {
    expect(() => rankCounters(catalog, rayquaza, { level: 40.2 })).toThrow(RangeError);
  });

  it('reports that a boss without moves cannot be ranked', () => {
    expect(canRankCounters(catalog, buildBoss('smeargle', '1'))).toBe(false);
  });
});
