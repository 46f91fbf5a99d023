import { readFileSync } from 'node:fs';
import path from 'node:path';
import { lightTheme } from '../../src/theme/themes/light';

const MARK = readFileSync(path.join(__dirname, 'mark.svg'), 'utf8');
const { accentGradient, colors, types } = lightTheme;

function createSvg(content: string, width = 100, height = 100): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">${content}</svg>`;
}

function drawRectangle(
  x: number,
  y: number,
  width: number,
  height: number,
  radius: number,
  fill: string,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}" />`;
}

function drawBackground(cornerRadius: number): string {
  return `
    <linearGradient id="gradient" x1="0" y1="1" x2="1" y2="0">
      <stop stop-color="${accentGradient[0]}" /><stop offset="1" stop-color="${accentGradient[1]}" />
    </linearGradient>
    ${drawRectangle(0, 0, 100, 100, cornerRadius, 'url(#gradient)')}`;
}

interface IconOptions {
  /** The mark's width as a percentage of the icon's. Omit it for the background alone. */
  markSize?: number;
  /** A percentage of the width. Omit it for a transparent background. */
  cornerRadius?: number;
}

export function drawIcon({ markSize, cornerRadius }: IconOptions): string {
  const layers = cornerRadius === undefined ? [] : [drawBackground(cornerRadius)];
  if (markSize !== undefined) {
    const margin = (100 - markSize) / 2;
    layers.push(
      MARK.replace(
        '<svg',
        `<svg x="${margin}" y="${margin}" width="${markSize}" height="${markSize}"`,
      ),
    );
  }
  return createSvg(layers.join(''));
}

// The two previews for Android's widget picker draw text as bars, so they suit every language.

export function drawNextEventPreview(): string {
  const bars = [
    [10, 30, 5],
    [21, 72, 9],
    [34, 48, 9],
    [73, 44, 7],
    [84, 56, 5],
  ] as const;
  const shapes = bars.map(([y, width, height]) =>
    drawRectangle(10, y, width, height, height / 2, colors.onHero),
  );
  return createSvg(drawBackground(13) + shapes.join(''));
}

export function drawUpcomingEventsPreview(): string {
  const rows = [types.grass, types.dragon, types.fire].flatMap(({ gradient }, index) => {
    const y = 9 + index * 29;
    return [
      drawRectangle(9, y, 24, 24, 7, gradient[1]),
      drawRectangle(40, y + 4, 120 - index * 18, 7, 3.5, colors.outline),
      drawRectangle(40, y + 15, 60, 5, 2.5, colors.border),
    ];
  });
  return createSvg(drawRectangle(0, 0, 200, 100, 13, colors.section) + rows.join(''), 200);
}
