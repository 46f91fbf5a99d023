import { BYTES_PER_PIXEL, RGBA_OFFSETS, type PixelImage } from './pixelImage.ts';

/** A connected set of bright pixels. `right` and `bottom` are inclusive. */
interface Component {
  left: number;
  right: number;
  top: number;
  bottom: number;
  pixelIndexes: number[];
}

export interface CpDigits {
  image: PixelImage;
  /** The number of digits, or null when their positions show that artwork has hidden one. */
  digitCount: number | null;
}

/** In screen widths. The "CP" prefix and the status bar's text are smaller than a digit. */
const MIN_DIGIT_HEIGHT = 0.047;
const MAX_DIGIT_HEIGHT = 0.08;
const MAX_DIGIT_WIDTH = 0.11;
const BASELINE_TOLERANCE = 0.006;
/** A missing digit leaves a gap of 0.047, or moves the center of the number by half of that. */
const MAX_DIGIT_GAP = 0.04;
const CENTER_TOLERANCE = 0.016;
const OUTPUT_PADDING = 24;

function createMask({ data, width, height, offsets }: PixelImage, threshold: number): Uint8Array {
  const { red, green, blue } = offsets;
  const mask = new Uint8Array(width * height);
  for (let pixel = 0, index = 0; pixel < mask.length; pixel++, index += BYTES_PER_PIXEL) {
    if (
      data[index + blue]! >= threshold &&
      data[index + green]! >= threshold &&
      data[index + red]! >= threshold
    ) {
      mask[pixel] = 1;
    }
  }
  return mask;
}

/** Flood-fills from `startIndex` and clears the visited pixels in `mask`. */
function extractComponent(mask: Uint8Array, width: number, startIndex: number): Component {
  const pixelIndexes = [startIndex];
  const top = Math.floor(startIndex / width);
  const component = { left: width, right: 0, top, bottom: top, pixelIndexes };
  const visitPixel = (index: number) => {
    if (mask[index] === 1) {
      mask[index] = 0;
      pixelIndexes.push(index);
    }
  };
  mask[startIndex] = 0;
  for (let cursor = 0; cursor < pixelIndexes.length; cursor++) {
    const index = pixelIndexes[cursor]!;
    const x = index % width;
    component.left = Math.min(component.left, x);
    component.right = Math.max(component.right, x);
    component.bottom = Math.max(component.bottom, (index - x) / width);
    visitPixel(index - width);
    visitPixel(index + width);
    if (x > 0) {
      visitPixel(index - 1);
    }
    if (x < width - 1) {
      visitPixel(index + 1);
    }
  }
  return component;
}

function findDigitComponents(image: PixelImage, screenWidth: number, threshold: number) {
  const mask = createMask(image, threshold);
  const components: Component[] = [];
  for (let index = mask.indexOf(1); index >= 0; index = mask.indexOf(1, index)) {
    const component = extractComponent(mask, image.width, index);
    const height = (component.bottom - component.top) / screenWidth;
    const width = (component.right - component.left) / screenWidth;
    if (height >= MIN_DIGIT_HEIGHT && height <= MAX_DIGIT_HEIGHT && width <= MAX_DIGIT_WIDTH) {
      components.push(component);
    }
  }
  return components;
}

function renderComponents(components: Component[], sourceWidth: number): PixelImage {
  const left = Math.min(...components.map(component => component.left)) - OUTPUT_PADDING;
  const top = Math.min(...components.map(component => component.top)) - OUTPUT_PADDING;
  const width = Math.max(...components.map(component => component.right)) + OUTPUT_PADDING - left;
  const height = Math.max(...components.map(component => component.bottom)) + OUTPUT_PADDING - top;
  const data = new Uint8Array(width * height * BYTES_PER_PIXEL).fill(255);
  for (const index of components.flatMap(component => component.pixelIndexes)) {
    const x = (index % sourceWidth) - left;
    const y = Math.floor(index / sourceWidth) - top;
    const offset = (y * width + x) * BYTES_PER_PIXEL;
    data.fill(0, offset, offset + 3);
  }
  return { data, width, height, offsets: RGBA_OFFSETS };
}

/** The game centers the number, without its prefix, on the screen. */
function isCompleteNumber(digits: Component[], centerX: number, screenWidth: number): boolean {
  const center = (digits[0]!.left + digits[digits.length - 1]!.right) / 2;
  return (
    Math.abs(center - centerX) <= CENTER_TOLERANCE * screenWidth &&
    digits
      .slice(1)
      .every((digit, index) => digit.left - digits[index]!.right <= MAX_DIGIT_GAP * screenWidth)
  );
}

/**
 * Redraws the white CP digits of `image` in black on white, without the artwork behind them.
 * `image` is centered on the screen. A pixel counts as white when all its channels reach
 * `threshold`. Returns null without digits.
 */
export function isolateCpDigits(
  image: PixelImage,
  screenWidth: number,
  threshold: number,
): CpDigits | null {
  const components = findDigitComponents(image, screenWidth, threshold);
  let digits: Component[] = [];
  for (const { bottom } of components) {
    const line = components.filter(
      component => Math.abs(component.bottom - bottom) <= BASELINE_TOLERANCE * screenWidth,
    );
    if (line.length > digits.length) {
      digits = line;
    }
  }
  if (digits.length === 0) {
    return null;
  }
  digits.sort((first, second) => first.left - second.left);
  return {
    image: renderComponents(digits, image.width),
    digitCount: isCompleteNumber(digits, image.width / 2, screenWidth) ? digits.length : null,
  };
}
