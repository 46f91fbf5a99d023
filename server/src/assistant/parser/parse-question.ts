import { type Language, LANGUAGES } from '../../../../domain/src/index.ts';
import { LEXICONS } from '../lexicons/index.ts';
import { resolveAsides } from './asides.ts';
import { listCalendarDates } from './dates.ts';
import { attachForms } from './forms.ts';
import { getNameIndex } from './name-index.ts';
import { buildQuestion, hasTag, type Question } from './question.ts';
import { getRecordIndex, type Records } from './record-index.ts';
import { hasAnyTag, startsClause, type Token } from './token.ts';
import { countUnknown, tokenize } from './tokenize.ts';
import { splitUnits, type Unit } from './units.ts';
import type { Vocabulary } from './vocabulary.ts';

const LANGUAGE_SAMPLE_UNIT_COUNT = 60;

export interface ParsedQuestion {
  /** The NFKC text that the offsets of `ambiguousName` refer to. */
  text: string;
  /** In order of likelihood. The second reads a word such as "counter" as a name. */
  readings: [Question, ...Question[]];
  ambiguousName?: Token;
  isFollowUp: boolean;
}

/** A player can write in another language than the app's. */
function detectLanguage(units: Unit[], vocabulary: Vocabulary): Language {
  const sample = units.slice(0, LANGUAGE_SAMPLE_UNIT_COUNT);
  const isFullyKnownIn = (language: Language) =>
    countUnknown(sample, { ...vocabulary, language }) === 0;
  // One word is not evidence: it can be a typo, or mean something else in the other language.
  const detected =
    countUnknown(sample, vocabulary) > 1 ? LANGUAGES.find(isFullyKnownIn) : undefined;
  return detected ?? vocabulary.language;
}

/** In "Great, and its moves?" the first word does not ask for the best of anything. */
function removeInterjection(tokens: Token[]): Token[] {
  const [first, ...others] = tokens;
  const isInterjection =
    first && hasAnyTag(first, 'best', 'perfect') && others[0] && startsClause(others[0]);
  return isInterjection ? others : tokens;
}

function listHomonymReadings(tokens: Token[], question: Question, todayMs: number): Question[] {
  const isAboutMove =
    hasTag(question, 'learn') ||
    (question.species.length === 0 &&
      hasTag(question, 'power', 'moves', 'attack', 'stats', 'type'));
  const homonymToken = tokens.find(({ homonym }) => homonym?.species || (homonym && isAboutMove));
  const renamedTokens = tokens.map(token =>
    token === homonymToken ? { ...token, type: undefined, ...token.homonym } : token,
  );
  return homonymToken ? [buildQuestion(renamedTokens, todayMs)] : [];
}

/** `todayMs` is the wall clock of the player's local midnight. */
export function parseQuestion(
  rawText: string,
  appLanguage: Language,
  records: Records,
  todayMs: number,
): ParsedQuestion {
  const text = rawText.normalize('NFKC');
  const indexes = { ...getNameIndex(records.catalog), records: getRecordIndex(records) };
  const units = splitUnits(text);
  const language = detectLanguage(units, { ...indexes, language: appLanguage });
  const lexicon = LEXICONS[language];
  const dateMatches = listCalendarDates(text, units, lexicon, todayMs);
  const phrases = tokenize(
    text,
    units,
    { ...indexes, language },
    { dateMatches, correctsSpelling: true },
  );
  const tokens = attachForms(records.catalog, resolveAsides(removeInterjection(phrases)));
  const question = buildQuestion(tokens, todayMs);
  return {
    text,
    readings: [question, ...listHomonymReadings(tokens, question, todayMs)],
    ambiguousName: tokens.find(({ species, moves }) => (species ?? moves ?? []).length > 1),
    isFollowUp: lexicon.followUpPattern.test(text) || (tokens.length === 1 && text.endsWith('?')),
  };
}
