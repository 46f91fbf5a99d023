import { Controller, Get, Res } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { CurrentUser, OptionalUser } from '../auth/auth.decorators.ts';
import type { SessionUser } from '../auth/sessions.repository.ts';
import { sendPreparedResponse } from '../content/prepared-response.ts';
import { Returns } from '../http/returns.decorator.ts';
import { guideListSchema } from './guides.schemas.ts';
import { GuidesService } from './guides.service.ts';

@Controller('guides')
export class GuidesController {
  constructor(private readonly service: GuidesService) {}

  @Get()
  @OptionalUser()
  @Returns(guideListSchema)
  async listGuides(
    @CurrentUser() user: SessionUser | undefined,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    const { response } = await this.service.getPublished(user?.isSubscriber ?? false);
    sendPreparedResponse(reply, response);
  }
}
