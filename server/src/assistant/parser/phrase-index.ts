import MiniSearch from 'minisearch';
import { toHiragana } from 'wanakana';
import type { Match, Meaning } from './token.ts';
import { isKatakana, listKeys, type Unit, WILDCARD } from './units.ts';

interface TrieNode {
  children: Map<string, TrieNode>;
  meaning?: Meaning;
}

export interface Correction {
  spelling: string;
  meaning: Meaning;
  distance: number;
}

const TWO_EDIT_MIN_LENGTH = 8;
const MIN_TARGET_LENGTH = 5;
const MAX_SPELLING_LENGTH = 30;

/** Hiragana spells out long vowels, so ミューツー equals ミュウツー. */
function getSpelling(keys: string[]): string {
  return keys.some(isKatakana) ? toHiragana(keys.join(''), { passRomaji: true }) : keys.join(' ');
}

/** MiniSearch counts two swapped letters as two edits. */
function listTranspositions(spelling: string): string[] {
  return Array.from(
    { length: spelling.length - 1 },
    (_, index) =>
      spelling.slice(0, index) + spelling[index + 1] + spelling[index] + spelling.slice(index + 2),
  );
}

function mergeMeanings(stored: Meaning, added: Meaning): Meaning {
  const mergeLists = <Item>(first?: Item[], second?: Item[]) =>
    first && [...new Set([...first, ...(second ?? [])])];
  const isConcept = (meaning: Meaning) => Object.keys(meaning).length === 1;
  return isConcept(stored) && isConcept(added)
    ? { tags: mergeLists(stored.tags, added.tags)! }
    : {
        ...stored,
        species: mergeLists(stored.species, added.species),
        moves: mergeLists(stored.moves, added.moves),
        recordIds: mergeLists(stored.recordIds, added.recordIds),
      };
}

/** Finds phrases exactly, or by a spelling with one or two errors. */
export class PhraseIndex {
  private readonly root: TrieNode = { children: new Map() };
  private readonly nodesBySpelling = new Map<string, TrieNode>();
  private readonly spellings = new MiniSearch<{ id: string }>({
    fields: ['id'],
    tokenize: text => [text],
  });

  /** A word shorter than `minCorrectionLength` is never corrected: "new" would become Mew. */
  constructor(private readonly minCorrectionLength = Infinity) {}

  /** A repeated phrase gains the concepts or the candidates of `meaning`. */
  addPhrase(phrase: string, meaning: Meaning): void {
    const keys = listKeys(phrase);
    let node = this.root;
    for (const key of keys) {
      node = node.children.get(key) ?? node.children.set(key, { children: new Map() }).get(key)!;
    }
    node.meaning = node.meaning ? mergeMeanings(node.meaning, meaning) : meaning;

    const spelling =
      this.minCorrectionLength < Infinity && keys.length <= MAX_SPELLING_LENGTH
        ? getSpelling(keys)
        : '';
    if (spelling.length >= MIN_TARGET_LENGTH && !this.nodesBySpelling.has(spelling)) {
      this.nodesBySpelling.set(spelling, node);
      this.spellings.add({ id: spelling });
    }
  }

  /** Appends every phrase that begins at `startIndex`. A literal number precedes the wildcard. */
  collectMatches(
    units: Unit[],
    startIndex: number,
    matches: Match[],
    node = this.root,
    endIndex = startIndex,
  ): Match[] {
    if (node.meaning && endIndex > startIndex) {
      matches.push({ startIndex, endIndex, meaning: node.meaning });
    }
    const unit = units[endIndex];
    const child = unit && node.children.get(unit.key);
    if (child) {
      this.collectMatches(units, startIndex, matches, child, endIndex + 1);
    }
    const wildcardChild = unit?.isNumber && node.children.get(WILDCARD);
    if (wildcardChild) {
      this.collectMatches(units, startIndex, matches, wildcardChild, endIndex + 1);
    }
    return matches;
  }

  /** Lists the phrases within one edit of `keys`, or within two if `allowsTwoEdits`. */
  listCorrections(keys: string[], allowsTwoEdits: boolean): Correction[] {
    const spelling = getSpelling(keys);
    if (spelling.length < this.minCorrectionLength || spelling.length > MAX_SPELLING_LENGTH) {
      return [];
    }
    const findWithin = (fuzzy: number) =>
      this.spellings
        .search(spelling, { fuzzy })
        .map(result => result.id as string)
        .filter(target => target.split(' ').length === spelling.split(' ').length)
        .filter(target => target[0] === spelling[0] || spelling.length >= TWO_EDIT_MIN_LENGTH);
    const nearest = [
      ...findWithin(1),
      ...listTranspositions(spelling).filter(target => this.nodesBySpelling.has(target)),
    ];
    const isLong = allowsTwoEdits && keys.length === 1 && spelling.length >= TWO_EDIT_MIN_LENGTH;
    // Two edits reach a short name or a plural too easily: "meantime" is Mantine, "settings" Seakings.
    const isSimilar = (target: string) =>
      target.length >= TWO_EDIT_MIN_LENGTH &&
      target[0] === spelling[0] &&
      !this.nodesBySpelling.has(target.slice(0, -1));
    const targets = nearest.length === 0 && isLong ? findWithin(2).filter(isSimilar) : nearest;
    return targets.map(target => ({
      spelling: target,
      meaning: this.nodesBySpelling.get(target)!.meaning!,
      distance: target === spelling ? 0 : nearest.length > 0 ? 1 : 2,
    }));
  }
}
