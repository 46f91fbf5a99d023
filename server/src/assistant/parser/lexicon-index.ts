import { toHiragana } from 'wanakana';
import type { CreatureType, Language, Weather } from '../../../../domain/src/index.ts';
import { LEXICONS } from '../lexicons/index.ts';
import {
  type Concept,
  expandPhrases,
  HINTS,
  type Lexicon,
  type Phrases,
} from '../lexicons/lexicon.ts';
import { PhraseIndex } from './phrase-index.ts';
import type { Meaning } from './token.ts';

const MIN_CORRECTION_LENGTH = 5;
const LONG_KATAKANA_WORD = /^[ァ-ヶー]{3,}$/;

export interface LexiconIndex {
  concepts: PhraseIndex;
  commonWords: PhraseIndex;
  unsupported: PhraseIndex;
  hints: PhraseIndex;
}

function addPhrases(index: PhraseIndex, phrases: Phrases, meaning: Meaning): void {
  for (const phrase of expandPhrases(phrases)) {
    index.addPhrase(phrase, meaning);
    if (LONG_KATAKANA_WORD.test(phrase)) {
      index.addPhrase(toHiragana(phrase, { convertLongVowelMark: false }), meaning);
    }
  }
}

function createLexiconIndex(lexicon: Lexicon): LexiconIndex {
  const concepts = new PhraseIndex(MIN_CORRECTION_LENGTH);
  for (const [concept, phrases] of Object.entries(lexicon.concepts)) {
    addPhrases(concepts, phrases, { tags: [concept as Concept] });
  }
  for (const [type, phrases] of Object.entries(lexicon.types)) {
    addPhrases(concepts, phrases, { tags: ['typeName'], type: type as CreatureType });
  }
  for (const [weather, phrases] of Object.entries(lexicon.weathers)) {
    addPhrases(concepts, phrases, { tags: ['weatherName'], weather: weather as Weather });
  }
  lexicon.monthNames?.forEach((names, index) =>
    addPhrases(concepts, names, { tags: ['monthOfYear'], value: index + 1 }),
  );
  // These are never the target of a correction, which could hide a content word.
  const commonWords = new PhraseIndex();
  addPhrases(commonWords, lexicon.filler, { tags: [] });
  addPhrases(commonWords, lexicon.incidental, { tags: ['incidental'] });
  addPhrases(commonWords, lexicon.asides, { tags: ['aside'] });
  const unsupported = new PhraseIndex();
  addPhrases(unsupported, lexicon.unsupported, { tags: ['unknown'] });
  const hints = new PhraseIndex();
  HINTS.forEach(hint => addPhrases(hints, lexicon.hints[hint], { tags: [hint] }));
  return { concepts, commonWords, unsupported, hints };
}

const indexesByLanguage: Partial<Record<Language, LexiconIndex>> = {};

export function getLexiconIndex(language: Language): LexiconIndex {
  return (indexesByLanguage[language] ??= createLexiconIndex(LEXICONS[language]));
}
