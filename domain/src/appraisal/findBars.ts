import { BYTES_PER_PIXEL, type PixelImage } from './pixelImage.ts';

/** The horizontal extent of one IV bar and its center row, in pixels. `right` is exclusive. */
export interface Bar {
  left: number;
  right: number;
  y: number;
}

/** The attack, defense and stamina bars. */
export type BarGroup = [Bar, Bar, Bar];

interface RunStack {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

const CARD = 0;
const BAR = 1;
const OTHER = 2;

const SAMPLES_PER_ROW = 320;
const SEARCH_TOP_RATIO = 0.4;
/** In samples: the widest white gap between two segments, and the shortest bar. */
const MAX_GAP = 4;
const MIN_LENGTH = 24;
/** Relative to the bar length. Measured: spacing 0.27 to 0.29, thickness 0.055 to 0.07. */
const MIN_SPACING = 0.22;
const MAX_SPACING = 0.34;
const MIN_THICKNESS = 0.035;
const MAX_THICKNESS = 0.11;
const MAX_ROW_GAP = 0.055;
const ALIGNMENT_TOLERANCE = 0.04;

function classifyPixel({ data, offsets }: PixelImage, index: number): number {
  const red = data[index + offsets.red]!;
  const green = data[index + offsets.green]!;
  // JPEG bleeds the fill's color into the card. The green channel stays close to the luma.
  if (green > 240 && red > 235) {
    return CARD;
  }
  // Orange, red, the gray track and their anti-aliased blends all have a bright red channel.
  return red > 160 ? BAR : OTHER;
}

/** Returns the runs of bar color in row `y` that have the white card at both ends. */
function findRuns(image: PixelImage, y: number, step: number): Bar[] {
  const runs: Bar[] = [];
  let left = -1;
  let lastBarX = -1;
  let cardSampleCount = 0;
  for (let x = 0; x < image.width; x += step) {
    const pixelClass = classifyPixel(image, (y * image.width + x) * BYTES_PER_PIXEL);
    if (pixelClass === CARD) {
      cardSampleCount++;
      if (left >= 0 && cardSampleCount > MAX_GAP) {
        if (lastBarX - left >= MIN_LENGTH * step) {
          runs.push({ left, right: lastBarX + 1, y });
        }
        left = -1;
      }
      continue;
    }
    if (pixelClass === OTHER) {
      left = -1;
    } else if (left < 0 && cardSampleCount > MAX_GAP) {
      left = x;
    }
    lastBarX = x;
    cardSampleCount = 0;
  }
  return runs;
}

function isAligned(first: Omit<Bar, 'y'>, second: Omit<Bar, 'y'>): boolean {
  const tolerance = (first.right - first.left) * ALIGNMENT_TOLERANCE;
  return (
    Math.abs(first.left - second.left) <= tolerance &&
    Math.abs(first.right - second.right) <= tolerance
  );
}

function findBarCandidates(image: PixelImage, step: number): Bar[] {
  const stacks: RunStack[] = [];
  for (let y = Math.floor(image.height * SEARCH_TOP_RATIO); y < image.height; y += step) {
    for (const run of findRuns(image, y, step)) {
      // JPEG ringing turns some rows of the gray track white, so a stack can skip rows.
      const maxRowGap = Math.max(step, (run.right - run.left) * MAX_ROW_GAP);
      const stack = stacks.find(above => y - above.bottom <= maxRowGap && isAligned(above, run));
      if (stack) {
        stack.left = Math.min(stack.left, run.left);
        stack.right = Math.max(stack.right, run.right);
        stack.bottom = y;
      } else {
        stacks.push({ left: run.left, right: run.right, top: y, bottom: y });
      }
    }
  }
  return stacks
    .filter(({ left, right, top, bottom }) => {
      const thickness = (bottom - top + step) / (right - left);
      return thickness >= MIN_THICKNESS && thickness <= MAX_THICKNESS;
    })
    .map(({ left, right, top, bottom }) => ({ left, right, y: Math.round((top + bottom) / 2) }));
}

function findNextBar(bar: Bar, candidates: Bar[]): Bar | undefined {
  return candidates.find(candidate => {
    const spacing = (candidate.y - bar.y) / (bar.right - bar.left);
    return spacing >= MIN_SPACING && spacing <= MAX_SPACING && isAligned(bar, candidate);
  });
}

/** Extends the sampled ends of `bar` to its exact ends. */
function refineBar(image: PixelImage, bar: Bar): Bar {
  const isBarPixel = (x: number) =>
    classifyPixel(image, (bar.y * image.width + x) * BYTES_PER_PIXEL) === BAR;
  let { left, right } = bar;
  while (left > 0 && isBarPixel(left - 1)) {
    left--;
  }
  while (right < image.width && isBarPixel(right)) {
    right++;
  }
  return { left, right, y: bar.y };
}

/** Searches the lower part of `image` for three aligned, evenly spaced bars on a white card. */
export function findBars(image: PixelImage): BarGroup | null {
  const step = Math.max(1, Math.round(image.width / SAMPLES_PER_ROW));
  const candidates = findBarCandidates(image, step);
  for (const attack of candidates) {
    const defense = findNextBar(attack, candidates);
    const stamina = defense && findNextBar(defense, candidates);
    if (defense && stamina) {
      return [refineBar(image, attack), refineBar(image, defense), refineBar(image, stamina)];
    }
  }
  return null;
}
