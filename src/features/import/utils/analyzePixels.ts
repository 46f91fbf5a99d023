import {
  type AppraisalLayout,
  findBars,
  findLayout,
  getFullRegion,
  readIvs,
  scaleSize,
} from '../../../../domain/src/index.ts';
import type { DecodedImage } from '../../../services/imageProcessor';

/** Larger images are scaled down natively before their pixels reach JavaScript. */
const MAX_ANALYSIS_PIXEL_COUNT = 5_000_000;

function scaleLayout(layout: AppraisalLayout, scale: number): AppraisalLayout {
  const regions = Object.entries(layout.regions).map(([name, region]) => [
    name,
    { left: region.left * scale, top: region.top * scale, ...scaleSize(region, scale) },
  ]);
  return {
    ...layout,
    screenWidth: layout.screenWidth * scale,
    regions: Object.fromEntries(regions),
  };
}

/** A function of its own, so that the pixel buffer is collectable before OCR starts. */
export async function analyzePixels(image: DecodedImage) {
  const scale = Math.min(1, Math.sqrt(MAX_ANALYSIS_PIXEL_COUNT / (image.width * image.height)));
  const pixels = await image.readPixels(getFullRegion(image), scaleSize(image, scale));
  const bars = findBars(pixels);
  return {
    hasBars: bars !== null,
    ivs: bars && readIvs(pixels, bars),
    layout: scaleLayout(findLayout(pixels, bars), 1 / scale),
  };
}
