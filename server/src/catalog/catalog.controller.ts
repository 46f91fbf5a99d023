import { Controller, Get, Res } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { Public } from '../auth/auth.decorators.ts';
import { sendPreparedResponse } from '../content/prepared-response.ts';
import { Returns } from '../http/returns.decorator.ts';
import { catalogSnapshotSchema } from './catalog.schemas.ts';
import { CatalogService } from './catalog.service.ts';

@Controller('species')
export class CatalogController {
  constructor(private readonly service: CatalogService) {}

  @Get()
  @Public()
  @Returns(catalogSnapshotSchema)
  async getCatalog(@Res() reply: FastifyReply): Promise<void> {
    sendPreparedResponse(reply, await this.service.getResponse());
  }
}
