import { normalizeSearchText } from '../text/normalizeSearchText.ts';
import { parsePrintedDate, type PrintedDate } from './caughtDate.ts';

/** What the speech bubble says, without the location. */
export interface CaughtSentence {
  speciesText: string;
  printedDate: PrintedDate | null;
}

// These patterns match lower-case text without white space: OCR drops and invents spaces, and
// Japanese wraps inside the date. A form sentence can come first, so the name cannot contain
// the sentence's opening word.
const SENTENCE_PATTERNS = [
  /th[il1]s((?:(?!this).){2,24}?)wascaught/,
  /este((?:(?!este).){2,24}?)fue(?:atrapad|capturad)/,
  /pok.mon((?:(?!pok.mon).){2,24}?)fo[il1]pego/,
  /この((?:(?!この).){2,14}?)(?:を.{0,2}まえた|は(?=\d))/,
];
/** Limits the date search to the words before the location, which can contain numbers too. */
const DATE_PREFIX = /^\D{0,10}/;
const HP_PATTERNS = [
  // The unit proves that no digit of the maximum is covered.
  /(?:^|\D)([\do]{1,3})[/|](\d{2,3})(?:hp|ps)/,
  // OCR also reads the slash as a digit or letter. At full health the repeated number locates it.
  /^(\d{2,3}).(\1)(?:hp|ps)/,
  /ps(\d{1,3})[/|](\d{2,3})$/,
];
const LUCKY_KEYWORDS = ['lucky', 'suerte', 'sortudo', 'キラ'].map(normalizeSearchText);

function compactText(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(/\s+/g, '');
}

export function parseCaughtSentence(text: string): CaughtSentence | null {
  const compactedText = compactText(text);
  for (const pattern of SENTENCE_PATTERNS) {
    const match = pattern.exec(compactedText);
    if (match) {
      const remainder = compactedText.slice(match.index + match[0].length);
      return {
        speciesText: match[1]!,
        printedDate: parsePrintedDate(remainder.replace(DATE_PREFIX, '')),
      };
    }
  }
  return null;
}

/** Returns the maximum from a line such as "19 / 190 HP", "87 / 87 PS" or "PS 87/87". */
export function parseMaxHp(text: string): number | null {
  for (const line of text.split('\n').map(compactText)) {
    const match = HP_PATTERNS.map(pattern => pattern.exec(line)).find(Boolean);
    if (match && Number(match[1]!.replace(/o/g, '0')) <= Number(match[2])) {
      return Number(match[2]);
    }
  }
  return null;
}

/** Returns the number from a line such as "CP 2768" or "PC2768". */
export function parseLabeledCp(text: string): number | null {
  const match = /\b(?:c[pr]+|pc) ?([1-9]\d{1,4})(?!\d)/i.exec(text);
  return match ? Number(match[1]) : null;
}

/** Returns the number from the text of an image that holds only the CP digits. */
export function parseCpDigits(text: string): number | null {
  const digits = compactText(text).replace(/o/g, '0');
  return /^[1-9]\d{1,4}$/.test(digits) ? Number(digits) : null;
}

export function hasLuckyLabel(text: string): boolean {
  const normalizedText = normalizeSearchText(text);
  return LUCKY_KEYWORDS.some(keyword => normalizedText.includes(keyword));
}
