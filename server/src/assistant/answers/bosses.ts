import { isMaxBattle, type RaidTier, type ResolvedBoss } from '../../../../domain/src/index.ts';
import type { Row } from '../assistant.schemas.ts';
import type { Texts } from '../messages/texts.ts';
import { hasTag, type Question } from '../parser/question.ts';
import type { Tag } from '../parser/token.ts';
import type { Answer, Facts, Rule } from './rule.ts';
import { filterByTime, selectBosses } from './selection.ts';
import { citeBoss, getVariantName } from './sources.ts';
import { BOSS_CATEGORIES, TIME_TAGS } from './tag-groups.ts';

const SUMMARY_COUNT = 5;
// prettier-ignore
const TIERS_BY_INTEREST: RaidTier[] = [
  '5', 'primal', 'super_mega', 'mega_legendary', 'mega', 'gigantamax', 'max', '3', 'max_4', 'max_3', 'max_2', '1', 'max_1',
];

function getTierName(tier: RaidTier, texts: Texts): string {
  if (isMaxBattle(tier)) {
    return texts.formatMessage('maxBattle');
  }
  if (tier.includes('mega')) {
    return texts.formatMessage('megaRaid');
  }
  return tier === 'primal'
    ? texts.formatMessage('primalRaid')
    : texts.formatMessage('starRaid', { count: tier });
}

function formatBossSchedule(boss: ResolvedBoss, { texts, nowMs }: Facts): string {
  return texts.formatSchedule(
    { startMs: boss.startMs > nowMs ? boss.startMs : null, endMs: boss.endMs },
    boss.localTime,
  );
}

export function createBossRow(boss: ResolvedBoss, facts: Facts): Row {
  const { texts } = facts;
  return {
    title: getVariantName(boss, texts),
    subtitle: `${getTierName(boss.tier, texts)} · ${formatBossSchedule(boss, facts)}`,
    species: boss,
    canBeShiny: boss.shiny,
    source: citeBoss(boss, texts),
  };
}

/** Lists the bosses of the question's category and time, the strongest tiers first. */
export function listBosses(question: Question, facts: Facts): ResolvedBoss[] {
  const bosses = filterByTime(selectBosses(question, facts), question, facts);
  const getOrder = (boss: ResolvedBoss) => TIERS_BY_INTEREST.indexOf(boss.tier);
  return hasTag(question, 'next') && !question.days
    ? bosses
    : bosses.sort((first, second) => getOrder(first) - getOrder(second));
}

function answerBossList(question: Question, facts: Facts): Answer | undefined {
  const { texts } = facts;
  const bosses = listBosses(question, facts).filter(
    boss => boss.shiny || !hasTag(question, 'shiny'),
  );
  if (bosses.length === 0) {
    return undefined;
  }
  const label = question.days
    ? texts.formatMessage('bossesOnDays', { days: texts.formatDays(question.days) })
    : texts.formatMessage(hasTag(question, 'next') ? 'bossesUpcoming' : 'bossesNow');
  const asksForTimes = hasTag(question, ...TIME_TAGS, 'change');
  const names = bosses.map(boss =>
    asksForTimes
      ? texts.formatAnnotated(getVariantName(boss, texts), formatBossSchedule(boss, facts))
      : getVariantName(boss, texts),
  );
  const shinyNote = hasTag(question, 'shiny')
    ? texts.formatAnnotated(label, texts.formatMessage('canBeShiny'))
    : label;
  return {
    sentences: [texts.formatLabeled(shinyNote, names, asksForTimes ? 2 : SUMMARY_COUNT)],
    rows: bosses.map(boss => createBossRow(boss, facts)),
    sources: bosses.map(boss => citeBoss(boss, texts)),
    subject: bosses.length === 1 ? { species: bosses[0] } : undefined,
  };
}

function answerBossSchedule(question: Question, facts: Facts): Answer | undefined {
  const { texts, nowMs } = facts;
  const [boss] = selectBosses(question, facts);
  if (!boss) {
    return undefined;
  }
  const values = {
    name: getVariantName(boss, texts),
    tier: getTierName(boss.tier, texts),
    schedule: formatBossSchedule(boss, facts),
  };
  return {
    sentences: [texts.formatMessage(boss.startMs > nowMs ? 'bossUpcoming' : 'bossLive', values)],
    rows: [createBossRow(boss, facts)],
    sources: [citeBoss(boss, texts)],
  };
}

const PRESENCE_TAGS: Tag[] = [...TIME_TAGS, 'now', 'next', 'range', 'obtain', 'featured', 'event'];
const SCHEDULE_TAGS: Tag[] = [...BOSS_CATEGORIES, ...PRESENCE_TAGS, 'raid', 'gym'];
const LIST_TAGS: Tag[] = [...SCHEDULE_TAGS, 'shiny', 'change', 'team'];
const ROTATION_TAGS: Tag[] = [...BOSS_CATEGORIES, 'now', 'next', 'range', 'change', 'creature'];
/** "When do raids start?" is about the hours of gyms, not about a rotation. */
const LIST_CONDITIONS: Rule['conditions'] = {
  when: ROTATION_TAGS,
  start: ROTATION_TAGS,
  end: ROTATION_TAGS,
  team: ['tier'],
};

export const bossRules: Rule[] = [
  {
    requires: [['species'], ['raid', 'end'], PRESENCE_TAGS],
    accepts: SCHEDULE_TAGS,
    rejects: ['choice', 'use', 'advice', 'give'],
    answer: answerBossSchedule,
  },
  // With no word for time or presence, an everyday word could be the point of the question.
  {
    requires: [['species'], ['raid']],
    accepts: BOSS_CATEGORIES,
    rejects: ['choice', 'use', 'incidental', 'creature'],
    answer: answerBossSchedule,
  },
  {
    requires: [['species'], BOSS_CATEGORIES, [...TIME_TAGS, 'next', 'range', 'now']],
    accepts: SCHEDULE_TAGS,
    rejects: ['choice', 'use', 'advice'],
    answer: answerBossSchedule,
  },
  {
    requires: [
      ['raid', 'tier'],
      [...PRESENCE_TAGS, 'what', 'creature', 'tier'],
    ],
    accepts: LIST_TAGS,
    // "How long does a raid last?" is about the battle timer.
    rejects: ['choice', 'use', 'duration', 'advice', 'give'],
    conditions: LIST_CONDITIONS,
    answer: answerBossList,
  },
  {
    requires: [['raid', 'tier']],
    accepts: LIST_TAGS,
    rejects: ['choice', 'use', 'duration', 'incidental', 'advice', 'give'],
    conditions: LIST_CONDITIONS,
    answer: answerBossList,
  },
  // "Legendary Pokémon" alone does not ask about raids.
  {
    requires: [
      BOSS_CATEGORIES.filter(tag => tag !== 'shadow'),
      ['now', 'range', 'next', 'event', 'obtain'],
    ],
    accepts: LIST_TAGS,
    conditions: { ...LIST_CONDITIONS, obtain: ['what', 'now', 'range', 'next'] },
    rejects: ['choice', 'use', 'advice'],
    answer: answerBossList,
  },
];
