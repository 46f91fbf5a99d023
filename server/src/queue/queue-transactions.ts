import { Inject, Injectable } from '@nestjs/common';
import { isBossActive } from '../../../domain/src/index.ts';
import { BossesRepository } from '../bosses/bosses.repository.ts';
import { Clock } from '../clock/clock.ts';
import { CONFIG, type Config } from '../config/config.ts';
import { Database } from '../database/database.ts';
import { BossQueue } from './boss-queue.ts';

type QueueWork<Result> = (queue: BossQueue) => Promise<Result>;

/**
 * Serializes the changes to one boss's queue across processes with an advisory lock. Row locks
 * with SKIP LOCKED would let a later ticket overtake a locked one.
 */
@Injectable()
export class QueueTransactions {
  private readonly lastRunsByBossId = new Map<string, Promise<unknown>>();

  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly database: Database,
    private readonly bosses: BossesRepository,
    private readonly clock: Clock,
  ) {}

  /** Applies the deadlines, runs `work` and fills the free slots, in one transaction. */
  async run<Result>(bossId: string, work: QueueWork<Result>): Promise<Result> {
    // Calls wait here, not in PostgreSQL, so a popular boss occupies one connection of the pool.
    const runNext = () => this.runLocked(bossId, work);
    const result = (this.lastRunsByBossId.get(bossId) ?? Promise.resolve()).then(runNext, runNext);
    this.lastRunsByBossId.set(bossId, result);
    try {
      return await result;
    } finally {
      if (this.lastRunsByBossId.get(bossId) === result) {
        this.lastRunsByBossId.delete(bossId);
      }
    }
  }

  /** Applies the deadlines and fills the free slots. */
  updateQueue(bossId: string): Promise<void> {
    return this.run(bossId, async () => {});
  }

  private runLocked<Result>(bossId: string, work: QueueWork<Result>): Promise<Result> {
    return this.database.runTransaction(async transaction => {
      await transaction.query(`SELECT pg_advisory_xact_lock(hashtext('queue'), hashtext($1))`, [
        bossId,
      ]);
      const now = this.clock.getNow();
      // The table, not the content cache, so that all processes agree on whether the boss exists.
      const boss = await this.bosses.find(bossId, transaction);
      const tier = boss?.isPublished && isBossActive(boss, now.getTime()) ? boss.tier : undefined;
      const queue = new BossQueue(transaction, this.config, now, { id: bossId, tier });
      await queue.applyDeadlines();
      const result = await work(queue);
      await queue.fillRooms();
      return result;
    });
  }
}
