import { scaleSize, type ImageRegion } from '../../../../domain/src/index.ts';
import type { ImageProcessor } from '../../../services/imageProcessor';

const MAX_OUTPUT_WIDTH = 1080;

/** Writes `region` of a scanned screenshot to a temporary JPEG without metadata. Returns its URI. */
export async function saveScreenshotRegion(
  uri: string,
  region: ImageRegion,
  imageProcessor: ImageProcessor,
): Promise<string> {
  const image = await imageProcessor.decodeImage(uri);
  try {
    const outputSize = scaleSize(region, Math.min(1, MAX_OUTPUT_WIDTH / region.width));
    return await image.saveRegion(region, outputSize, 'jpg');
  } finally {
    image.dispose();
  }
}
