import {
  clampRegion,
  type AppraisalEvidence,
  type AppraisalField,
  type Catalog,
  type ImageRegion,
  type ImageSize,
} from '../../../../domain/src/index.ts';
import type { DecodedImage } from '../../../services/imageProcessor';
import { analyzePixels } from './analyzePixels';
import { readBubble, readEvidence } from './readEvidence';
import { createRegionReader, type ScanServices } from './regionReader';

export const MAX_IMAGE_PIXEL_COUNT = 50_000_000;

/** `recognition_failed` means that OCR or an image operation failed on a valid image. */
export type ScanFailureCode = 'not_appraisal' | 'corrupt' | 'too_large' | 'recognition_failed';

/** Plain JSON without recognized text, so a draft can store it. */
export interface ScannedScreenshot {
  status: 'scanned';
  evidence: AppraisalEvidence;
  /** The size of the upright image, to which the regions refer. */
  imageSize: ImageSize;
  /** What review shows beside each field. The species and date regions are the speech bubble. */
  fieldRegions: Record<AppraisalField, ImageRegion>;
  /** Everything above the speech bubble: the part of a Mega screenshot that may be kept. */
  keepRegion: ImageRegion;
}

export type ScanResult = ScannedScreenshot | { status: 'failed'; code: ScanFailureCode };

async function scanImage(
  image: DecodedImage,
  services: ScanServices,
  catalog: Catalog,
): Promise<ScanResult> {
  const { hasBars, ivs, layout } = await analyzePixels(image);
  const source = { reader: createRegionReader(services, image, layout), layout, catalog };
  const bubble = await readBubble(source);
  if (!hasBars && !bubble) {
    return { status: 'failed', code: 'not_appraisal' };
  }

  const { regions } = layout;
  const creatureHeight = regions.title.top + regions.title.height - regions.cp.top;
  return {
    status: 'scanned',
    evidence: await readEvidence(source, bubble, ivs),
    imageSize: { width: image.width, height: image.height },
    fieldRegions: {
      species: clampRegion(bubble ? regions.bubble : regions.title, image),
      form: clampRegion({ ...regions.title, top: regions.cp.top, height: creatureHeight }, image),
      cp: clampRegion(regions.cp, image),
      hp: clampRegion(regions.hp, image),
      ivs: clampRegion(regions.bars, image),
      caughtDate: clampRegion(regions.bubble, image),
    },
    keepRegion: clampRegion(regions.aboveBubble, image),
  };
}

/** Scans one image and frees it. It never rejects, so one bad file does not stop a batch. */
export async function scanScreenshot(
  uri: string,
  services: ScanServices,
  catalog: Catalog,
): Promise<ScanResult> {
  let image: DecodedImage;
  try {
    if ((await services.imageProcessor.readPixelCount(uri)) > MAX_IMAGE_PIXEL_COUNT) {
      return { status: 'failed', code: 'too_large' };
    }
    image = await services.imageProcessor.decodeImage(uri);
  } catch {
    return { status: 'failed', code: 'corrupt' };
  }

  try {
    return await scanImage(image, services, catalog);
  } catch {
    return { status: 'failed', code: 'recognition_failed' };
  } finally {
    image.dispose();
  }
}
