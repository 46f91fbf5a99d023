import type { BarGroup } from './findBars.ts';
import { getPixel, type ImageRegion, type PixelImage, type Rgb } from './pixelImage.ts';

/** Where each part of the appraisal screen is. A region can extend past the image. */
export interface AppraisalLayout {
  /** The width of the game's screen in pixels, which is less than the image's when it is padded. */
  screenWidth: number;
  regions: Record<'cp' | 'title' | 'lucky' | 'hp' | 'bars' | 'bubble' | 'aboveBubble', ImageRegion>;
  hasLuckyColor: boolean;
}

/** The game scales with the screen width, so every ratio in this module is in screen widths. */
interface Screen {
  left: number;
  width: number;
}

const BAR_LEFT = 0.119;
const BAR_LENGTH = 0.345;
const BAR_SPACING = 0.095;
const ROW_SAMPLE_COUNT = 24;

function sampleRow(image: PixelImage, screen: Screen, y: number, from: number, to: number): Rgb[] {
  return Array.from({ length: ROW_SAMPLE_COUNT }, (_, index) => {
    const ratio = from + ((to - from) * index) / (ROW_SAMPLE_COUNT - 1);
    return getPixel(image, screen.left + ratio * screen.width, y);
  });
}

function listRows(image: PixelImage, screen: Screen, top: number, bottom: number): number[] {
  const rows: number[] = [];
  const step = Math.max(1, screen.width * 0.004);
  for (let y = Math.max(0, top); y < Math.min(image.height, bottom); y += step) {
    rows.push(y);
  }
  return rows;
}

/** Finds the health bar under the name: a thin line of any color on a light background. */
function findHealthBarY(image: PixelImage, screen: Screen, attackY: number): number | undefined {
  const offset = screen.width * 0.015;
  const sampleBrightness = (y: number) =>
    sampleRow(image, screen, y, 0.36, 0.64).map(([red, green, blue]) => (red + green + blue) / 3);
  const rows = listRows(image, screen, attackY - screen.width, attackY - screen.width * 0.2);
  const barRows = rows.filter(y => {
    const above = sampleBrightness(y - offset);
    const below = sampleBrightness(y + offset);
    const darkerCount = sampleBrightness(y).filter((brightness, index) => {
      const background = Math.min(above[index]!, below[index]!);
      return background > 180 && background - brightness > 8;
    }).length;
    return darkerCount >= ROW_SAMPLE_COUNT * 0.9;
  });
  const firstBarRows = barRows.filter(y => y - barRows[0]! <= offset);
  return firstBarRows[Math.floor(firstBarRows.length / 2)];
}

/** Finds the white band below the bars. Rows of text interrupt it for less than a line height. */
function findBubbleRows(image: PixelImage, screen: Screen, staminaY: number) {
  const whiteRows = listRows(image, screen, staminaY, staminaY + screen.width * 0.6).filter(y =>
    sampleRow(image, screen, y, 0.08, 0.9).every(color => Math.min(...color) > 232),
  );
  const top = whiteRows[0];
  const bottom = whiteRows.find(
    (y, index) => (whiteRows[index + 1] ?? Infinity) - y > screen.width * 0.12,
  );
  return top !== undefined && bottom !== undefined && bottom - top > screen.width * 0.06
    ? { top, bottom }
    : { top: staminaY + screen.width * 0.07, bottom: staminaY + screen.width * 0.45 };
}

function hasGreenText(image: PixelImage, screen: Screen, region: ImageRegion): boolean {
  const greenSamples = listRows(image, screen, region.top, region.top + region.height)
    .flatMap(y => sampleRow(image, screen, y, 0.38, 0.62))
    .filter(([red, green, blue]) => green > 170 && green - red > 15 && green - blue > 10);
  return greenSamples.length >= ROW_SAMPLE_COUNT / 3;
}

/** Derives the layout from `bars`. Without bars, it assumes that the game fills the image. */
export function findLayout(image: PixelImage, bars: BarGroup | null): AppraisalLayout {
  const width = bars ? (bars[1].right - bars[1].left) / BAR_LENGTH : image.width;
  const screen = { left: bars ? bars[1].left - BAR_LEFT * width : 0, width };
  const attackY = bars ? bars[0].y : image.height - 0.55 * width;
  const staminaY = attackY + 2 * BAR_SPACING * width;
  const createRegion = (from: number, to: number, y: number, above: number, below: number) => ({
    left: screen.left + from * width,
    top: y - above * width,
    width: (to - from) * width,
    height: (above + below) * width,
  });

  const healthBarY = findHealthBarY(image, screen, attackY);
  // Without a health bar, the regions around it widen to cover every position that it can have.
  const anchorY = healthBarY ?? attackY - 0.62 * width;
  const margin = healthBarY === undefined ? 0.2 : 0;
  const lucky = createRegion(0.3, 0.7, anchorY, 0.07 + margin, margin - 0.018);
  const bubble = findBubbleRows(image, screen, staminaY);
  return {
    screenWidth: width,
    hasLuckyColor: hasGreenText(image, screen, lucky),
    regions: {
      cp: createRegion(0.28, 0.72, anchorY, 1 + margin, margin - 0.55),
      title: createRegion(0.15, 0.85, anchorY, 0.17 + margin, margin - 0.015),
      lucky,
      hp: createRegion(0.32, 0.68, anchorY, margin - 0.014, 0.064 + margin),
      bars: createRegion(0.07, 0.51, attackY, 0.08, 2 * BAR_SPACING + 0.05),
      bubble: createRegion(0.04, 0.98, bubble.top, 0, (bubble.bottom - bubble.top) / width),
      // The bubble starts at least 0.07 below the stamina bar.
      aboveBubble: {
        left: 0,
        top: 0,
        width: image.width,
        height: Math.min(bubble.top, staminaY + 0.05 * width),
      },
    },
  };
}
