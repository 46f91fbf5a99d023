import type { INestApplication } from '@nestjs/common';
import type { Creature } from '../../domain/src/index.ts';
import { Database } from '../src/database/database.ts';
import { createTestUser } from './users.ts';

/** The sync benchmark's baseline: one INSERT of `creatures`, with its parameters prepared. */
export async function measureBareInsertMs(
  app: INestApplication,
  creatures: Creature[],
): Promise<number> {
  const user = await createTestUser(app);
  const rows = creatures.map((_, index) => {
    const offset = 3 * index;
    return `($1, ${index + 1}, $${offset + 2}, $${offset + 3}, $${offset + 4})`;
  });
  const text = `INSERT INTO creatures (user_id, revision, id, updated_at, creature) VALUES ${rows.join()}`;
  const values = [
    user.id,
    ...creatures.flatMap(creature => [creature.id, creature.updatedAt, JSON.stringify(creature)]),
  ];
  const startMs = performance.now();
  await app.get(Database).query(text, values);
  return performance.now() - startMs;
}
