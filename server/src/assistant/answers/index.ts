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
import { IGNORED_TAGS } from './tag-groups.ts';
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

function isTriggered({ requires, rejects = [] }: Rule, question: Question): boolean {
  return requires.every(group => hasTag(question, ...group)) && !hasTag(question, ...rejects);
}

function accountsFor(rules: Rule[], question: Question): boolean {
  const knownTags: Tag[] = [
    ...IGNORED_TAGS,
    ...rules.flatMap(rule => [...rule.requires.flat(), ...rule.accepts]),
  ];
  return [...question.tags].every(tag => knownTags.includes(tag));
}

/**
 * Lists the ways to answer all of `question`: one rule, or two for "its counters and hundo CP".
 * No rule accepts `unknown`, which is what keeps an answer from ignoring a part of the question.
 */
export function selectRules(question: Question): Rule[][] {
  const triggered = RULES.filter(rule => isTriggered(rule, question));
  const singles = triggered.map(rule => [rule]).filter(rules => accountsFor(rules, question));
  if (singles.length > 0 || !hasTag(question, 'conjunction') || hasTag(question, 'amount')) {
    return singles;
  }
  const topics = triggered.filter(({ requires }) => requires[0]![0] === 'species');
  return topics
    .flatMap((first, index) => topics.slice(index + 1).map(second => [first, second]))
    .filter(rules => accountsFor(rules, question));
}
