export interface ImageSize {
  width: number;
  height: number;
}

/** A rectangle in pixels of the upright image. */
export interface ImageRegion extends ImageSize {
  left: number;
  top: number;
}

export interface ChannelOffsets {
  red: number;
  green: number;
  blue: number;
}

/** Four bytes per pixel, row by row. The channel order varies because reordering is slow on Hermes. */
export interface PixelImage extends ImageSize {
  data: Uint8Array;
  offsets: ChannelOffsets;
}

export const BYTES_PER_PIXEL = 4;
export const RGBA_OFFSETS: ChannelOffsets = { red: 0, green: 1, blue: 2 };

export type Rgb = [red: number, green: number, blue: number];

/** Returns the color nearest to (`x`, `y`), with the coordinates clamped to the image. */
export function getPixel({ data, width, height, offsets }: PixelImage, x: number, y: number): Rgb {
  const column = Math.min(width - 1, Math.max(0, Math.round(x)));
  const row = Math.min(height - 1, Math.max(0, Math.round(y)));
  const index = (row * width + column) * BYTES_PER_PIXEL;
  return [data[index + offsets.red]!, data[index + offsets.green]!, data[index + offsets.blue]!];
}

export function getFullRegion({ width, height }: ImageSize): ImageRegion {
  return { left: 0, top: 0, width, height };
}

/** Rounds `region` to whole pixels inside an image of `size`. The result is never empty. */
export function clampRegion(region: ImageRegion, size: ImageSize): ImageRegion {
  const clamp = (value: number, min: number, max: number) =>
    Math.min(max, Math.max(min, Math.round(value)));
  const left = clamp(region.left, 0, size.width - 1);
  const top = clamp(region.top, 0, size.height - 1);
  return {
    left,
    top,
    width: clamp(region.left + region.width, left + 1, size.width) - left,
    height: clamp(region.top + region.height, top + 1, size.height) - top,
  };
}

export function scaleSize({ width, height }: ImageSize, scale: number): ImageSize {
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
