import { Body, Controller, Get, Inject, Post, Query } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { CurrentUser, EditorsOnly } from '../auth/auth.decorators.ts';
import type { SessionUser } from '../auth/sessions.repository.ts';
import { CONFIG, type Config } from '../config/config.ts';
import { Returns } from '../http/returns.decorator.ts';
import {
  exportSchema,
  type ImportFile,
  type ImportReport,
  importReportSchema,
  importSchema,
} from './admin.schemas.ts';
import { TransferService } from './transfer.service.ts';

const modeSchema = z.enum(['dry_run', 'apply']);

@Controller('admin')
@EditorsOnly()
export class TransferController {
  constructor(
    private readonly service: TransferService,
    @Inject(CONFIG) config: Config,
    adapterHost: HttpAdapterHost,
  ) {
    // An export outgrows MAX_BODY_BYTES, and NestJS has no decorator for the limit of one route.
    adapterHost.httpAdapter.getInstance<FastifyInstance>().addHook('onRoute', route => {
      if (route.url === '/admin/import') {
        route.bodyLimit = config.MAX_IMPORT_BYTES;
      }
    });
  }

  @Get('export')
  @Returns(exportSchema)
  exportRecords(): Promise<object> {
    return this.service.exportRecords();
  }

  @Post('import')
  @Returns(importReportSchema)
  importRecords(
    @Body({ schema: importSchema }) file: ImportFile,
    @Query('mode', { schema: modeSchema }) mode: z.infer<typeof modeSchema>,
    @CurrentUser() editor: SessionUser,
  ): Promise<ImportReport> {
    return this.service.importRecords(file, mode === 'dry_run', editor.id);
  }
}
