import { getBundledCatalog } from '../../catalog/index.ts';
import { filterEvents, groupEvents, resolveEvents } from '../index.ts';
import { buildEvent } from './buildEvent.ts';

const events = resolveEvents(
  [
    buildEvent({
      id: 'community',
      type: 'community',
      name: { en: 'Trainer’s Day', es: 'Día del Entrenador', ja: 'コミュニティ・デイ' },
    }),
    buildEvent({
      id: 'tour',
      ticketed: true,
      startUtc: '2027-01-20T10:00:00Z',
      endUtc: '2027-01-22T10:00:00Z',
      featured: [{ speciesId: 'mr_mime', form: 'normal' }],
    }),
  ],
  'UTC',
);

function listIds(filter) {
  const matches = filterEvents(
    events,
    { query: '', types: [], ticket: 'any', interval: null, ...filter },
    getBundledCatalog(),
  );
  return matches.map(({ event }) => event.id);
}

test.each(['TRAINERS', "trainer's day", 'dia entrenador', 'こみゅにてぃでい', 'ｺﾐｭﾆﾃｨ'])(
  'the query "%s" matches the name',
  query => {
    expect(listIds({ query })).toEqual(['community']);
  },
);

test('a query matches a featured creature', () => {
  expect(listIds({ query: 'mr mime' })).toEqual(['tour']);
});

test('a query in another script matches nothing', () => {
  expect(listIds({ query: 'событие' })).toEqual([]);
});

test('the type filter keeps the selected types', () => {
  expect(listIds({ types: ['community', 'season'] })).toEqual(['community']);
});

test.each([
  ['free', 'community'],
  ['ticketed', 'tour'],
])('the ticket filter "%s" keeps %s', (ticket, expected) => {
  expect(listIds({ ticket })).toEqual([expected]);
});

test('the date filter keeps an event that spans the interval', () => {
  const interval = { startMs: Date.parse('2027-01-21'), endMs: Date.parse('2027-01-22') };

  expect(listIds({ interval })).toEqual(['tour']);
});

test('an event is grouped by the local week of its start', () => {
  const mondayInTokyo = buildEvent({
    startUtc: '2027-01-17T21:00:00Z',
    endUtc: null,
    localTime: false,
  });

  const groups = groupEvents(
    resolveEvents([mondayInTokyo], 'Asia/Tokyo'),
    Date.parse('2027-01-15'),
    'Asia/Tokyo',
  );

  expect(groups.nextWeek).toHaveLength(1);
});
