import type { Creature } from '../../domain/src/index.ts';
import { BossesRepository, type StoredBoss } from '../src/bosses/bosses.repository.ts';
import { Database } from '../src/database/database.ts';
import { EventsRepository, type StoredEvent } from '../src/events/events.repository.ts';
import { measureBareInsertMs } from './measure-bare-insert.ts';
import { resetDatabase } from './reset-database.ts';
import type { DevelopmentServer } from './start-server.ts';
import { createTestUser, type TestUserOptions } from './users.ts';

/** What browser tests and benchmarks can ask of their server process, over its IPC channel. */
export function createRemoteCommands({ app, adapters }: DevelopmentServer) {
  return {
    createUser: (options: TestUserOptions) => createTestUser(app, options),
    getCpuTimeMs() {
      const { user, system } = process.cpuUsage();
      return (user + system) / 1000;
    },
    measureBareInsertMs: (creatures: Creature[]) => measureBareInsertMs(app, creatures),
    query: (text: string, values?: unknown[]) => app.get(Database).query(text, values),
    resetDatabase: () => resetDatabase(app),
    saveBosses: (bosses: StoredBoss[]) => app.get(BossesRepository).upsert(bosses),
    saveEvents: (events: StoredEvent[]) => app.get(EventsRepository).upsert(events),
    setNow: (instant: string) => adapters.clock.setNow(instant),
    advanceClock: (durationMs: number) => adapters.clock.advance(durationMs),
  };
}
