import sharp from 'sharp';
import { ApiError } from '../http/api-error.ts';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 85;

function throwUnsupportedContent(): never {
  throw new ApiError('unsupported_media_type', 'The file is not a JPEG, PNG or WebP image.');
}

/** Returns an upright JPEG. sharp writes no metadata unless it is asked to. */
export async function encodeScreenshot(content: Buffer, maxPixelCount: number): Promise<Buffer> {
  if (content.length === 0) {
    throwUnsupportedContent();
  }
  // The size is checked below, where it can have an error code of its own.
  const image = sharp(content, { limitInputPixels: false });
  const { format, width, height } = await image.metadata().catch(throwUnsupportedContent);
  if (!ACCEPTED_FORMATS.includes(format)) {
    throwUnsupportedContent();
  }
  if (width * height > maxPixelCount) {
    throw new ApiError('payload_too_large', `The image has more than ${maxPixelCount} pixels.`);
  }
  return image
    .autoOrient()
    .resize(MAX_EDGE_PIXELS, MAX_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer()
    .catch(throwUnsupportedContent);
}
