import { createHash } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import {
  type BossDefinition,
  canRankCounters,
  type Catalog,
  type CounterOptions,
  DEFAULT_COUNTER_LEVEL,
  rankCounters,
  type RankedCounter,
} from '../../../domain/src/index.ts';
import { CONFIG, type Config } from '../config/config.ts';

export interface Ranking {
  counters: RankedCounter[];
  /** The SHA-256 of `counters`, which changes with any entry, move, score or position. */
  fingerprint: string;
}

/** Runs the counter engine and keeps the most recently used rankings. */
@Injectable()
export class CounterRanker {
  private readonly cache: LRUCache<string, Ranking>;

  constructor(@Inject(CONFIG) config: Config) {
    this.cache = new LRUCache({ max: config.COUNTER_CACHE_SIZE });
  }

  /** The ranking is empty for a boss that `catalog` lacks. */
  getRanking(catalog: Catalog, boss: BossDefinition, options: CounterOptions = {}): Ranking {
    const key = JSON.stringify([
      catalog.version,
      [boss.speciesId, boss.form, boss.tier, boss.shadow, boss.moves],
      [options.level ?? DEFAULT_COUNTER_LEVEL, options.weather],
      [options.bossFast, options.bossCharged],
    ]);
    let ranking = this.cache.get(key);
    if (!ranking) {
      const counters = canRankCounters(catalog, boss) ? rankCounters(catalog, boss, options) : [];
      const fingerprint = createHash('sha256').update(JSON.stringify(counters)).digest('hex');
      ranking = { counters, fingerprint };
      this.cache.set(key, ranking);
    }
    return ranking;
  }
}
