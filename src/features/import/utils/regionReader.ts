import {
  clampRegion,
  isolateCpDigits,
  parseCpDigits,
  scaleSize,
  type AppraisalLayout,
  type ImageRegion,
  type PixelImage,
} from '../../../../domain/src/index.ts';
import type { DecodedImage, ImageProcessor } from '../../../services/imageProcessor';
import type { RecognizedText, TextRecognizer, TextScript } from '../../../services/textRecognizer';

export interface ScanServices {
  imageProcessor: ImageProcessor;
  textRecognizer: TextRecognizer;
}

export interface CpReading {
  cp: number;
  /** False when a digit may be missing. */
  isComplete: boolean;
}

/** Runs OCR on parts of one screenshot. */
export interface RegionReader {
  /** Reads `region`, scaled as if the game's screen were `screenWidth` pixels wide. */
  readText(region: ImageRegion, screenWidth: number, script: TextScript): Promise<string>;
  /** Reads the CP digits that are at least as bright as `threshold`. */
  readCpDigits(threshold: number): Promise<CpReading | null>;
}

const CP_SCREEN_WIDTH = 900;
/** ML Kit rejects an image with a shorter side. */
const MIN_OCR_IMAGE_SIZE = 32;

/** Joins the lines from top to bottom, since ML Kit does not promise an order of blocks. */
function joinLines({ blocks }: RecognizedText): string {
  return blocks
    .flatMap(block => block.lines)
    .sort(({ frame: first }, { frame: second }) => {
      if (!first || !second) {
        return 0;
      }
      const isSameRow =
        Math.abs(first.top - second.top) < Math.min(first.height, second.height) / 2;
      return isSameRow ? first.left - second.left : first.top - second.top;
    })
    .map(line => line.text)
    .join('\n');
}

export function createRegionReader(
  { imageProcessor, textRecognizer }: ScanServices,
  image: DecodedImage,
  layout: AppraisalLayout,
): RegionReader {
  let cpPixels: PixelImage | undefined;

  // A crop of the speech bubble shows the catch location, so no crop outlives its OCR call.
  async function recognizeAndDelete(uri: string, script: TextScript): Promise<string> {
    try {
      return joinLines(await textRecognizer.recognizeText(uri, script));
    } finally {
      await imageProcessor.deleteTemporaryImage(uri);
    }
  }

  function getCrop(region: ImageRegion, screenWidth: number) {
    const crop = clampRegion(region, image);
    return { crop, size: scaleSize(crop, screenWidth / layout.screenWidth) };
  }

  return {
    async readText(region, screenWidth, script) {
      const { crop, size } = getCrop(region, screenWidth);
      if (Math.min(size.width, size.height) < MIN_OCR_IMAGE_SIZE) {
        return '';
      }
      return recognizeAndDelete(await image.saveRegion(crop, size, 'png'), script);
    },
    async readCpDigits(threshold) {
      const { crop, size } = getCrop(layout.regions.cp, CP_SCREEN_WIDTH);
      cpPixels ??= await image.readPixels(crop, size);
      const digits = isolateCpDigits(cpPixels, CP_SCREEN_WIDTH, threshold);
      if (!digits) {
        return null;
      }
      const uri = await imageProcessor.savePixels(digits.image);
      const cp = parseCpDigits(await recognizeAndDelete(uri, 'latin'));
      return cp === null ? null : { cp, isComplete: String(cp).length === digits.digitCount };
    },
  };
}
