import { Controller, Get, Res } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { Public } from '../auth/auth.decorators.ts';
import { sendPreparedResponse } from '../content/prepared-response.ts';
import { Returns } from '../http/returns.decorator.ts';
import { eventListSchema } from './events.schemas.ts';
import { EventsService } from './events.service.ts';

@Controller('events')
export class EventsController {
  constructor(private readonly service: EventsService) {}

  @Get()
  @Public()
  @Returns(eventListSchema)
  async listEvents(@Res() reply: FastifyReply): Promise<void> {
    const { response } = await this.service.getPublished();
    sendPreparedResponse(reply, response);
  }
}
