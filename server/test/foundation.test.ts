import { expect, test } from 'vitest';
import { readDevelopmentEnvironment } from '../dev/environment.ts';
import { loadSamples } from '../dev/samples/load-samples.ts';
import { resetDatabase } from '../dev/reset-database.ts';
import { parseConfig } from '../src/config/config.ts';
import { setUpServer } from './support/test-server.ts';

const server = setUpServer();

async function readSampleStart() {
  const [row] = await server.query(
    `SELECT start_utc FROM events WHERE id = 'sample-community-treecko'`,
  );
  return row.start_utc;
}

test('GET /health reports ok', async () => {
  expect(await server.request('GET', '/health')).toMatchObject({
    status: 200,
    body: { status: 'ok' },
  });
});

test('a reply without its own cache policy is not stored', async () => {
  const { headers } = await server.request('GET', '/health');

  expect(headers.get('cache-control')).toBe('no-store');
});

test.each([
  ['/unknown', 404, 'not_found'],
  ['/artwork/%E0%A4%A/normal', 400, 'invalid_request'],
  ['/artwork/pikachu/normal?size=9999', 400, 'invalid_request'],
])('GET %s gives %i with the code %s', async (path, status, code) => {
  expect(await server.request('GET', path)).toMatchObject({ status, body: { code } });
});

test('an invalid setting is named without its value', () => {
  const environment = {
    ...readDevelopmentEnvironment(),
    DATABASE_URL: 'mysql://user:secret@host/name',
  };

  expect(() => parseConfig(environment)).toThrow(/^(?!.*secret).*DATABASE_URL/);
});

test('a date column keeps its day', async () => {
  expect(await server.query(`SELECT '2024-05-01'::date AS day`)).toEqual([{ day: '2024-05-01' }]);
});

test('loading the samples again moves them to the current week', async () => {
  server.adapters.clock.setNow('2027-01-12T00:00:00Z');
  await resetDatabase(server.app);
  server.adapters.clock.setNow('2027-03-02T00:00:00Z');

  await loadSamples(server.app);

  expect(await readSampleStart()).toBe('2027-03-06T14:00:00.000Z');
});

test('samples are not loaded into a database that holds an editor’s record', async () => {
  server.adapters.clock.setNow('2027-01-12T00:00:00Z');
  await resetDatabase(server.app);
  await server.query(`UPDATE events SET is_sample = false WHERE id = 'sample-season'`);
  server.adapters.clock.setNow('2027-03-02T00:00:00Z');

  await loadSamples(server.app);

  expect(await readSampleStart()).toBe('2027-01-16T14:00:00.000Z');
});
