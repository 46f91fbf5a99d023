import { scaleSize, type ImageRegion } from '../../../../domain/src/index.ts';
import type { ImageProcessor } from '../../../services/imageProcessor';

const MAX_OUTPUT_WIDTH = 1080;

/** Writes `region`, or else the whole image, to a temporary JPEG without metadata. Returns its URI. */
export async function saveScreenshotRegion(
  uri: string,
  region: ImageRegion | undefined,
  imageProcessor: ImageProcessor,
): Promise<string> {
  const image = await imageProcessor.decodeImage(uri);
  try {
    const savedRegion = region ?? { left: 0, top: 0, width: image.width, height: image.height };
    const outputSize = scaleSize(savedRegion, Math.min(1, MAX_OUTPUT_WIDTH / savedRegion.width));
    return await image.saveRegion(savedRegion, outputSize, 'jpg');
  } finally {
    image.dispose();
  }
}
