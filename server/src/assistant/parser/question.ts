import type { CreatureType, Move, Species, Weather } from '../../../../domain/src/index.ts';
import { isDateToken, resolveDays } from './dates.ts';
import { resolveDirections } from './direction.ts';
import { hasAbbreviatedForm, hasDetachedVariant, hasRepeatedValue, isGameTerm } from './limits.ts';
import { asksForHistory } from './tense.ts';
import { type DayRange, hasAnyTag, type Tag, type Token } from './token.ts';

const MAX_SUBJECT_COUNT = 2;
const STAR_COUNT_WORDS = [
  /one|una|uma/i,
  /two|dos|duas/i,
  /three|tr[eê]s/i,
  /four/i,
  /five|cinco/i,
];
export const FORM_TAGS: Tag[] = ['formWord', 'mega', 'primal'];

/** Everything that a question says. An answer must account for each of its tags. */
export interface Question {
  tags: Set<Tag>;
  /** The tags of each part of a question that "and" divides. */
  parts: Tag[][];
  species: Species[];
  /** The player named the form, so another form of the species is not a match. */
  hasForm: boolean;
  /** Words for a form that no species of the question has, as in "and Alolan?". */
  formWords: string[];
  moves: Move[];
  types: CreatureType[];
  /** The two types are one typing, as in "Fire/Flying". */
  isDualType: boolean;
  /** "What beats Groudon and Kyogre?" does not set the two against each other. */
  isSpeciesList: boolean;
  /** A pronoun precedes the species, as in "compare it with Dialga". */
  hasLeadingPronoun: boolean;
  weather?: Weather;
  recordIds?: string[];
  days?: DayRange;
  level?: number;
  distanceKm?: number;
  starCount?: number;
  /** A number without a unit. */
  bareNumber?: number;
}

export function hasTag({ tags }: Question, ...candidates: Tag[]): boolean {
  return candidates.some(tag => tags.has(tag));
}

export function extendQuestion(
  question: Question,
  tags: Tag[],
  fields: Partial<Question> = {},
): Question {
  return { ...question, ...fields, tags: new Set([...question.tags, ...tags]) };
}

function listUnique<Item>(items: (Item | undefined)[]): Item[] {
  return [...new Set(items)].filter(item => item !== undefined);
}

/** Whether only a word such as "and" separates the first two tokens that have `tag`. */
function isList(tokens: Token[], tag: Tag): boolean {
  const [first, second] = tokens.filter(token => hasAnyTag(token, tag));
  const between = second ? tokens.slice(tokens.indexOf(first!) + 1, tokens.indexOf(second)) : [];
  const words = between.filter(token => token.tags.length > 0 && !hasAnyTag(token, 'type'));
  const hasSeparator = words.length > 0 || between.every(token => token.tags.length > 0);
  return (
    second !== undefined &&
    hasSeparator &&
    words.every(token => hasAnyTag(token, 'conjunction', 'alternative'))
  );
}

function findValue(tokens: Token[], tag: Tag): number | undefined {
  return tokens.find(token => hasAnyTag(token, tag))?.value;
}

function findStarCount(tokens: Token[]): number | undefined {
  const token = tokens.find(candidate => hasAnyTag(candidate, 'tier'));
  return token && (token.value ?? STAR_COUNT_WORDS.findIndex(word => word.test(token.text)) + 1);
}

function intersectRecordIds(tokens: Token[]): string[] | undefined {
  const [first, ...others] = tokens.flatMap(({ recordIds }) => (recordIds ? [recordIds] : []));
  return first?.filter(id => others.every(ids => ids.includes(id)));
}

function listTags(token: Token): Tag[] {
  return [...(isDateToken(token) ? ['range' as const] : token.tags), ...token.hints];
}

function listParts(tokens: Token[]): Tag[][] {
  const parts: Tag[][] = [[]];
  for (const token of tokens) {
    if (hasAnyTag(token, 'conjunction')) {
      parts.push([]);
    } else {
      parts.at(-1)!.push(...listTags(token));
    }
  }
  return parts;
}

export function buildQuestion(allTokens: Token[], todayMs: number): Question {
  const tokens = resolveDirections(allTokens);
  const tags = new Set(tokens.flatMap(listTags));
  const species = listUnique(tokens.map(token => token.species?.[0]));
  const moves = listUnique(tokens.map(token => token.moves?.[0]));
  const types = listUnique(tokens.map(token => token.type));
  const days = tags.has('range') ? resolveDays(tokens, todayMs) : undefined;

  if (species.length > 1) {
    tags.delete('species');
    tags.add('speciesPair');
  }
  if (types.length > 1) {
    tags.delete('typeName');
    tags.add('typePair');
  }
  const asksWhatIs = tags.delete('definition');
  const isDefinition = asksWhatIs && isGameTerm(tags);
  if (asksWhatIs || tokens.length === 1) {
    tags.add('about');
  }
  const isHistory = tags.delete('pastTense') && asksForHistory(tags, days, todayMs);
  const hasTooManySubjects = [species, moves, types].some(list => list.length > MAX_SUBJECT_COUNT);
  if (
    isDefinition ||
    isHistory ||
    hasTooManySubjects ||
    hasRepeatedValue(tokens) ||
    hasDetachedVariant(tokens) ||
    hasAbbreviatedForm(tokens) ||
    (tags.has('gigantamax') && species.some(({ canGigantamax }) => !canGigantamax)) ||
    (tags.has('range') && !days)
  ) {
    tags.add('unknown');
  }

  const firstReference = tokens.find(token => hasAnyTag(token, 'pronoun', 'species'));
  return {
    tags,
    parts: listParts(tokens),
    species,
    hasForm: tokens.some(token => token.hasForm),
    formWords: tokens.filter(token => hasAnyTag(token, ...FORM_TAGS)).map(token => token.text),
    moves,
    types,
    isDualType: types.length > 1 && isList(tokens, 'typeName') && !tags.has('alternative'),
    isSpeciesList: isList(tokens, 'species'),
    hasLeadingPronoun: firstReference !== undefined && !firstReference.species,
    weather: tokens.find(token => token.weather)?.weather,
    recordIds: intersectRecordIds(tokens),
    days,
    level: findValue(tokens, 'level'),
    distanceKm: findValue(tokens, 'distance'),
    starCount: findStarCount(tokens),
    bareNumber: findValue(tokens, 'number'),
  };
}
