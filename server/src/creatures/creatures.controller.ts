import { Body, Controller, Get, Param, Post, Put, Query } from '@nestjs/common';
import type { Creature } from '../../../domain/src/index.ts';
import { CurrentUser } from '../auth/auth.decorators.ts';
import type { SessionUser } from '../auth/sessions.repository.ts';
import { ApiError } from '../http/api-error.ts';
import { Returns } from '../http/returns.decorator.ts';
import {
  creatureIdSchema,
  creatureInputSchema,
  type DownloadPage,
  downloadPageSchema,
  type DownloadQuery,
  downloadQuerySchema,
  ownedCreatureSchema,
  type Upload,
  type UploadResult,
  uploadResultSchema,
  uploadSchema,
} from './creatures.schemas.ts';
import { CreaturesService } from './creatures.service.ts';

function assertOwner(user: SessionUser, ownerId: string | undefined): void {
  if (ownerId !== undefined && ownerId !== user.id) {
    throw new ApiError('conflict', `The token does not belong to ownerId ${ownerId}.`);
  }
}

@Controller('creatures')
export class CreaturesController {
  constructor(private readonly service: CreaturesService) {}

  @Get()
  @Returns(downloadPageSchema)
  downloadChanges(
    @CurrentUser() user: SessionUser,
    @Query({ schema: downloadQuerySchema }) { ownerId, cursor }: DownloadQuery,
  ): Promise<DownloadPage> {
    assertOwner(user, ownerId);
    return this.service.downloadChanges(user.id, cursor);
  }

  @Post('batch')
  @Returns(uploadResultSchema)
  uploadChanges(
    @CurrentUser() user: SessionUser,
    @Body({ schema: uploadSchema }) upload: Upload,
  ): Promise<UploadResult> {
    assertOwner(user, upload.ownerId);
    return this.service.uploadChanges(user.id, upload);
  }

  @Put(':id')
  @Returns(ownedCreatureSchema)
  async saveCreature(
    @CurrentUser() user: SessionUser,
    @Param('id', { schema: creatureIdSchema }) id: string,
    @Body({ schema: creatureInputSchema }) creature: Creature,
  ): Promise<Creature & { ownerId: string }> {
    if (creature.id !== id) {
      throw new ApiError('invalid_request', `The body has id ${creature.id}, not ${id}.`);
    }
    return { ...(await this.service.saveCreature(user.id, creature)), ownerId: user.id };
  }
}
