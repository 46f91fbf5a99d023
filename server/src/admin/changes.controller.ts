import { Controller, Get, Param, Post, Query } from '@nestjs/common';
import { z } from 'zod';
import { CurrentUser, EditorsOnly } from '../auth/auth.decorators.ts';
import type { SessionUser } from '../auth/sessions.repository.ts';
import { Returns, ReturnsNoContent } from '../http/returns.decorator.ts';
import {
  type ChangePage,
  changePageSchema,
  type ChangeQuery,
  changeQuerySchema,
} from './admin.schemas.ts';
import { ChangesService } from './changes.service.ts';

@Controller('admin/changes')
@EditorsOnly()
export class ChangesController {
  constructor(private readonly service: ChangesService) {}

  @Get()
  @Returns(changePageSchema)
  listChanges(@Query({ schema: changeQuerySchema }) query: ChangeQuery): Promise<ChangePage> {
    return this.service.listChanges(query);
  }

  @Post(':id/revert')
  @ReturnsNoContent()
  revertChange(
    @Param('id', { schema: z.coerce.number().int().positive() }) id: number,
    @CurrentUser() editor: SessionUser,
  ): Promise<void> {
    return this.service.revertChange(id, editor.id);
  }
}
