import { Controller, Get, Param, Post, Req, Res } from '@nestjs/common';
import { ApiBody, ApiConsumes, ApiOkResponse } from '@nestjs/swagger';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { getMediaPath } from '../../../domain/src/index.ts';
import { CurrentUser } from '../auth/auth.decorators.ts';
import type { SessionUser } from '../auth/sessions.repository.ts';
import { ApiError } from '../http/api-error.ts';
import { Returns } from '../http/returns.decorator.ts';
import { MediaService } from './media.service.ts';

const mediaSchema = z.object({ id: z.uuid(), uri: z.string() }).meta({ id: 'Media' });

async function readUploadedFile(request: FastifyRequest): Promise<Buffer> {
  if (!request.isMultipart()) {
    throw new ApiError('unsupported_media_type', 'The body must be multipart/form-data.');
  }
  const content = await request
    .file()
    .then(file => file?.toBuffer())
    .catch((error: Error & { statusCode?: number }) => {
      // The parser reports a malformed body without a status.
      throw error.statusCode ? error : new ApiError('invalid_request', error.message);
    });
  if (!content) {
    throw new ApiError('invalid_request', 'The body has no file part.');
  }
  return content;
}

@Controller('media')
export class MediaController {
  constructor(private readonly service: MediaService) {}

  @Post()
  @ApiConsumes('multipart/form-data')
  @ApiBody({
    schema: {
      type: 'object',
      required: ['file'],
      properties: { file: { description: 'A JPEG, PNG or WebP image.', format: 'binary' } },
    },
  })
  @Returns(mediaSchema)
  async uploadMedia(
    @CurrentUser() user: SessionUser,
    @Req() request: FastifyRequest,
  ): Promise<z.infer<typeof mediaSchema>> {
    const id = await this.service.saveScreenshot(user.id, await readUploadedFile(request));
    return { id, uri: getMediaPath(id) };
  }

  @Get(':id')
  @ApiOkResponse({ content: { 'image/jpeg': {} } })
  async getMedia(
    @CurrentUser() user: SessionUser,
    @Param('id', { schema: z.guid() }) id: string,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    const content = await this.service.getContent(user.id, id);
    reply.type('image/jpeg').header('cache-control', 'private, no-store').send(content);
  }
}
