import type { Catalog } from '../../../domain/src/index.ts';
import {
  BOSS_CATEGORIES,
  EVENT_KINDS,
  LEAGUE_TAGS,
  listContentTags,
  SUBJECT_TAGS,
  TICKET_TAGS,
} from './answers/tag-groups.ts';
import type { ConversationContext } from './assistant.schemas.ts';
import { CONCEPTS } from './lexicons/lexicon.ts';
import { extendQuestion, hasTag, type Question } from './parser/question.ts';
import type { Tag } from './parser/token.ts';

/** A follow-up replaces the previous question's member of each group. */
const PARAMETER_GROUPS: Tag[][] = [
  [...SUBJECT_TAGS, 'typeName', ...BOSS_CATEGORIES],
  ['range', 'now', 'next', 'past'],
  LEAGUE_TAGS,
  EVENT_KINDS,
  ['level', 'maximum', 'weather', 'weatherName'],
  ['distance'],
];
/** The context lacks the values of these, so a repetition would ask a different question. */
const UNREPEATABLE_TAGS: Tag[] = ['speciesPair', 'typePair', 'weatherName'];

/** Lists the tags that narrow the previous answer, as in "Which can be shiny?" after a list. */
function listRefinements({ topic }: ConversationContext): Tag[] {
  if (topic.includes('species')) {
    return topic.includes('moves') ? ['best'] : [];
  }
  return topic.includes('promo') ? ['when', 'end'] : ['shiny', ...TICKET_TAGS];
}

/** Keeps the Ice of "Is Ice good against Garchomp?" for "and Dialga?", and likewise a move. */
function keepCounterpart(
  question: Question,
  context: ConversationContext,
  catalog: Catalog,
): Question {
  if (!context.topic.includes('species') || !hasTag(question, 'species')) {
    return question;
  }
  const move = context.moveId && catalog.findMove(context.moveId);
  if (move && !hasTag(question, 'move')) {
    return extendQuestion(question, ['move'], { moves: [move] });
  }
  return context.type && !hasTag(question, 'typeName')
    ? extendQuestion(question, ['typeName'], { types: [context.type] })
    : question;
}

/** Returns the previous topic with the parameters of `question`, if it consists of parameters. */
export function repeatTopic(
  question: Question,
  context: ConversationContext,
  catalog: Catalog,
): Question | undefined {
  const contentTags = listContentTags(question);
  const replacedTags = PARAMETER_GROUPS.filter(group => hasTag(question, ...group)).flat();
  const parameterTags = hasTag(question, ...SUBJECT_TAGS)
    ? replacedTags
    : [...replacedTags, ...listRefinements(context)];
  const isKept = (tag: Tag) => context.topic.includes(tag) && !replacedTags.includes(tag);
  if (
    contentTags.length === 0 ||
    !contentTags.every(tag => parameterTags.includes(tag)) ||
    hasTag(question, 'incidental', 'choice', 'use') ||
    UNREPEATABLE_TAGS.some(tag => context.topic.includes(tag) && !hasTag(question, tag)) ||
    (isKept('range') && !hasTag(question, ...SUBJECT_TAGS))
  ) {
    return undefined;
  }
  const repeated = extendQuestion(question, CONCEPTS.filter(isKept), {
    level: isKept('level') ? context.level : question.level,
    distanceKm: isKept('distance') ? context.distanceKm : question.distanceKm,
    starCount: isKept('tier') ? context.starCount : question.starCount,
  });
  return keepCounterpart(repeated, context, catalog);
}
