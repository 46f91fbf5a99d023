import { expect, test } from 'vitest';
import { setUpRaids } from './support/raid-players.ts';

const { saveBoss, createPlayer } = setUpRaids({
  QUEUE_SNAPSHOT_MIN_LENGTH: '1',
  QUEUE_SNAPSHOT_TTL_MS: '3600000',
});

/** Returns a player whose poll has cached the queue of a new boss. */
async function createCachedQueue(bossId) {
  await saveBoss({ id: bossId });
  const player = await createPlayer();
  await player.join({ bossId });
  await player.poll();
  return player;
}

test('POST /queue returns the exact position while a snapshot is cached', async () => {
  await createCachedQueue('exact');
  await (await createPlayer()).join({ bossId: 'exact' });

  expect((await (await createPlayer()).join({ bossId: 'exact' })).body.position).toBe(3);
});

test('a ticket that is newer than the snapshot has a position', async () => {
  await createCachedQueue('newer');
  const player = await createPlayer();
  await player.join({ bossId: 'newer' });

  expect((await player.poll()).position).toBe(2);
});

test('a match is reported while a snapshot is cached', async () => {
  const player = await createCachedQueue('matched');

  await (await createPlayer()).host({ bossId: 'matched' });

  expect((await player.poll()).status).toBe('matched');
});
