import { hasTag, type Question } from '../parser/question.ts';
import type { Tag } from '../parser/token.ts';
import { bossRules } from './bosses.ts';
import { comparisonRules } from './comparisons.ts';
import { counterRules } from './counters.ts';
import { cpRules } from './cp.ts';
import { encounterRules } from './encounters.ts';
import { eventDetailRules } from './event-details.ts';
import { eventListRules } from './event-lists.ts';
import { guideRules } from './guides.ts';
import { matchupRules } from './matchups.ts';
import { moveRules } from './moves.ts';
import type { Rule } from './rule.ts';
import { speciesRules } from './species.ts';
import { BOSS_CATEGORIES, IGNORED_TAGS, LEAGUE_TAGS } from './tag-groups.ts';
import { villainRules } from './villains.ts';

/** In order of precedence. */
const RULES: Rule[] = [
  ...villainRules,
  ...moveRules,
  ...matchupRules,
  ...counterRules,
  ...cpRules,
  ...comparisonRules,
  ...speciesRules,
  ...bossRules,
  ...eventDetailRules,
  ...encounterRules,
  ...guideRules,
  ...eventListRules,
];

/** A part with only these names the subject, as in "Shadow Entei in raids". */
const NON_TOPIC_TAGS: Tag[] = [...IGNORED_TAGS, ...BOSS_CATEGORIES, 'species', 'raid'];

function isTriggered(
  { requires, rejects = [], conditions = {} }: Rule,
  question: Question,
): boolean {
  return (
    requires.every(group => hasTag(question, ...group)) &&
    !hasTag(question, ...rejects) &&
    [...question.tags].every(tag => !conditions[tag] || hasTag(question, ...conditions[tag]))
  );
}

function accountsFor(rules: Rule[], question: Question): boolean {
  const knownTags: Tag[] = [
    ...IGNORED_TAGS,
    ...rules.flatMap(rule => [...rule.requires.flat(), ...rule.accepts]),
  ];
  return [...question.tags].every(tag => knownTags.includes(tag));
}

function listSingleRules(question: Question): Rule[] {
  return RULES.filter(rule => isTriggered(rule, question) && accountsFor([rule], question));
}

/** Lists one rule per topic of a question such as "its weaknesses and best moves". */
function listRulesOfParts(question: Question): Rule[] {
  // In "its Great League IVs and its CP", the CP is that of those IVs.
  const nonTopicTags: Tag[] = hasTag(question, ...LEAGUE_TAGS)
    ? [...NON_TOPIC_TAGS, 'cp', 'amount']
    : NON_TOPIC_TAGS;
  const rules = question.parts
    .filter(part => part.some(tag => !nonTopicTags.includes(tag)))
    .map(part => listSingleRules({ ...question, tags: new Set([...part, 'species']) })[0]);
  return rules.every(rule => rule !== undefined)
    ? [...new Map(rules.map(rule => [rule.answer, rule])).values()]
    : [];
}

/**
 * Lists the ways to answer all of `question`: one rule, or one for each topic of one species.
 * No rule accepts `unknown`, which is what keeps an answer from ignoring a part of the question.
 */
export function selectRules(question: Question): Rule[][] {
  const singles = listSingleRules(question).map(rule => [rule]);
  const partRules = hasTag(question, 'species') ? listRulesOfParts(question) : [];
  return partRules.length > 1 && accountsFor(partRules, question)
    ? [partRules, ...singles]
    : singles;
}
