import type { INestApplication } from '@nestjs/common';
import { BossesRepository } from '../../../src/bosses/bosses.repository.ts';
import { Database } from '../../../src/database/database.ts';
import { verifyCounters } from '../../verify-counters.ts';
import { createSampleTimeGetter } from '../sample-time.ts';
import { createSampleBosses } from './sample-bosses.ts';

const ANNOUNCEMENT_DAY_OFFSET = -14;
const VERIFIED_BOSS_IDS = [
  'sample-rayquaza',
  'sample-charizard-mega_y',
  'sample-groudon-primal',
  'sample-snorlax',
];

export async function loadSampleBosses(app: INestApplication, nowMs: number): Promise<void> {
  const getTime = createSampleTimeGetter(nowMs);
  const bosses = createSampleBosses(getTime, getTime(ANNOUNCEMENT_DAY_OFFSET, 12));
  await app.get(Database).runTransaction(async transaction => {
    // Samples that remain are updated in place, since rooms and queue tickets refer to them.
    await transaction.query('DELETE FROM bosses WHERE is_sample AND id <> ALL($1)', [
      bosses.map(boss => boss.id),
    ]);
    await app.get(BossesRepository).upsert(bosses, transaction);
  });

  for (const id of VERIFIED_BOSS_IDS) {
    await verifyCounters(app, id);
  }
}
