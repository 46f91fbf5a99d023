import type { Language } from '../../../../domain/src/index.ts';
import { getLexiconIndex } from './lexicon-index.ts';
import type { NameIndex } from './name-index.ts';
import type { PhraseIndex } from './phrase-index.ts';

export interface Vocabulary extends NameIndex {
  language: Language;
  records?: PhraseIndex;
}

/** In order of precedence. Players of every language use English terms, but not English filler. */
export function listIndexes({
  language,
  records,
  types,
  names,
  formWords,
}: Vocabulary): PhraseIndex[] {
  const { concepts, commonWords, unsupported } = getLexiconIndex(language);
  const englishTerms = language === 'en' ? undefined : getLexiconIndex('en').concepts;
  return [
    concepts,
    commonWords,
    types,
    records,
    unsupported,
    englishTerms,
    names,
    formWords,
  ].filter(index => index !== undefined);
}
