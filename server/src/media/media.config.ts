import { z } from 'zod';

const MEGABYTE = 1024 * 1024;
const limitSchema = z.coerce.number().int().positive();

export const mediaSettings = {
  MAX_MEDIA_BYTES: limitSchema.default(10 * MEGABYTE),
  MAX_MEDIA_PIXEL_COUNT: limitSchema.default(50_000_000),
  MEDIA_QUOTA_BYTES: limitSchema.default(100 * MEGABYTE),
  MEDIA_RETENTION_HOURS: limitSchema.default(24),
};
