// Runs on Hermes in the benchmark, so it uses no Node API.
import {
  RGBA_OFFSETS,
  type ImageSize,
  type PixelImage,
} from '../../domain/src/appraisal/pixelImage.ts';

const BACKGROUND = [79, 147, 179];
const CARD = [255, 255, 255];
const TRACK = [226, 226, 228];
const ORANGE = [244, 166, 76];
const RED = [224, 126, 132];

/** Draws only the IV card. A fractional value in `barValues` is a bar in mid-animation. */
export function drawBarImage({ width, height }: ImageSize, barValues: number[]): PixelImage {
  const data = new Uint8Array(width * height * 4);
  // Positions are in image widths, with `y` measured up from the bottom edge.
  function fillRectangle(x: number, y: number, length: number, thickness: number, color: number[]) {
    const row = new Uint8Array(Math.round(length * width) * 4).map(
      (_, index) => color[index % 4] ?? 255,
    );
    const top = Math.round(height - y * width);
    for (let index = 0; index < Math.round(thickness * width); index++) {
      data.set(row, ((top + index) * width + Math.round(x * width)) * 4);
    }
  }

  fillRectangle(0, height / width, 1, height / width, BACKGROUND);
  fillRectangle(0.072, 0.59, 0.44, 0.34, CARD);
  barValues.forEach((value, index) => {
    const y = 0.5 - index * 0.094;
    fillRectangle(0.119, y, 0.345, 0.022, TRACK);
    fillRectangle(0.119, y, (0.345 * value) / 15, 0.022, value === 15 ? RED : ORANGE);
    fillRectangle(0.232, y, 0.004, 0.022, CARD);
    fillRectangle(0.347, y, 0.004, 0.022, CARD);
  });
  return { data, width, height, offsets: RGBA_OFFSETS };
}
