import { expect, test } from 'vitest';
import { connectToDatabase, createSettings, startInstance } from './support.ts';
import { startDatabaseProxy } from './tcp-proxy.ts';

const POLL_OPTIONS = { timeout: 30_000 };
const OTHER_BACKENDS =
  'FROM pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid()';

async function waitForStatus(instance, path, expectedStatus) {
  const getStatus = async () => (await instance.get(path)).status;
  await expect.poll(getStatus, POLL_OPTIONS).toBe(expectedStatus);
}

/** Starts `GET /events` and keeps it waiting on a table lock until `unlock` is called. */
async function startBlockedRequest(instance, database) {
  await database.query('BEGIN; LOCK TABLE content_versions');
  const response = instance.get('/events');
  const countWaiters = async () =>
    (
      await database.query(
        `SELECT FROM pg_locks WHERE relation = 'content_versions'::regclass AND NOT granted`,
      )
    ).rowCount;
  await expect.poll(countWaiters, POLL_OPTIONS).toBe(1);
  return { response, unlock: () => database.query('COMMIT') };
}

test('answers 503 while PostgreSQL is down and recovers when it is back', async () => {
  const { settings } = await createSettings();
  const proxy = await startDatabaseProxy(settings.DATABASE_URL);
  const instance = await startInstance({ ...settings, DATABASE_URL: proxy.databaseUrl });
  await waitForStatus(instance, '/events', 200);

  proxy.stop();
  await waitForStatus(instance, '/health', 503);
  await waitForStatus(instance, '/events', 503);
  await proxy.start();

  await waitForStatus(instance, '/events', 200);
  expect(instance.child.exitCode).toBeNull();
});

test('recovers after PostgreSQL terminates its connections during a request', async () => {
  const { settings } = await createSettings();
  const instance = await startInstance(settings);
  const database = await connectToDatabase(settings.DATABASE_URL);
  const { response, unlock } = await startBlockedRequest(instance, database);

  await database.query(`SELECT pg_terminate_backend(pid) ${OTHER_BACKENDS}`);

  expect((await response).status).toBe(503);
  await unlock();
  await waitForStatus(instance, '/events', 200);
});

test('on SIGTERM, finishes the request in progress and exits with 0', async () => {
  const { settings } = await createSettings();
  const instance = await startInstance(settings);
  const database = await connectToDatabase(settings.DATABASE_URL);
  const { response, unlock } = await startBlockedRequest(instance, database);

  instance.child.kill('SIGTERM');
  const isRefused = () =>
    instance.get('/health').then(
      () => false,
      () => true,
    );
  await expect.poll(isRefused, POLL_OPTIONS).toBe(true);
  await unlock();

  const { status, headers } = await response;
  expect([status, headers.get('connection')]).toEqual([200, 'close']);
  expect(await instance.exit).toEqual([0, null]);
});
