import { expect, test } from 'vitest';
import { Database } from '../src/database/database.ts';
import { buildCreature } from './support/build-creature.ts';
import { setUpServer } from './support/test-server.ts';

const server = setUpServer();
const BLOCKED_NICKNAME = 'blocked';

/** Runs `work` while the write of a `BLOCKED_NICKNAME` has its revision and cannot commit. */
async function runWithBlockedCommit(work) {
  await server.query(`
    CREATE FUNCTION block_commit() RETURNS trigger LANGUAGE plpgsql
      AS 'BEGIN PERFORM pg_advisory_xact_lock(1); RETURN NULL; END';
    CREATE TRIGGER block_commit AFTER INSERT ON creatures FOR EACH ROW
      WHEN (NEW.creature ->> 'nickname' = '${BLOCKED_NICKNAME}') EXECUTE FUNCTION block_commit()`);
  return server.app.get(Database).runTransaction(async transaction => {
    await transaction.query('SELECT pg_advisory_xact_lock(1)');
    return work();
  });
}

async function countLockWaiters() {
  const waiters = await server.query(
    `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
  return waiters.length;
}

test('the cursor does not skip a write that commits after a later one began', async () => {
  const { token } = await server.createUser();
  const download = async cursor =>
    (await server.request('GET', `/creatures?cursor=${cursor}`, { token })).body;
  const creatures = [buildCreature({ nickname: BLOCKED_NICKNAME }), buildCreature()];
  const uploads = [];

  const firstPage = await runWithBlockedCommit(async () => {
    for (const body of creatures) {
      uploads.push(server.request('PUT', `/creatures/${body.id}`, { token, body }));
      await expect.poll(countLockWaiters, { timeout: 60_000 }).toBe(uploads.length);
    }
    return download(0);
  });
  await Promise.all(uploads);
  const secondPage = await download(firstPage.cursor);

  expect([...firstPage.creatures, ...secondPage.creatures]).toEqual(creatures);
});

test('concurrent uploads of different buddies leave one buddy', async () => {
  const { token } = await server.createUser();
  await Promise.all(
    Array.from({ length: 8 }, () => buildCreature({ isBuddy: true })).map(body =>
      server.request('PUT', `/creatures/${body.id}`, { token, body }),
    ),
  );
  const { creatures } = (await server.request('GET', '/creatures', { token })).body;
  expect([creatures.length, creatures.filter(({ isBuddy }) => isBuddy).length]).toEqual([8, 1]);
});
