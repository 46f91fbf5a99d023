import { expect, test } from 'vitest';
import { buildCreature } from './support/build-creature.ts';
import { setUpServer } from './support/test-server.ts';

const server = setUpServer();
const SLOW_NICKNAME = 'slow';

test('the cursor does not skip a write that commits after a later one began', async () => {
  const { token } = await server.createUser();
  // Holds the transaction open after the row has received its revision.
  await server.query(`
    CREATE FUNCTION delay_commit() RETURNS trigger LANGUAGE plpgsql
      AS 'BEGIN PERFORM pg_sleep(0.1); RETURN NULL; END';
    CREATE TRIGGER delay_commit AFTER INSERT ON creatures FOR EACH ROW
      WHEN (NEW.creature ->> 'nickname' = '${SLOW_NICKNAME}') EXECUTE FUNCTION delay_commit()`);
  const creatures = Array.from({ length: 8 }, (_, index) =>
    buildCreature({ nickname: index % 2 === 0 ? SLOW_NICKNAME : null }),
  );
  const writes = { areFinished: false };
  const uploads = Promise.all(
    creatures.map(body => server.request('PUT', `/creatures/${body.id}`, { token, body })),
  ).then(() => (writes.areFinished = true));

  const downloadedIds = [];
  let cursor = 0;
  let isLastDownload;
  do {
    isLastDownload = writes.areFinished;
    const { body } = await server.request('GET', `/creatures?cursor=${cursor}`, { token });
    downloadedIds.push(...body.creatures.map(({ id }) => id));
    cursor = body.cursor;
  } while (!isLastDownload);
  await uploads;

  expect(downloadedIds.sort()).toEqual(creatures.map(({ id }) => id).sort());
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
