import type { INestApplication } from '@nestjs/common';
import { BossesRepository } from '../src/bosses/bosses.repository.ts';
import { CounterRanker } from '../src/bosses/counter-ranker.ts';
import { CatalogService } from '../src/catalog/catalog.service.ts';

/** Marks the current counters of the boss `id` as verified, without an editor or a change record. */
export async function verifyCounters(app: INestApplication, id: string): Promise<void> {
  const repository = app.get(BossesRepository);
  const catalog = await app.get(CatalogService).getCatalog();
  const { fingerprint } = app.get(CounterRanker).getRanking(catalog, (await repository.find(id))!);
  await repository.setVerifiedFingerprint(id, fingerprint);
}
