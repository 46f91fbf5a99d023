import { Controller, Get, Param, Query, Res } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { ARTWORK_STYLES, type ArtworkStyle } from '../../../domain/src/index.ts';
import { Public } from '../auth/auth.decorators.ts';
import { identifierSchema } from '../content/content.schemas.ts';
import { ArtworkService } from './artwork.service.ts';

const sizeSchema = z.enum(['192', '512']).default('192');
const styleSchema = z.enum(ARTWORK_STYLES).default('color');

@Controller('artwork')
export class ArtworkController {
  constructor(private readonly service: ArtworkService) {}

  @Get(':speciesId/:form')
  @Public()
  @ApiOkResponse({ content: { 'image/png': {} } })
  async getArtwork(
    @Param('speciesId', { schema: identifierSchema }) speciesId: string,
    @Param('form', { schema: identifierSchema }) form: string,
    @Query('size', { schema: sizeSchema }) size: string,
    @Query('style', { schema: styleSchema }) style: ArtworkStyle,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    // Set first, so that a page on another origin may also receive the 404.
    reply.header('cross-origin-resource-policy', 'cross-origin');
    const image = await this.service.getImage({ speciesId, form }, Number(size), style);
    reply.type('image/png').header('cache-control', 'public, max-age=2592000').send(image);
  }
}
