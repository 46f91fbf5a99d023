import {
  type Catalog,
  LANGUAGES,
  normalizeSearchText,
  type Species,
} from '../../../../domain/src/index.ts';
import { expandPhrases } from '../lexicons/lexicon.ts';
import { FORM_SYNONYMS } from '../lexicons/nicknames.ts';
import { hasAnyTag, type Token } from './token.ts';

const GENERIC_WORDS = /\b(form[ae]?|type|tipo|d[aeo]l?|of|the|la)\b|フォルム|のすがた|タイプ/gi;

/** Lists the words that select this form, such as "Alolan", "Alola" and "アローラ". */
export function listFormWords({ name, displayName, form }: Species): string[] {
  if (!displayName) {
    return [];
  }
  const words = LANGUAGES.flatMap(language =>
    (displayName[language] ?? '')
      .replace(name[language] ?? name.en, ' ')
      .normalize('NFKC')
      .replace(GENERIC_WORDS, ' ')
      .split(/[\s()-]+/),
  );
  const synonyms = form.split('_').flatMap(part => expandPhrases(FORM_SYNONYMS[part] ?? ''));
  return [...words, ...synonyms].filter(word => /\p{L}/u.test(word));
}

const formWordsBySpecies = new WeakMap<Species, string[]>();

function getNormalizedFormWords(species: Species): string[] {
  if (!formWordsBySpecies.has(species)) {
    formWordsBySpecies.set(species, listFormWords(species).map(normalizeSearchText));
  }
  return formWordsBySpecies.get(species)!;
}

/** Returns the one form of a species that has all of `words`. */
export function findForm(
  catalog: Catalog,
  speciesId: string,
  words: string[],
): Species | undefined {
  const forms = catalog
    .listForms(speciesId)
    .filter(species =>
      words.every(word => getNormalizedFormWords(species).includes(normalizeSearchText(word))),
    );
  return forms.length === 1 ? forms[0] : undefined;
}

/** Lists the tokens on both sides of `index` that `isFormWord` accepts, skipping filler. */
function listNeighbors(tokens: Token[], index: number, isFormWord: (token: Token) => boolean) {
  return [tokens.slice(0, index).reverse(), tokens.slice(index + 1)].flatMap(side => {
    const endIndex = side.findIndex(token => token.tags.length > 0 && !isFormWord(token));
    return (endIndex === -1 ? side : side.slice(0, endIndex)).filter(isFormWord);
  });
}

/** The letters of Mega X, Mega Y and Giratina-O are also words in Spanish or Portuguese. */
function isConnective(token: Token): boolean {
  return /^[xyoO]$/.test(token.text) && !hasAnyTag(token, 'formWord');
}

function selectForms(catalog: Catalog, tokens: Token[], index: number) {
  const namedForms = catalog
    .listForms(tokens[index]!.species![0]!.id)
    .filter(species => species.displayName);
  const forms = namedForms.map(species => {
    const words = getNormalizedFormWords(species);
    const wordTokens = listNeighbors(tokens, index, ({ text }) =>
      words.includes(normalizeSearchText(text)),
    );
    return { species, wordTokens: wordTokens.every(isConnective) ? [] : wordTokens };
  });
  const maxCount = Math.max(...forms.map(form => form.wordTokens.length));
  const matches = forms.filter(form => maxCount > 0 && form.wordTokens.length === maxCount);
  // "Galar" means `galar` rather than `galar_zen`.
  return matches.filter(
    ({ species }) => !matches.some(other => species.form.startsWith(`${other.species.form}_`)),
  );
}

/** Merges each species name with the form words around it, in any order. */
export function attachForms(catalog: Catalog, tokens: Token[]): Token[] {
  const attachedTokens = new Set<Token>();
  const mergedTokens = tokens.map((token, index) => {
    const matches =
      token.species?.length === 1 && !token.hasForm ? selectForms(catalog, tokens, index) : [];
    if (matches.length === 0) {
      return token;
    }
    const parts = [token, ...matches[0]!.wordTokens];
    parts.slice(1).forEach(part => attachedTokens.add(part));
    return {
      ...token,
      species: matches.map(match => match.species),
      hasForm: true,
      start: Math.min(...parts.map(part => part.start)),
      end: Math.max(...parts.map(part => part.end)),
    };
  });
  return mergedTokens.filter(token => !attachedTokens.has(token));
}
