import { Body, Controller, Delete, Get, Param, Post, Req, SetMetadata } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { ACCESS_LEVEL, type AccessLevel, CurrentUser } from '../auth/auth.decorators.ts';
import { readBearerToken } from '../auth/session-token.ts';
import type { SessionUser } from '../auth/sessions.repository.ts';
import { Returns, ReturnsNoContent } from '../http/returns.decorator.ts';
import {
  type JoinRequest,
  joinRequestSchema,
  latestTicketSchema,
  type QueueTicket,
  ticketSchema,
} from './queue.schemas.ts';
import { QueueService } from './queue.service.ts';

/** Skips the guard's query. Unlike with `Public`, the OpenAPI file still requires the token. */
function AuthenticatedByHandler(): MethodDecorator {
  return SetMetadata(ACCESS_LEVEL, 'public' satisfies AccessLevel);
}

@Controller('queue')
export class QueueController {
  constructor(private readonly service: QueueService) {}

  @Post()
  @Returns(ticketSchema)
  joinQueue(
    @CurrentUser() user: SessionUser,
    @Body({ schema: joinRequestSchema }) request: JoinRequest,
  ): Promise<QueueTicket> {
    return this.service.join(user, request);
  }

  @Get('latest')
  @Returns(latestTicketSchema)
  async getLatestTicket(@CurrentUser() user: SessionUser): Promise<{ ticket: QueueTicket | null }> {
    return { ticket: await this.service.findLatest(user.id) };
  }

  @Get(':id')
  @AuthenticatedByHandler()
  @Returns(ticketSchema)
  getTicket(
    @Param('id', { schema: z.uuid() }) id: string,
    @Req() request: FastifyRequest,
  ): Promise<QueueTicket> {
    return this.service.poll(id, readBearerToken(request));
  }

  @Delete(':id')
  @ReturnsNoContent()
  cancelTicket(
    @CurrentUser() user: SessionUser,
    @Param('id', { schema: z.uuid() }) id: string,
  ): Promise<void> {
    return this.service.cancel(id, user.id);
  }
}
