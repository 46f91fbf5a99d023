import { Body, Controller, Delete, Get, Param, Post, Query } from '@nestjs/common';
import { ApiBody, getSchemaPath } from '@nestjs/swagger';
import { z } from 'zod';
import { CurrentUser, EditorsOnly } from '../auth/auth.decorators.ts';
import type { SessionUser } from '../auth/sessions.repository.ts';
import { identifierSchema, instantSchema } from '../content/content.schemas.ts';
import { Returns, ReturnsNoContent } from '../http/returns.decorator.ts';
import {
  adminRecordSchema,
  type Period,
  periodSchema,
  type ResourceName,
  resourceNameSchema,
} from './admin.schemas.ts';
import type { ContentRecord } from './content-record.ts';
import { RecordsService } from './records.service.ts';

@Controller('admin/records/:resource')
@EditorsOnly()
export class RecordsController {
  constructor(private readonly service: RecordsService) {}

  @Get()
  @Returns(z.array(adminRecordSchema))
  listRecords(
    @Param('resource', { schema: resourceNameSchema }) resource: ResourceName,
    @Query('period', { schema: periodSchema }) period: Period,
  ): Promise<ContentRecord[]> {
    return this.service.listRecords(resource, period);
  }

  @Get(':id')
  @Returns(adminRecordSchema)
  getRecord(
    @Param('resource', { schema: resourceNameSchema }) resource: ResourceName,
    @Param('id', { schema: identifierSchema }) id: string,
  ): Promise<ContentRecord> {
    return this.service.getRecord(resource, id);
  }

  // The schema of the body depends on `resource`, so the service validates it.
  @Post()
  @ApiBody({ schema: { $ref: getSchemaPath('AdminRecord') } })
  @Returns(adminRecordSchema)
  saveRecord(
    @Param('resource', { schema: resourceNameSchema }) resource: ResourceName,
    @Body() body: unknown,
    @CurrentUser() editor: SessionUser,
  ): Promise<ContentRecord> {
    return this.service.saveRecord(resource, body, editor.id);
  }

  @Delete(':id')
  @ReturnsNoContent()
  deleteRecord(
    @Param('resource', { schema: resourceNameSchema }) resource: ResourceName,
    @Param('id', { schema: identifierSchema }) id: string,
    @Query('updatedAt', { schema: instantSchema }) updatedAt: string,
    @CurrentUser() editor: SessionUser,
  ): Promise<void> {
    return this.service.deleteRecord(resource, id, updatedAt, editor.id);
  }
}
