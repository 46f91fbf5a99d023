import type { Creature } from '../../collection/index.ts';
import type { GameEvent } from '../../events/index.ts';
import {
  listWeeklySuggestions,
  resolveBosses,
  summarizeOwnedCopies,
  type RaidBoss,
} from '../index.ts';
import { buildBoss, buildCopies, buildCreature, catalog, rayquaza } from './fixtures.ts';

const WEEK = { fromMs: Date.parse('2027-01-11'), toMs: Date.parse('2027-01-18') };

function buildEvent(speciesId: string, exclusiveMove: string | null): GameEvent {
  return {
    id: `event-${speciesId}`,
    name: { en: 'Community Day' },
    type: 'community',
    startUtc: '2027-01-16T14:00:00Z',
    endUtc: '2027-01-16T17:00:00Z',
    localTime: true,
    keyTimes: [],
    ticketed: false,
    ticketText: null,
    bonuses: [],
    featured: [{ speciesId, form: 'normal', shinyAvailable: true, note: null, exclusiveMove }],
    links: [],
    previousSchedule: null,
    changeNote: null,
    isSample: false,
    updatedAt: '2027-01-01T00:00:00Z',
  };
}

function suggest(creatures: Creature[], events: GameEvent[], bosses: RaidBoss[] = []) {
  return listWeeklySuggestions(catalog, {
    creatures,
    events,
    bosses: resolveBosses(bosses, 'UTC'),
    ...WEEK,
  });
}

const treeckoDay = buildEvent('treecko', 'frenzy_plant');
const kyogre = buildBoss('kyogre', '5');

describe('summarizeOwnedCopies', () => {
  const creatures = [
    buildCreature('meowth', { id: 'unknown', ivAtk: null }),
    buildCreature('meowth', { id: 'best', ivAtk: 11 }),
    buildCreature('meowth', { id: 'galar', form: 'galar' }),
  ];
  const copies = summarizeOwnedCopies(catalog, creatures, { speciesId: 'meowth', form: 'normal' });

  it('counts only the featured form', () => {
    expect(copies.count).toBe(2);
  });

  it('selects the highest known IVs', () => {
    expect(copies.best).toMatchObject({ creature: { id: 'best' }, ivPercent: 91.1 });
  });

  it('counts base forms for a featured Mega', () => {
    const featured = { speciesId: 'gengar', form: 'mega' };
    expect(summarizeOwnedCopies(catalog, [buildCreature('gengar')], featured).count).toBe(1);
  });
});

describe('evolution suggestions', () => {
  it('name the best unevolved copy', () => {
    const creatures = [
      buildCreature('treecko', { ivAtk: 0 }),
      buildCreature('grovyle', { ivAtk: 11 }),
    ];
    expect(suggest(creatures, [treeckoDay])).toEqual([
      {
        kind: 'evolve_for_move',
        eventId: 'event-treecko',
        creatureId: 'grovyle',
        ivPercent: 91.1,
        evolution: { speciesId: 'sceptile', form: 'normal' },
        moveId: 'frenzy_plant',
      },
    ]);
  });

  it('apply when the event features the final stage', () => {
    expect(
      suggest([buildCreature('treecko')], [buildEvent('sceptile', 'frenzy_plant')]),
    ).toHaveLength(1);
  });

  it('skip a fully evolved copy', () => {
    expect(suggest([buildCreature('sceptile')], [treeckoDay])).toEqual([]);
  });

  it('skip a copy with Frustration', () => {
    const treecko = buildCreature('treecko', { status: ['shadow'], charged: ['frustration'] });
    expect(suggest([treecko], [treeckoDay])).toEqual([]);
  });

  it('need an exclusive move', () => {
    expect(suggest([buildCreature('treecko')], [buildEvent('treecko', null)])).toEqual([]);
  });
});

describe('boss suggestions', () => {
  it('name a boss that improves a weak type', () => {
    expect(suggest([buildCreature('wartortle')], [], [kyogre])).toMatchObject([
      { kind: 'improve_type', bossId: 'boss-kyogre', type: 'water', creatureId: 'wartortle' },
    ]);
  });

  it('skip a type that the player covers', () => {
    expect(suggest([buildCreature('kyogre')], [], [kyogre])).toEqual([]);
  });

  it('skip a catch that is a poor attacker', () => {
    expect(suggest([buildCreature('pidgey')], [], [buildBoss('magikarp', '1')])).toEqual([]);
  });

  it('name a team that is ready', () => {
    expect(suggest(buildCopies(6, 'mamoswine'), [], [rayquaza])).toContainEqual(
      expect.objectContaining({ kind: 'team_ready', bossId: 'boss-rayquaza', trainerCount: 2 }),
    );
  });

  it('skip a boss of another week', () => {
    const laterBoss = { ...kyogre, activeFrom: '2027-01-19T00:00:00Z' };
    expect(suggest([buildCreature('wartortle')], [], [laterBoss])).toEqual([]);
  });

  it('skip a boss outside the catalog', () => {
    expect(suggest([buildCreature('wartortle')], [], [buildBoss('missingno', '5')])).toEqual([]);
  });
});

it('returns one suggestion of each kind when more than three apply', () => {
  const creatures = [
    ...buildCopies(6, 'mamoswine'),
    buildCreature('treecko'),
    buildCreature('mudkip'),
  ];
  const suggestions = suggest(
    creatures,
    [treeckoDay, buildEvent('mudkip', 'hydro_cannon')],
    [rayquaza, kyogre],
  );
  expect(suggestions.map(({ kind }) => kind)).toEqual([
    'evolve_for_move',
    'improve_type',
    'team_ready',
  ]);
});

it('returns nothing for an empty collection', () => {
  expect(suggest([], [treeckoDay], [rayquaza])).toEqual([]);
});
