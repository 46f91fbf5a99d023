import {
  clampRegion,
  getFullRegion,
  scaleSize,
  type ImageRegion,
} from '../../../../domain/src/index.ts';
import type { DecodedImage, ImageProcessor } from '../../../services/imageProcessor';
import { analyzePixels } from './analyzePixels';

const MAX_OUTPUT_WIDTH = 1080;

/** Leaves out the speech bubble of an appraisal, which names the catch location. */
async function findSafeRegion(image: DecodedImage): Promise<ImageRegion> {
  const { hasBars, layout } = await analyzePixels(image);
  return hasBars ? clampRegion(layout.regions.aboveBubble, image) : getFullRegion(image);
}

/** Writes `region`, by default all but a speech bubble, to a temporary JPEG without metadata. */
export async function saveScreenshotRegion(
  uri: string,
  region: ImageRegion | undefined,
  imageProcessor: ImageProcessor,
): Promise<string> {
  const image = await imageProcessor.decodeImage(uri);
  try {
    const savedRegion = region ?? (await findSafeRegion(image));
    const outputSize = scaleSize(savedRegion, Math.min(1, MAX_OUTPUT_WIDTH / savedRegion.width));
    return await image.saveRegion(savedRegion, outputSize, 'jpg');
  } finally {
    image.dispose();
  }
}
