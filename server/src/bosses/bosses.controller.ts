import { Controller, Get, Param, Query, Res } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import type { CounterList, CounterOptions } from '../../../domain/src/index.ts';
import { CurrentUser, OptionalUser } from '../auth/auth.decorators.ts';
import type { SessionUser } from '../auth/sessions.repository.ts';
import { sendPreparedResponse } from '../content/prepared-response.ts';
import { ApiError } from '../http/api-error.ts';
import { Returns } from '../http/returns.decorator.ts';
import { bossListSchema, counterListSchema, counterQuerySchema } from './bosses.schemas.ts';
import { BossesService } from './bosses.service.ts';

@Controller('bosses')
export class BossesController {
  constructor(private readonly service: BossesService) {}

  @Get()
  @OptionalUser()
  @Returns(bossListSchema)
  async listBosses(
    @CurrentUser() user: SessionUser | undefined,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    sendPreparedResponse(reply, await this.service.getResponse(user?.isSubscriber ?? false));
  }

  @Get(':id/counters')
  @OptionalUser()
  @Returns(counterListSchema)
  async getCounters(
    @CurrentUser() user: SessionUser | undefined,
    @Param('id') id: string,
    @Query({ schema: counterQuerySchema }) options: CounterOptions,
  ): Promise<CounterList> {
    const boss = await this.service.findBoss(id);
    if (!boss) {
      throw new ApiError('not_found', 'No current or upcoming boss has this id.');
    }
    return this.service.getCounters(boss, user?.isSubscriber ?? false, options);
  }
}
