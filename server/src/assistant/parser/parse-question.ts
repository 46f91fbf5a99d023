import { type Language, LANGUAGES } from '../../../../domain/src/index.ts';
import { LEXICONS } from '../lexicons/index.ts';
import { listCalendarDates } from './dates.ts';
import { attachForms } from './forms.ts';
import { getNameIndex } from './name-index.ts';
import { buildQuestion, hasTag, type Question } from './question.ts';
import { getRecordIndex, type Records } from './record-index.ts';
import { hasAnyTag, type Token } from './token.ts';
import { tokenize, type Vocabulary } from './tokenize.ts';

export interface ParsedQuestion {
  /** The NFKC text that the offsets of `ambiguousName` refer to. */
  text: string;
  /** In order of likelihood. The second reads a word such as "counter" as a name. */
  readings: [Question, ...Question[]];
  ambiguousName?: Token;
  isFollowUp: boolean;
}

function countUnknown(tokens: Token[]): number {
  return tokens.filter(token => hasAnyTag(token, 'unknown')).length;
}

/** A player can write in another language than the app's. */
function detectLanguage(text: string, vocabulary: Vocabulary): Language {
  const unknownCount = countUnknown(tokenize(text, vocabulary));
  // One word is not evidence: it can be a typo, or mean something else in the other language.
  const isFullyKnownIn = (language: Language) =>
    language !== vocabulary.language &&
    countUnknown(tokenize(text, { ...vocabulary, language })) === 0;
  return (unknownCount > 1 ? LANGUAGES.find(isFullyKnownIn) : undefined) ?? vocabulary.language;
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
  const language = detectLanguage(text, { ...indexes, language: appLanguage });
  const lexicon = LEXICONS[language];
  const tokens = attachForms(
    records.catalog,
    tokenize(
      text,
      { ...indexes, language },
      {
        correctsSpelling: true,
        listDateMatches: units => listCalendarDates(text, units, lexicon, todayMs),
      },
    ),
  );
  const question = buildQuestion(tokens, todayMs);
  return {
    text,
    readings: [question, ...listHomonymReadings(tokens, question, todayMs)],
    ambiguousName: tokens.find(({ species, moves }) => (species ?? moves ?? []).length > 1),
    isFollowUp: lexicon.followUpPattern.test(text),
  };
}
