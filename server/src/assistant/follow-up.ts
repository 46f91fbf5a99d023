import { type Catalog, getSpeciesReference } from '../../../domain/src/index.ts';
import type { Answer } from './answers/rule.ts';
import {
  EVENT_ASPECTS,
  EVENT_KINDS,
  listContentTags,
  MATCHUP_TAGS,
  SUBJECT_TAGS,
} from './answers/tag-groups.ts';
import type { ConversationContext } from './assistant.schemas.ts';
import { findForm } from './parser/forms.ts';
import type { ParsedQuestion } from './parser/parse-question.ts';
import { extendQuestion, FORM_TAGS, hasTag, type Question } from './parser/question.ts';
import { repeatTopic } from './repeat-topic.ts';

/** "Who should I use?" lacks its subject. These questions are complete without a species. */
function isComplete(question: Question): boolean {
  if (hasTag(question, 'possessive')) {
    return false;
  }
  // "What is the weather?" and "What time is it?"
  const contentTags = listContentTags(question);
  const isAboutWorld =
    !hasTag(question, 'boost', 'conjunction') &&
    contentTags.every(tag => tag === 'weather' || tag === 'when');
  // "Which Pokémon has the highest CP?" and "How do I evolve Pokémon?"
  const needsSubject = hasTag(question, ...MATCHUP_TAGS, 'use', 'choice', 'evolve', 'learn');
  const isAboutAllSpecies =
    hasTag(question, 'wholeGame', 'generic') ||
    (hasTag(question, 'creature') && (!needsSubject || hasTag(question, 'how')));
  return (
    (isAboutWorld && contentTags.length > 0) || (isAboutAllSpecies && !hasTag(question, 'pronoun'))
  );
}

/** "Where is it?" and "What move does it get?" mean the event, not its featured species. */
function isAboutEvent(question: Question): boolean {
  const asksForExclusiveMove =
    hasTag(question, 'elite') || (hasTag(question, 'moves') && hasTag(question, 'obtain'));
  return (
    asksForExclusiveMove ||
    listContentTags(question).every(tag => tag === 'where' || EVENT_ASPECTS.includes(tag))
  );
}

/** "Is it good against Dialga?" and "Versus Salamence?", but not "What is better than Dialga?" */
function isHalfOfPair(question: Question): boolean {
  return question.hasLeadingPronoun
    ? hasTag(question, 'compare', 'beats')
    : hasTag(question, 'compare') && !hasTag(question, 'openQuestion', 'indefinite', 'creature');
}

/** Lists `question` with each subject of the previous exchange. */
function addSubjects(
  question: Question,
  context: ConversationContext,
  catalog: Catalog,
): Question[] {
  const species = context.species && catalog.findSpecies(context.species);
  const move = context.moveId && catalog.findMove(context.moveId);
  if (species && hasTag(question, 'species') && isHalfOfPair(question)) {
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
  return [
    context.eventId &&
      (isAboutEvent(question) || (!species && hasTag(question, 'shiny'))) &&
      extendQuestion(question, ['eventName'], { recordIds: [context.eventId] }),
    context.lineupId &&
      extendQuestion(question, ['villainName'], { recordIds: [context.lineupId] }),
    species &&
      !isComplete(question) &&
      !(context.eventId && isAboutEvent(question)) &&
      extendQuestion(question, ['species'], {
        species: [species],
        hasForm: species.form !== 'normal',
      }),
    move && extendQuestion(question, ['move'], { moves: [move] }),
  ].filter(reading => typeof reading === 'object');
}

/** Reads "and Alolan?" as that form of the previous species. */
function resolveForm(question: Question, context: ConversationContext, catalog: Catalog): Question {
  const species =
    context.species &&
    context.topic.includes('species') &&
    question.formWords.length > 0 &&
    !hasTag(question, ...SUBJECT_TAGS)
      ? findForm(catalog, context.species.speciesId, question.formWords)
      : undefined;
  if (!species) {
    return question;
  }
  const tags = new Set([...question.tags].filter(tag => !FORM_TAGS.includes(tag))).add('species');
  return { ...question, tags, species: [species], hasForm: true };
}

/** Reads "and 10?" after a question about eggs as 10 km, and after one about a level as a level. */
function resolveUnit(question: Question, context: ConversationContext): Question {
  const { bareNumber } = question;
  const unitTag = (['distance', 'level'] as const).find(tag => context.topic.includes(tag));
  if (!unitTag || bareNumber === undefined) {
    return question;
  }
  const tags = new Set([...question.tags].filter(tag => tag !== 'number')).add(unitTag);
  return { ...question, tags, [unitTag === 'level' ? 'level' : 'distanceKm']: bareNumber };
}

/** Reads "and Dialga?" or "and tomorrow?" as the previous question with another parameter. */
function listRepetitions(
  question: Question,
  context: ConversationContext,
  catalog: Catalog,
): Question[] {
  const repeated = repeatTopic(
    resolveForm(resolveUnit(question, context), context, catalog),
    context,
    catalog,
  );
  if (!repeated) {
    return [];
  }
  // The species of an event's context is only what the event features.
  const species = context.topic.includes('species') ? context.species : undefined;
  return [...addSubjects(repeated, { topic: [], species }, catalog), repeated];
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
    context.eventId && !hasTag(question, 'now') && contentTags.length > 0 && isAboutEvent(question);
  const withSubject =
    hasPronoun || contentTags.length > 0 ? addSubjects(question, context, catalog) : [];
  const repeated = listRepetitions(question, context, catalog);
  const prefersSubject = hasPronoun || continuesEvent;
  if (isFollowUp) {
    return prefersSubject
      ? [...withSubject, ...repeated, ...readings]
      : [...repeated, ...readings, ...withSubject];
  }
  // "At level 40?" can only continue the topic, whereas a name can start another.
  const lastReadings = hasTag(question, ...SUBJECT_TAGS) ? [] : repeated;
  return prefersSubject
    ? [...withSubject, ...readings, ...lastReadings]
    : [...readings, ...withSubject, ...lastReadings];
}

export function createContext(
  question: Question,
  answer: Pick<Answer, 'subject'>,
): ConversationContext {
  const { level, distanceKm, starCount } = question;
  const [species] = question.species;
  return {
    topic: listContentTags(question),
    type: question.types[0],
    level,
    distanceKm,
    starCount,
    // After two species, "it" is ambiguous.
    species: species && !hasTag(question, 'speciesPair') ? getSpeciesReference(species) : undefined,
    moveId: question.moves[0]?.id,
    ...answer.subject,
  };
}
