import type { Span } from './token.ts';

/** The smallest part of a phrase: a word, a number, a symbol or one Japanese character. */
export interface Unit extends Span {
  key: string;
  isNumber: boolean;
}

const JAPANESE = String.raw`\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}ー`;
const UNIT = new RegExp(
  String.raw`[${JAPANESE}%*★☆♀♂#]|\d{1,9}(?:\.5)?|(?:(?![${JAPANESE}])[\p{L}\p{M}]|['’](?=\p{L}))+`,
  'gu',
);
const LATIN_ACCENT_OR_APOSTROPHE = /[À-ɏ'’]/;
const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'’]/g;

export const WILDCARD = '#';

export function removeAccents(text: string): string {
  return text.normalize('NFD').replace(ACCENTS_AND_APOSTROPHES, '');
}

function normalizeUnit(unit: string): string {
  const lowerCase = unit.toLowerCase();
  return LATIN_ACCENT_OR_APOSTROPHE.test(lowerCase) ? removeAccents(lowerCase) : lowerCase;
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
    key: normalizeUnit(unit),
    isNumber: unit[0]! >= '0' && unit[0]! <= '9',
    start: index,
    end: index + unit.length,
  }));
}

export function listKeys(phrase: string): string[] {
  return splitUnits(phrase.normalize('NFKC')).map(unit => unit.key);
}
