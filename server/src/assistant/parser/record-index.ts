import { toHiragana } from 'wanakana';
import {
  type Catalog,
  type GameEvent,
  type Guide,
  LANGUAGES,
  type LocalizedText,
} from '../../../../domain/src/index.ts';
import { getNameIndex, type NameIndex } from './name-index.ts';
import { PhraseIndex } from './phrase-index.ts';
import { hasAnyTag, type Meaning, type RecordTag, type Token } from './token.ts';
import { tokenize } from './tokenize.ts';
import { splitUnits } from './units.ts';

const MIN_CORRECTION_LENGTH = 6;
const MAX_PART_TOKEN_COUNT = 12;
/** Four Latin letters, three katakana or a kanji identify a record. */
const DISTINCTIVE_TEXT = /\p{Script=Latin}{4}|[ァ-ヶー]{3}|\p{Script=Han}.|.\p{Script=Han}/u;
/** A count and at least two words, since "5 raids" does not identify a task. */
const TASK_OBJECT = /\d+ \S+ .+/;

export interface Records {
  catalog: Catalog;
  events: GameEvent[];
  guides: Guide[];
}

const indexesByGuides = new WeakMap<Guide[], Records & { index: PhraseIndex }>();

function isUnknown(token: Token): boolean {
  return hasAnyTag(token, 'unknown', 'formWord');
}

/** Lists the parts of `title` that contain a word which nothing else accounts for. */
function listDistinctiveParts(title: string, tokens: Token[]): string[] {
  // Japanese has one unknown token per character, and a part must not split a word.
  const isBoundary = (index: number) => {
    const [previous, next] = [tokens[index - 1], tokens[index]];
    return !(
      previous &&
      next &&
      previous.end === next.start &&
      isUnknown(previous) &&
      isUnknown(next)
    );
  };
  return tokens.flatMap((first, start) =>
    tokens.slice(start, start + MAX_PART_TOKEN_COUNT).flatMap((last, offset) => {
      const unknownText = tokens
        .slice(start, start + offset + 1)
        .filter(isUnknown)
        .map(token => token.text)
        .join('');
      const isPart =
        isBoundary(start) && isBoundary(start + offset + 1) && DISTINCTIVE_TEXT.test(unknownText);
      return isPart ? title.slice(first.start, last.end) : [];
    }),
  );
}

/** A name such as "Rayquaza Raid Hour" or "Great League" is left to its parts. */
function listNamePhrases(name: LocalizedText, nameIndex: NameIndex): string[] {
  return LANGUAGES.flatMap(language => {
    const title = (name[language] ?? '').normalize('NFKC').split(':')[0]!;
    const tokens = tokenize(title, splitUnits(title), { ...nameIndex, language });
    const isComposed =
      !tokens.some(isUnknown) &&
      (tokens.length <= 1 || tokens.some(token => hasAnyTag(token, 'species', 'grunt')));
    return isComposed ? [] : [title, name[language]!, ...listDistinctiveParts(title, tokens)];
  });
}

/** Players shorten a task, but keep its count: "the reward for 5 Nice Throws", "ナイススロー5回". */
function listTaskPhrases(task: LocalizedText, nameIndex: NameIndex): string[] {
  return LANGUAGES.flatMap(language => {
    const title = (task[language] ?? '').normalize('NFKC');
    const tokens = tokenize(title, splitUnits(title), { ...nameIndex, language });
    const parts = listDistinctiveParts(title, tokens).filter(part => /\d/.test(part));
    const phrases = [title, ...parts, ...(TASK_OBJECT.exec(title) ?? [])];
    return [...phrases, ...phrases.map(phrase => phrase.replace('を', ''))];
  });
}

function createRecordIndex({ catalog, events, guides }: Records): PhraseIndex {
  const nameIndex = getNameIndex(catalog);
  const index = new PhraseIndex(MIN_CORRECTION_LENGTH);
  function addRecord(tag: RecordTag, id: string, phrases: string[]): void {
    const meaning: Meaning = { tags: [tag], recordIds: [id] };
    phrases.forEach(phrase => index.addPhrase(phrase, meaning));
  }

  for (const guide of guides) {
    if (guide.kind === 'rocket') {
      const { name, quote } = guide.payload;
      addRecord('villainName', guide.id, [
        ...listNamePhrases(name, nameIndex),
        `${name.en}'s`,
        toHiragana(name.ja ?? '', { passRomaji: true, convertLongVowelMark: false }),
        ...Object.values(quote ?? {}),
      ]);
    } else if (guide.kind === 'research') {
      addRecord('taskName', guide.id, listTaskPhrases(guide.payload.task, nameIndex));
    }
  }
  events.forEach(event => addRecord('eventName', event.id, listNamePhrases(event.name, nameIndex)));
  return index;
}

/** Indexes the names that editors wrote. The content caches replace an array when it changes. */
export function getRecordIndex(records: Records): PhraseIndex {
  let entry = indexesByGuides.get(records.guides);
  if (entry?.events !== records.events || entry.catalog !== records.catalog) {
    entry = { ...records, index: createRecordIndex(records) };
    indexesByGuides.set(records.guides, entry);
  }
  return entry.index;
}
