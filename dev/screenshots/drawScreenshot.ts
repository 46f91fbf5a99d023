import {
  calculateCp,
  calculateHp,
  getBundledCatalog,
  getLocalizedText,
  getSpeciesName,
  MAX_IV,
  type Species,
} from '../../domain/src/index.ts';
import { GAME_TEXT } from './gameText';
import type { SampleAppraisal } from './samples';

// The screen is 1000 units wide, so each number is a thousandth of the screen width.
const SCREEN_HEIGHT = 2170;
const BAR = { left: 119, length: 345, thickness: 22, top: 1672, spacing: 94 };
const TEXT_COLOR = '#44696c';
const CREATURE_COLORS = ['#f08a5d', '#6cb4ee', '#b28dd9', '#7cc576', '#e8b84a'];

function drawText(text: string, x: number, y: number, size: number, style: string): string {
  return `<text x="${x}" y="${y}" font-size="${size}" ${style}>${text}</text>`;
}

function drawScreen(content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1000 ${SCREEN_HEIGHT}"
    font-family="Liberation Sans, Noto Sans CJK JP, sans-serif">${content}</svg>`;
}

/** An invented mascot, since the game's artwork cannot be committed. */
function drawCreature(dex: number): string {
  const color = CREATURE_COLORS[dex % CREATURE_COLORS.length];
  return `<g fill="${color}">
      <path d="M370 520 L360 350 L470 450 Z M630 520 L640 350 L530 450 Z"/>
      <ellipse cx="500" cy="590" rx="170" ry="165"/>
    </g>
    <ellipse cx="500" cy="680" rx="95" ry="65" fill="#fdf0d5"/>
    <g fill="#24323f"><circle cx="440" cy="550" r="17"/><circle cx="560" cy="550" r="17"/></g>
    <path d="M470 585 q30 26 60 0" fill="none" stroke="#24323f" stroke-width="8"/>`;
}

function drawBar(label: string, iv: number, index: number): string {
  const y = BAR.top + index * BAR.spacing;
  const color = iv === MAX_IV ? '#e07e84' : '#f4a64c';
  const drawLength = (length: number, fill: string) =>
    `<rect x="${BAR.left}" y="${y}" width="${length}" height="${BAR.thickness}" rx="9" fill="${fill}"/>`;
  const gaps = [1, 2].map(segment => {
    const x = BAR.left + (BAR.length * segment) / 3 - 2;
    return `<rect x="${x}" y="${y}" width="4" height="${BAR.thickness}" fill="#fff"/>`;
  });
  return [
    drawText(label, BAR.left, y - 16, 31, `fill="${color}" font-weight="bold"`),
    drawLength(BAR.length, '#e2e2e4'),
    drawLength((BAR.length * iv) / MAX_IV, color),
    ...gaps,
  ].join('');
}

export function getSampleStats(sample: SampleAppraisal): {
  species: Species;
  cp: number;
  hp: number;
} {
  const species = getBundledCatalog().findSpecies(sample);
  if (!species) {
    throw new Error(`${sample.file}: the catalog has no ${sample.speciesId}/${sample.form}`);
  }
  const { ivs, level } = sample;
  return { species, cp: calculateCp(species, ivs, level), hp: calculateHp(species, ivs, level) };
}

/** Returns an SVG with the proportions and bar colors of the game's appraisal screen. */
export function drawAppraisal(sample: SampleAppraisal): string {
  const { language, ivs, isLucky } = sample;
  const { species, cp, hp } = getSampleStats(sample);
  const text = GAME_TEXT[language];
  const name = getLocalizedText(species.name, language);
  const title = sample.nickname ?? (species.mega ? getSpeciesName(species, language) : name);
  const bubbleLines = text.formatBubble(name, sample.caughtDate.split('-'));
  const healthY = isLucky ? 1026 : 976;
  const centered = 'text-anchor="middle" font-weight="bold"';
  const hpText = sample.isHpHidden
    ? `<rect x="390" y="${healthY + 26}" width="220" height="46" rx="23" fill="#8795a1"/>`
    : drawText(
        `${hp} / ${hp} ${text.hp}`,
        500,
        healthY + 56,
        27,
        `${centered} fill="${TEXT_COLOR}"`,
      );
  return drawScreen(`
    <rect width="1000" height="${SCREEN_HEIGHT}" fill="#27405e"/>
    <path d="M95 620 a405 390 0 0 1 810 0" fill="none" stroke="#fff" stroke-width="7"/>
    ${drawText(text.cp, 496 - String(cp).length * 23.5, 186, 48, 'text-anchor="end" fill="#fff"')}
    ${drawText(String(cp), 500, 186, 84, 'text-anchor="middle" fill="#fff"')}
    <rect x="28" y="722" width="944" height="600" rx="20" fill="#fff"/>
    <rect y="1230" width="1000" height="940" fill="#4f93b3"/>
    ${drawCreature(species.dex)}
    ${drawText(title, 500, 938, 66, `${centered} fill="${TEXT_COLOR}"`)}
    ${isLucky ? drawText(text.lucky, 500, 1000, 34, `${centered} fill="#5fcf7d"`) : ''}
    <rect x="250" y="${healthY}" width="500" height="15" rx="7" fill="#6dedb7"/>
    ${hpText}
    <circle cx="760" cy="1480" r="115" fill="#d9ac88"/>
    <rect x="570" y="1610" width="380" height="400" rx="130" fill="#28506e"/>
    <rect x="72" y="1580" width="440" height="342" rx="10" fill="#fff"/>
    ${[ivs.ivAtk, ivs.ivDef, ivs.ivSta].map((iv, index) => drawBar(text.barLabels[index]!, iv, index)).join('')}
    <rect x="22" y="1952" width="956" height="196" rx="14" fill="#fff"/>
    ${bubbleLines.map((line, index) => drawText(line, 66, 2036 + index * 62, 42, `fill="${TEXT_COLOR}"`)).join('')}`);
}

export function drawLandscape(): string {
  return drawScreen(`
    <rect width="1000" height="${SCREEN_HEIGHT}" fill="#a5d8f3"/>
    <circle cx="740" cy="420" r="130" fill="#ffe28a"/>
    <path d="M0 1400 L330 820 L600 1250 L780 1020 L1000 1400 Z" fill="#6b87a3"/>
    <rect y="1400" width="1000" height="770" fill="#74b86f"/>
    ${drawText('Weekend hike', 500, 1950, 72, 'text-anchor="middle" fill="#fff"')}`);
}
