import { MAX_IV, type Ivs } from '../stats/combatStats.ts';
import type { Bar, BarGroup } from './findBars.ts';
import { getPixel, type PixelImage } from './pixelImage.ts';

/** Settled bars end within 0.22 of an integer. A larger residual means that the bar is animating. */
const MAX_RESIDUAL = 0.3;
/** Red minus blue is about 165 in the orange fill, 75 to 95 in the red fill and 0 in the track. */
const MIN_ORANGE_CHROMA = 80;
const MIN_RED_CHROMA = 40;
/** The remainder covers the white gaps between segments and anti-aliased ends. */
const MIN_COVERAGE = 0.8;
const EDGE_PIXEL_COUNT = 4;
/** The track's channels are about 226. A darker gray is a fill that has lost its color. */
const MIN_TRACK_BRIGHTNESS = 205;

/** The game draws a bar in red only at the maximum IV. */
function isRedBar(image: PixelImage, bar: Bar): boolean {
  const [red, green, blue] = getPixel(image, (bar.left + bar.right) / 2, bar.y);
  return red - blue > MIN_RED_CHROMA && green - blue < 25;
}

function readBar(image: PixelImage, bar: Bar, left: number, right: number): number | null {
  const isRed = isRedBar(image, bar);
  const minChroma = isRed ? MIN_RED_CHROMA : MIN_ORANGE_CHROMA;
  let fillLength = 0;
  let fillPixelCount = 0;
  let trackPixelCount = 0;
  for (let x = left; x < right; x++) {
    const [red, , blue] = getPixel(image, x, bar.y);
    if (red - blue > minChroma) {
      fillLength = x + 1 - left;
      fillPixelCount++;
      trackPixelCount = 0;
    } else if (blue > MIN_TRACK_BRIGHTNESS) {
      trackPixelCount++;
    }
  }
  const position = (MAX_IV * fillLength) / (right - left);
  const iv = Math.round(position);
  const isSettled =
    // JPEG blurs the faint red at the rounded end, and red already proves that the bar is full.
    (isRed || Math.abs(position - iv) <= MAX_RESIDUAL) &&
    fillPixelCount >= fillLength * MIN_COVERAGE - EDGE_PIXEL_COUNT &&
    trackPixelCount >= (right - left - fillLength) * MIN_COVERAGE - EDGE_PIXEL_COUNT &&
    isRed === (iv === MAX_IV);
  return isSettled ? iv : null;
}

function getMedian(values: number[]): number {
  return values.sort((first, second) => first - second)[Math.floor(values.length / 2)]!;
}

/** Returns the IVs that `bars` show, or null unless all three bars have settled. */
export function readIvs(image: PixelImage, bars: BarGroup): Ivs | null {
  const left = getMedian(bars.map(bar => bar.left));
  const right = getMedian(bars.map(bar => bar.right));
  const ivAtk = readBar(image, bars[0], left, right);
  const ivDef = readBar(image, bars[1], left, right);
  const ivSta = readBar(image, bars[2], left, right);
  return ivAtk === null || ivDef === null || ivSta === null ? null : { ivAtk, ivDef, ivSta };
}
