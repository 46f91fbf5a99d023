import { HINTS } from '../lexicons/lexicon.ts';
import { hasAnyTag, type Tag, type Token } from './token.ts';

const VARIANT_WORDS: Tag[] = ['shadow', 'legendary', 'mega', 'primal', 'dynamax', 'gigantamax'];
// prettier-ignore
const GAME_TERMS: Tag[] = [
  'raid', 'community', 'raidHour', 'spotlight', 'raidDay', 'maxMonday', 'season', 'mega', 'primal',
  'dynamax', 'gigantamax', 'shadow', 'legendary', 'tier', 'league', 'great', 'ultra', 'master', 'egg',
  'research', 'villain', 'grunt', 'leader', 'promo', 'perfect', 'iv', 'cp', 'shiny', 'incidental', 'what',
  'specialResearch', 'adventureSync', ...HINTS,
];

/** Whether "What is…" asks for a definition, as in "What is a raid?". No record holds one. */
export function isGameTerm(tags: Set<Tag>): boolean {
  return [...tags].every(tag => GAME_TERMS.includes(tag));
}

/** The answers use one value of each of these, so a second value would be ignored. */
export function hasRepeatedValue(tokens: Token[]): boolean {
  return (['level', 'distance', 'tier', 'weatherName'] as const).some(
    tag => new Set(tokens.filter(token => hasAnyTag(token, tag)).map(token => token.text)).size > 1,
  );
}

/** In "the best Shadow against Kyogre", the variant restricts the counters, which no answer does. */
export function hasDetachedVariant(tokens: Token[]): boolean {
  const words = tokens.filter(({ tags }) => tags.some(tag => tag !== 'incidental'));
  const isDetached = (word: Token, index: number) =>
    hasAnyTag(word, ...VARIANT_WORDS) &&
    !words
      .slice(Math.max(0, index - 1), index + 2)
      .some(neighbor => hasAnyTag(neighbor, 'species', 'raid', 'tier'));
  return (
    words.some(word => hasAnyTag(word, 'counter', 'use')) &&
    words.some(word => hasAnyTag(word, 'species')) &&
    words.some(isDetached)
  );
}

/** The "a" of "A-Vulpix" abbreviates a form, so it is not filler. */
export function hasAbbreviatedForm(tokens: Token[]): boolean {
  return tokens.slice(1).some((token, index) => {
    const pair = [tokens[index]!, token];
    return (
      token.separator === '-' &&
      pair.some(({ species }) => species) &&
      pair.some(({ text }) => /^[a-z]$/i.test(text))
    );
  });
}
