import { buildEvent } from '../../../domain/src/events/__tests__/buildEvent';
import { buildRankedBoss } from '../../features/raids/__tests__/renderRaids';
import { buildRoom, MATCHED_TICKET } from '../../features/rooms/__tests__/renderRaid';
import { ACCOUNT } from './accountApi';

const encounter = { speciesId: 'charmander', form: 'normal', shinyAvailable: true };
const boss = buildRankedBoss('rayquaza', '5');

function buildGuide(kind, payload, fields = {}) {
  const updatedAt = '2027-01-01T00:00:00.000Z';
  return { id: kind, kind, payload, validTo: null, isSample: false, updatedAt, ...fields };
}

const slot = { options: [encounter], isCatchable: true };
const guides = [
  buildGuide('egg', {
    distanceKm: 2,
    source: 'standard',
    entries: [{ ...encounter, rarity: 1, isRegional: true }],
  }),
  buildGuide('research', {
    category: 'catch',
    task: { en: 'Catch 5 Pokémon' },
    encounters: [encounter],
    items: [{ name: { en: 'Poké Ball' }, amount: 5 }],
  }),
  buildGuide(
    'rocket',
    {
      rank: 'grunt',
      name: { en: 'Fire Grunt' },
      quote: { en: 'Feel the heat.' },
      type: 'fire',
      slots: [slot, slot, slot],
    },
    { counterTeam: boss.counters.slice(0, 3) },
  ),
  buildGuide('promo', { code: 'TESTCODE', reward: { en: '5 Poké Balls' } }),
];

/** The replies to a subscriber who is in a raid room, with one record of each kind. */
export const SAMPLE_REPLIES = {
  '/account': { ...ACCOUNT, plusExpiresAt: '2100-01-01T00:00:00.000Z' },
  '/assistant/quota': { limit: 50, remaining: 49, resetsAt: '2027-01-17T00:00:00.000Z' },
  '/bosses': [boss],
  '/events': [
    buildEvent({
      bonuses: [{ en: 'Double Candy' }],
      featured: [{ ...encounter, note: null, exclusiveMove: null }],
      links: ['https://example.com/news'],
    }),
  ],
  '/guides': guides,
  '/queue/latest': { ticket: MATCHED_TICKET },
  '/queue/ticket': MATCHED_TICKET,
  '/rooms/room': buildRoom(),
};
