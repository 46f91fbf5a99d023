import { expect, test } from 'vitest';
import { setUpRaids } from './support/raid-players.ts';

const { createJoiner, advanceSeconds, listStoredCodes } = setUpRaids({
  QUEUE_SWEEP_INTERVAL_MS: '50',
});

test('the server ends an expired ticket without a request', async () => {
  await createJoiner();

  advanceSeconds(600);

  await expect.poll(listStoredCodes, { timeout: 60_000 }).toEqual([]);
});
