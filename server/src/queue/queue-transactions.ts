import { Inject, Injectable } from '@nestjs/common';
import { isBossActive, type RaidBoss } from '../../../domain/src/index.ts';
import { Clock } from '../clock/clock.ts';
import { CONFIG, type Config } from '../config/config.ts';
import { Database, type Queryable } from '../database/database.ts';
import { BossQueue } from './boss-queue.ts';

type QueueWork<Result> = (queue: BossQueue) => Promise<Result>;

/** Reads the table, not the content cache, so that all processes agree on whether a boss exists. */
async function findCurrentTier(transaction: Queryable, bossId: string, now: Date) {
  const [boss] = await transaction.query<Pick<RaidBoss, 'tier' | 'activeFrom' | 'activeTo'>>(
    `SELECT tier, active_from AS "activeFrom", active_to AS "activeTo" FROM bosses
     WHERE id = $1 AND is_published`,
    [bossId],
  );
  return boss && isBossActive(boss, now.getTime()) ? boss.tier : undefined;
}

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
      const tier = await findCurrentTier(transaction, bossId, now);
      const queue = new BossQueue(transaction, this.config, now, { id: bossId, tier });
      await queue.applyDeadlines();
      const result = await work(queue);
      await queue.fillRooms();
      return result;
    });
  }
}
