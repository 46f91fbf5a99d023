import { beforeEach, expect, test } from 'vitest';
import { resetDatabase } from '../dev/reset-database.ts';
import { setUpServer } from './support/test-server.ts';

const server = setUpServer();

async function listGuides(kind, token?) {
  const { body } = await server.request('GET', '/guides', { token });
  return body.filter(guide => guide.kind === kind);
}

beforeEach(async () => {
  server.adapters.clock.setNow('2027-01-16T12:00:00Z');
  await resetDatabase(server.app);
});

test.each([
  ['egg', 9],
  ['research', 39],
  ['rocket', 26],
  ['promo', 2],
])('serves the %s samples without a token', async (kind, expectedCount) => {
  expect(await listGuides(kind)).toHaveLength(expectedCount);
});

test('omits a draft', async () => {
  await server.query(`UPDATE guides SET is_published = false WHERE kind = 'promo'`);

  expect(await listGuides('promo')).toEqual([]);
});

test('omits a cached guide from the moment of its validTo', async () => {
  await server.query(`UPDATE guides SET valid_to = '2027-01-16T13:00:00Z' WHERE kind = 'promo'`);
  await listGuides('promo');

  server.adapters.clock.setNow('2027-01-16T13:00:00Z');

  expect(await listGuides('promo')).toEqual([]);
});

test('sends no counter team to a free user', async () => {
  const { token } = await server.createUser();

  expect(JSON.stringify(await listGuides('rocket', token))).not.toContain('counterTeam');
});

test('ranks a new counter team after a lineup is edited', async () => {
  const { token } = await server.createUser({ isSubscriber: true });
  const [first, second] = await listGuides('rocket', token);

  await server.query('UPDATE guides SET payload = $1 WHERE id = $2', [second.payload, first.id]);

  const [edited] = await listGuides('rocket', token);
  expect(edited.counterTeam).toEqual(second.counterTeam);
});

test('sends a subscriber one counter per slot of each lineup', async () => {
  const { token } = await server.createUser({ isSubscriber: true });

  const lineups = await listGuides('rocket', token);

  expect(new Set(lineups.map(lineup => lineup.counterTeam.length))).toEqual(new Set([3]));
});
