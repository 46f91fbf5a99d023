import {
  Inject,
  Injectable,
  Logger,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { DAY_MS } from '../../../domain/src/index.ts';
import { Clock } from '../clock/clock.ts';
import { CONFIG, type Config } from '../config/config.ts';
import { DeadlinesRepository } from './deadlines.repository.ts';
import { QueueTransactions } from './queue-transactions.ts';

/** Applies the deadlines when no app is polling. Every process runs it. */
@Injectable()
export class QueueSweeper implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly logger = new Logger(QueueSweeper.name);
  private timer: NodeJS.Timeout | undefined;
  private runningSweep: Promise<void> | undefined;

  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly deadlines: DeadlinesRepository,
    private readonly transactions: QueueTransactions,
    private readonly clock: Clock,
  ) {}

  onApplicationBootstrap(): void {
    this.timer = setInterval(() => {
      this.runningSweep ??= this.sweepQueues()
        .catch(error => this.logger.warn(`Queue sweep failed: ${String(error)}`))
        .finally(() => (this.runningSweep = undefined));
    }, this.config.QUEUE_SWEEP_INTERVAL_MS);
  }

  async onModuleDestroy(): Promise<void> {
    clearInterval(this.timer);
    await this.runningSweep;
  }

  async sweepQueues(): Promise<void> {
    for (const bossId of await this.deadlines.listActiveBossIds()) {
      await this.transactions.updateQueue(bossId);
    }
  }

  @Cron(CronExpression.EVERY_HOUR)
  deleteHistory(): Promise<void> {
    const endedBeforeMs = this.clock.getNow().getTime() - this.config.QUEUE_HISTORY_DAYS * DAY_MS;
    return this.deadlines.deleteHistory(new Date(endedBeforeMs));
  }
}
