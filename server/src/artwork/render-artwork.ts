import sharp, { type Sharp } from 'sharp';
import { type ArtworkStyle, RETRO_SHADES } from '../../../domain/src/index.ts';
import type { SourceImage } from './artwork-source.ts';

const TRANSPARENT = { r: 0, g: 0, b: 0, alpha: 0 };
const RETRO_GRID_SIZE = 64;
/** The brightness from which each shade after the darkest applies. */
const RETRO_THRESHOLDS = [60, 115, 185];
const RETRO_CHANNELS = RETRO_SHADES.map(shade => Buffer.from(shade.slice(1), 'hex'));

function fitSquare(image: SourceImage, size: number): Sharp {
  const kernel = image.isPixelArt ? 'nearest' : 'lanczos3';
  return sharp(image.data)
    .ensureAlpha()
    .trim({ background: TRANSPARENT })
    .resize(size, size, { fit: 'contain', background: TRANSPARENT, kernel });
}

/** Redraws the image on a coarse grid in the four shades, with a dark outline. */
async function drawRetro(image: SourceImage, size: number): Promise<Sharp> {
  const source = await fitSquare(image, RETRO_GRID_SIZE).toColourspace('srgb').raw().toBuffer();
  const pixels = Buffer.alloc(source.length);
  const isOpaque = (offset: number) => (source[offset + 3] ?? 0) >= 128;
  const neighborDistances = [-4, 4, -4 * RETRO_GRID_SIZE, 4 * RETRO_GRID_SIZE];

  for (let offset = 0; offset < source.length; offset += 4) {
    if (isOpaque(offset)) {
      const brightness =
        0.3 * source[offset]! + 0.59 * source[offset + 1]! + 0.11 * source[offset + 2]!;
      const isOutline = neighborDistances.some(distance => !isOpaque(offset + distance));
      const shadeIndex = isOutline
        ? 0
        : RETRO_THRESHOLDS.filter(threshold => brightness >= threshold).length;
      pixels.set([...RETRO_CHANNELS[shadeIndex]!, 255], offset);
    }
  }
  const raw = { width: RETRO_GRID_SIZE, height: RETRO_GRID_SIZE, channels: 4 } as const;
  return sharp(pixels, { raw }).resize(size, size, { kernel: 'nearest' });
}

/** Returns a square PNG of `size` pixels, without the transparent margins of the source. */
export async function renderArtwork(
  image: SourceImage,
  size: number,
  style: ArtworkStyle,
): Promise<Buffer> {
  return style === 'retro'
    ? (await drawRetro(image, size)).png().toBuffer()
    : fitSquare(image, size).png({ palette: true, effort: 1 }).toBuffer();
}
