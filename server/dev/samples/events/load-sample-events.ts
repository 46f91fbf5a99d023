import type { INestApplication } from '@nestjs/common';
import { Database } from '../../../src/database/database.ts';
import { EventsRepository } from '../../../src/events/events.repository.ts';
import { createSampleTimeGetter } from '../sample-time.ts';
import { createSpecialEvents } from './special-events.ts';
import { createCommunityDays, createWeeklyEvents } from './weekly-events.ts';

const ANNOUNCEMENT_DAY_OFFSET = -45;

export async function loadSampleEvents(app: INestApplication, nowMs: number): Promise<void> {
  const getTime = createSampleTimeGetter(nowMs);
  const updatedAt = getTime(ANNOUNCEMENT_DAY_OFFSET, 12);
  const events = [createWeeklyEvents, createCommunityDays, createSpecialEvents].flatMap(
    createEvents => createEvents(getTime, updatedAt),
  );
  await app.get(Database).runTransaction(async transaction => {
    await transaction.query('DELETE FROM events WHERE is_sample');
    await app.get(EventsRepository).upsert(events, transaction);
  });
}
