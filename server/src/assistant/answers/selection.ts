import {
  type EventType,
  getDaysInterval,
  getEventStatus,
  type Guide,
  type Interval,
  isMaxBattle,
  LEAGUES,
  overlapsInterval,
  RAID_TIERS,
  type RaidTier,
  type ResolvedBoss,
  type ResolvedEvent,
  type ResolvedSchedule,
  type SpeciesReference,
} from '../../../../domain/src/index.ts';
import { hasTag, type Question } from '../parser/question.ts';
import type { Tag } from '../parser/token.ts';
import type { Facts } from './rule.ts';
import { EVENT_KINDS, LEAGUE_TAGS } from './tag-groups.ts';

const EVENT_TYPES_BY_TAG: [Tag[], EventType[]][] = [
  [['community'], ['community']],
  [['raidHour'], ['raid_hour']],
  [['spotlight'], ['spotlight']],
  [['raidDay'], ['raid_day']],
  [['maxMonday', 'dynamax', 'gigantamax'], ['max_battle']],
  [['season'], ['season']],
  [['research', 'specialResearch'], ['research']],
  [LEAGUE_TAGS, ['league']],
];
const RAID_EVENT_TYPES: EventType[] = ['raid_rotation', 'raid_hour', 'raid_day', 'max_battle'];
const TIERS_BY_TAG: [Tag, RaidTier[]][] = [
  ['mega', ['mega', 'mega_legendary', 'super_mega']],
  ['primal', ['primal']],
  ['dynamax', RAID_TIERS.filter(isMaxBattle)],
  ['gigantamax', ['gigantamax']],
];

/** Without a named form, "Vulpix" also matches Alolan Vulpix. */
export function matchesSpecies(
  { species: [species], hasForm }: Question,
  reference: SpeciesReference,
): boolean {
  return (
    !species ||
    (reference.speciesId === species.id && (!hasForm || reference.form === species.form))
  );
}

export function getInterval({ days }: Question, { texts }: Facts): Interval | undefined {
  return days && getDaysInterval(days.firstDayMs, days.dayCount, texts.timeZone);
}

/** Whether the question names no days, or days that overlap `period`. */
export function matchesDays(question: Question, period: ResolvedSchedule, facts: Facts): boolean {
  const interval = getInterval(question, facts);
  return !interval || overlapsInterval(period, interval);
}

export function includesNow(question: Question, facts: Facts): boolean {
  return matchesDays(question, { startMs: facts.nowMs, endMs: facts.nowMs + 1 }, facts);
}

function isInPast(question: Question, facts: Facts): boolean {
  return (getInterval(question, facts)?.endMs ?? Infinity) <= facts.nowMs;
}

/** Guides describe only the present, so none answers a question about other days. */
export function listGuidesInEffect(question: Question, facts: Facts): Guide[] {
  return includesNow(question, facts) ? facts.guides : [];
}

function listEventTypes(question: Question): EventType[] {
  const types = EVENT_TYPES_BY_TAG.flatMap(([tags, eventTypes]) =>
    hasTag(question, ...tags) ? eventTypes : [],
  );
  if (types.length > 0 || hasTag(question, 'eventName', ...EVENT_KINDS)) {
    return types;
  }
  return hasTag(question, 'raid') ? RAID_EVENT_TYPES : [];
}

/** Lists the events that fit the question's names, kinds and days, or else those not ended. */
export function selectEvents(question: Question, facts: Facts): ResolvedEvent[] {
  const types = listEventTypes(question);
  const interval = getInterval(question, facts);
  const leagues = LEAGUES.filter(league => hasTag(question, league));
  const isNamed = hasTag(question, 'eventName');
  const matches = facts.events.filter(
    ({ event }) =>
      (!isNamed || question.recordIds!.includes(event.id)) &&
      (types.length === 0 || types.includes(event.type)) &&
      (leagues.length === 0 ||
        leagues.some(league => event.name.en.toLowerCase().includes(league))) &&
      (question.species.length === 0 ||
        event.featured.some(entry => matchesSpecies(question, entry))),
  );
  if (interval) {
    const isIncomplete = isInPast(question, facts) && interval.startMs < facts.historyStartMs;
    return isIncomplete ? [] : matches.filter(resolved => overlapsInterval(resolved, interval));
  }
  const ended = matches.filter(resolved => getEventStatus(resolved, facts.nowMs) === 'ended');
  const others = matches.filter(resolved => !ended.includes(resolved));
  const asksForEnded = hasTag(question, 'past') || (isNamed && others.length === 0);
  return asksForEnded ? ended.reverse() : others;
}

function matchesCategory(question: Question, boss: ResolvedBoss, { catalog }: Facts): boolean {
  const tiers = TIERS_BY_TAG.flatMap(([tag, tagTiers]) => (hasTag(question, tag) ? tagTiers : []));
  const starTier = tiers.some(isMaxBattle)
    ? `max_${question.starCount}`.replace('_5', '')
    : `${question.starCount}`;
  return (
    (tiers.length === 0 || tiers.includes(boss.tier)) &&
    (question.starCount === undefined || boss.tier === starTier) &&
    (!hasTag(question, 'shadow') || boss.shadow) &&
    (!hasTag(question, 'legendary') || catalog.findSpecies(boss)?.rarity !== 'standard')
  );
}

/** Lists the current and upcoming bosses that fit the question's species and category, by start. */
export function selectBosses(question: Question, facts: Facts): ResolvedBoss[] {
  // Ended bosses are not loaded, so a list for past days would be incomplete.
  if (isInPast(question, facts)) {
    return [];
  }
  return facts.bosses
    .filter(
      boss =>
        boss.endMs > facts.nowMs &&
        matchesSpecies(question, boss) &&
        matchesCategory(question, boss, facts),
    )
    .sort(
      (first, second) =>
        Math.max(first.startMs, facts.nowMs) - Math.max(second.startMs, facts.nowMs),
    );
}

/** Keeps the bosses of the question's days, the upcoming ones for "next", or else the current ones. */
export function filterByTime(
  bosses: ResolvedBoss[],
  question: Question,
  facts: Facts,
): ResolvedBoss[] {
  const interval = getInterval(question, facts);
  return bosses.filter(boss =>
    interval
      ? overlapsInterval(boss, interval)
      : boss.startMs > facts.nowMs === hasTag(question, 'next'),
  );
}
