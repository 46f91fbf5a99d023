import type { Language } from '../../../../domain/src/index.ts';
import { LEXICONS } from '../lexicons/index.ts';
import type { Dictionary } from '../lexicons/lexicon.ts';
import { removeAccents } from './units.ts';

/** The word of each line of a Hunspell file, without its affix flags. */
const ENTRY = /^[a-z]+/gm;

const stemsByDictionary = new Map<Dictionary, Set<string>>();

/** The Latin words of a Japanese question are English. */
function getDictionary(language: Language): Dictionary {
  return LEXICONS[language].dictionary ?? LEXICONS.en.dictionary!;
}

function getStems(dictionary: Dictionary): Set<string> {
  if (!stemsByDictionary.has(dictionary)) {
    const text = removeAccents(new TextDecoder().decode(dictionary.entries).toLowerCase());
    const stems = text.match(ENTRY)!.map(word => word.replace(dictionary.endingPattern, '-'));
    stemsByDictionary.set(dictionary, new Set(stems));
  }
  return stemsByDictionary.get(dictionary)!;
}

export function removeEnding(word: string, language: Language): string {
  return word.replace(getDictionary(language).endingPattern, '');
}

/** Whether `word` is a form of a word in the spelling dictionary of `language`. */
export function isDictionaryWord(word: string, language: Language): boolean {
  const stems = getStems(getDictionary(language));
  const stem = removeEnding(word, language);
  // "Throws" is "throw" with an ending, whereas "phones" replaces the ending of "phone".
  return stems.has(stem) || (stem !== word && stems.has(`${stem}-`));
}
