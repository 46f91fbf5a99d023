import type { ImageRegion } from '../../../../domain/src';
import type { Services } from '../../../services';
import { saveScreenshotRegion } from './saveScreenshotRegion';
import { MAX_IMAGE_PIXEL_COUNT } from './scanScreenshot';

/** Returns the URI of a permanent JPEG, without metadata, as `saveScreenshotRegion` crops it. */
export async function copyScreenshot(
  { files, imageProcessor }: Services,
  uri: string,
  region?: ImageRegion,
): Promise<string> {
  const pixelCount = await imageProcessor.readPixelCount(uri);
  if (pixelCount > MAX_IMAGE_PIXEL_COUNT) {
    throw new RangeError(`pixelCount ${pixelCount} exceeds ${MAX_IMAGE_PIXEL_COUNT}.`);
  }
  const temporaryUri = await saveScreenshotRegion(uri, region, imageProcessor);
  try {
    return await files.createPermanentCopy(temporaryUri);
  } finally {
    await imageProcessor.deleteTemporaryImage(temporaryUri);
  }
}
