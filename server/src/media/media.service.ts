import { Inject, Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { HOUR_MS } from '../../../domain/src/index.ts';
import { Clock } from '../clock/clock.ts';
import { CONFIG, type Config } from '../config/config.ts';
import { ApiError } from '../http/api-error.ts';
import { encodeScreenshot } from './encode-screenshot.ts';
import { MediaRepository } from './media.repository.ts';

@Injectable()
export class MediaService {
  constructor(
    private readonly repository: MediaRepository,
    private readonly clock: Clock,
    @Inject(CONFIG) private readonly config: Config,
  ) {}

  /** Returns the id of the stored image. */
  async saveScreenshot(userId: string, content: Buffer): Promise<string> {
    const { MAX_MEDIA_PIXEL_COUNT, MEDIA_QUOTA_BYTES } = this.config;
    const jpeg = await encodeScreenshot(content, MAX_MEDIA_PIXEL_COUNT);
    const id = await this.repository.insertWithinQuota(userId, jpeg, MEDIA_QUOTA_BYTES);
    if (id === undefined) {
      throw new ApiError(
        'quota_exceeded',
        `The account's media exceeds ${MEDIA_QUOTA_BYTES} bytes.`,
      );
    }
    return id;
  }

  async getContent(userId: string, id: string): Promise<Buffer> {
    const content = await this.repository.findContent(userId, id);
    if (!content) {
      throw new ApiError('not_found', `The account has no media with id ${id}.`);
    }
    return content;
  }

  /** The retention covers an undo, and the time between an upload and the creature's write. */
  @Cron(CronExpression.EVERY_HOUR)
  async deleteUnreferencedMedia(): Promise<void> {
    const now = this.clock.getNow();
    await this.repository.updateUnreferencedSince(now);
    await this.repository.deleteUnreferencedBefore(
      new Date(now.getTime() - this.config.MEDIA_RETENTION_HOURS * HOUR_MS),
    );
  }
}
