import type { Span } from './token.ts';

/** The smallest part of a phrase: a word, a number, a symbol or one Japanese character. */
export interface Unit extends Span {
  key: string;
}

const JAPANESE = String.raw`\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}ー`;
const UNIT = new RegExp(
  String.raw`[${JAPANESE}%*★☆♀♂#]|\d+(?:\.5)?|(?:(?![${JAPANESE}])[\p{L}\p{M}]|['’](?=\p{L}))+`,
  'gu',
);
const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'’]/g;

export const WILDCARD = '#';

export function isNumber(key: string): boolean {
  return /^\d/.test(key);
}

export function isKatakana(key: string): boolean {
  return /^[ァ-ヶー]/.test(key);
}

/**
 * Splits NFKC text. Katakana stays distinct from hiragana, or particles would account for an
 * unknown name: カナダ would read as か, な and だ.
 */
export function splitUnits(text: string): Unit[] {
  return Array.from(text.matchAll(UNIT), ({ 0: unit, index }) => ({
    key: unit.toLowerCase().normalize('NFD').replace(ACCENTS_AND_APOSTROPHES, '').normalize('NFC'),
    start: index,
    end: index + unit.length,
  }));
}

export function listKeys(phrase: string): string[] {
  return splitUnits(phrase.normalize('NFKC')).map(unit => unit.key);
}
