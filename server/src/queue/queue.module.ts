import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.ts';
import { BossesModule } from '../bosses/bosses.module.ts';
import { RateLimitModule } from '../rate-limit/rate-limit.module.ts';
import { DeadlinesRepository } from './deadlines.repository.ts';
import { QueuePositions } from './queue-positions.ts';
import { QueueSweeper } from './queue-sweeper.ts';
import { QueueTransactions } from './queue-transactions.ts';
import { QueueController } from './queue.controller.ts';
import { QueueService } from './queue.service.ts';
import { TicketsRepository } from './tickets.repository.ts';

@Module({
  imports: [AuthModule, BossesModule, RateLimitModule],
  controllers: [QueueController],
  providers: [
    DeadlinesRepository,
    QueuePositions,
    QueueService,
    QueueSweeper,
    QueueTransactions,
    TicketsRepository,
  ],
  exports: [QueueService, QueueTransactions],
})
export class QueueModule {}
