import { type Catalog, getSpeciesReference } from '../../../domain/src/index.ts';
import {
  BOSS_CATEGORIES,
  EVENT_ASPECTS,
  EVENT_KINDS,
  IGNORED_TAGS,
  LEAGUE_TAGS,
  MATCHUP_TAGS,
} from './answers/tag-groups.ts';
import type { Answer } from './answers/rule.ts';
import type { ConversationContext } from './assistant.schemas.ts';
import { CONCEPTS } from './lexicons/lexicon.ts';
import type { ParsedQuestion } from './parser/parse-question.ts';
import { hasTag, type Question } from './parser/question.ts';
import type { Tag } from './parser/token.ts';

const SUBJECT_TAGS: Tag[] = ['species', 'speciesPair', 'move', 'eventName', 'villainName'];
/** A follow-up replaces the previous question's member of each group. */
const PARAMETER_GROUPS: Tag[][] = [
  [...SUBJECT_TAGS, 'typeName', ...BOSS_CATEGORIES],
  ['range', 'now', 'next', 'past'],
  LEAGUE_TAGS,
  EVENT_KINDS,
  ['level', 'maximum'],
];
/** These have a value, which the context does not keep. */
const VALUE_TAGS: Tag[] = ['level', 'distance', 'tier'];

function listContentTags({ tags }: Question): Tag[] {
  return [...tags].filter(tag => !IGNORED_TAGS.includes(tag));
}

function extendQuestion(question: Question, tags: Tag[], fields: Partial<Question> = {}): Question {
  return { ...question, ...fields, tags: new Set([...question.tags, ...tags]) };
}

/** "Which Pokémon has the highest CP?" is complete, whereas "Who should I use?" lacks its subject. */
function isAboutAllSpecies(question: Question): boolean {
  const needsSubject = hasTag(question, ...MATCHUP_TAGS, 'use', 'choice', 'evolve', 'learn');
  const asksForSpecies = hasTag(question, 'creature') && !needsSubject;
  return (
    !hasTag(question, 'pronoun', 'possessive') && (asksForSpecies || hasTag(question, 'wholeGame'))
  );
}

/** Lists `question` with each subject of the previous exchange. */
function addSubjects(
  question: Question,
  context: ConversationContext,
  catalog: Catalog,
): Question[] {
  const species = context.species && catalog.findSpecies(context.species);
  const move = context.moveId && catalog.findMove(context.moveId);
  if (
    species &&
    hasTag(question, 'species') &&
    question.hasLeadingPronoun &&
    hasTag(question, 'compare', 'beats')
  ) {
    const pair = extendQuestion(question, ['speciesPair'], {
      species: [species, ...question.species],
    });
    pair.tags.delete('species');
    return [pair];
  }
  if (
    species &&
    hasTag(question, 'move') &&
    hasTag(question, 'pronoun') &&
    !hasTag(question, 'species')
  ) {
    return [extendQuestion(question, ['species'], { species: [species] })];
  }
  if (hasTag(question, ...SUBJECT_TAGS)) {
    return [];
  }
  const isAboutEvent = listContentTags(question).every(tag => EVENT_ASPECTS.includes(tag));
  return [
    context.eventId &&
      isAboutEvent &&
      extendQuestion(question, ['eventName'], { recordIds: [context.eventId] }),
    context.lineupId &&
      extendQuestion(question, ['villainName'], { recordIds: [context.lineupId] }),
    species &&
      !isAboutAllSpecies(question) &&
      extendQuestion(question, ['species'], {
        species: [species],
        hasForm: species.form !== 'normal',
      }),
    move && extendQuestion(question, ['move'], { moves: [move] }),
  ].filter(reading => typeof reading === 'object');
}

/** Reads "and Dialga?" or "and tomorrow?" as the previous question with another parameter. */
function repeatTopic(
  question: Question,
  context: ConversationContext,
  catalog: Catalog,
): Question[] {
  const contentTags = listContentTags(question);
  const replacedTags = PARAMETER_GROUPS.filter(group => hasTag(question, ...group)).flat();
  if (contentTags.length === 0 || !contentTags.every(tag => replacedTags.includes(tag))) {
    return [];
  }
  const topic = CONCEPTS.filter(tag => context.topic.includes(tag) && !replacedTags.includes(tag));
  const repeated = extendQuestion(question, topic);
  return [...addSubjects(repeated, { topic, species: context.species }, catalog), repeated];
}

/** Lists the readings of a question in its conversation, the most likely first. */
export function listReadings(
  { readings, isFollowUp }: ParsedQuestion,
  context: ConversationContext | undefined,
  catalog: Catalog,
): Question[] {
  if (!context) {
    return readings;
  }
  const [question] = readings;
  const contentTags = listContentTags(question);
  const hasPronoun =
    hasTag(question, 'possessive') ||
    (hasTag(question, 'pronoun') && !hasTag(question, ...EVENT_KINDS));
  const continuesEvent =
    context.eventId &&
    !hasTag(question, 'now') &&
    contentTags.length > 0 &&
    contentTags.every(tag => EVENT_ASPECTS.includes(tag));
  const withSubject =
    hasPronoun || contentTags.length > 0 ? addSubjects(question, context, catalog) : [];
  const repeated = isFollowUp ? repeatTopic(question, context, catalog) : [];
  return hasPronoun || continuesEvent
    ? [...withSubject, ...repeated, ...readings]
    : [...repeated, ...readings, ...withSubject];
}

export function createContext(
  question: Question,
  answer: Pick<Answer, 'subject'>,
): ConversationContext {
  const [species] = question.species;
  return {
    topic: CONCEPTS.filter(
      tag => question.tags.has(tag) && ![...IGNORED_TAGS, ...VALUE_TAGS].includes(tag),
    ),
    species: species && getSpeciesReference(species),
    moveId: question.moves[0]?.id,
    ...answer.subject,
  };
}
