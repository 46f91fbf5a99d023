import {
  type BossDefinition,
  type CounterEntry,
  getSpeciesReference,
  isMaxBattle,
  listLevels,
  listWeaknesses,
  type RaidTier,
  type ResolvedBoss,
  type Species,
} from '../../../../domain/src/index.ts';
import type { Texts } from '../messages/texts.ts';
import { hasTag, type Question } from '../parser/question.ts';
import type { Tag } from '../parser/token.ts';
import { listBosses } from './bosses.ts';
import type { Answer, Facts, Rule } from './rule.ts';
import { selectBosses, selectEvents } from './selection.ts';
import { citeBoss, citeSpecies, citeTypes, getVariantName } from './sources.ts';
import { BOSS_CATEGORIES } from './tag-groups.ts';

const SUMMARY_COUNT = 3;
const MAX_SUGGESTION_COUNT = 4;

function getDefaultTier(question: Question, species: Species): RaidTier {
  const isLegendary = species.rarity !== 'standard';
  if (hasTag(question, 'gigantamax', 'dynamax')) {
    return hasTag(question, 'gigantamax') ? 'gigantamax' : isLegendary ? 'max' : 'max_3';
  }
  if (species.mega) {
    return species.mega.kind === 'primal' ? 'primal' : isLegendary ? 'mega_legendary' : 'mega';
  }
  return isLegendary ? '5' : '3';
}

/** "Giratina" means the Origin Forme while that is the boss, but "Charizard" never means a Mega. */
export function findBoss(question: Question, facts: Facts): ResolvedBoss | undefined {
  const allowsMega = question.hasForm || hasTag(question, 'mega', 'primal', 'raid');
  const bosses = selectBosses(question, facts).filter(
    boss => allowsMega || !facts.catalog.findSpecies(boss)?.mega,
  );
  return bosses.find(boss => boss.form === question.species[0]!.form) ?? bosses[0];
}

export function listCounterNames(counters: CounterEntry[], texts: Texts): string {
  const names = counters.map(counter =>
    getVariantName(
      { ...counter, tier: counter.maxBattle?.gigantamax ? 'gigantamax' : undefined },
      texts,
    ),
  );
  return texts.formatList(names.slice(0, SUMMARY_COUNT));
}

function describeCounters(boss: BossDefinition, counters: CounterEntry[], texts: Texts): string {
  const listRole = (role: string) =>
    listCounterNames(
      counters.filter(counter => counter.maxBattle?.role === role),
      texts,
    );
  return isMaxBattle(boss.tier)
    ? texts.formatMessage('maxCounters', {
        attackers: listRole('attacker'),
        tanks: listRole('tank'),
      })
    : texts.formatMessage('topCounters', { names: listCounterNames(counters, texts) });
}

async function answerBoss(
  boss: BossDefinition | ResolvedBoss,
  question: Question,
  facts: Facts,
): Promise<Answer | undefined> {
  const { texts, catalog } = facts;
  const { level, weather } = question;
  const species = catalog.findSpecies(boss);
  if (!species || (level !== undefined && !listLevels().includes(level))) {
    return undefined;
  }
  const { counters, counterCount } = await facts.getCounters(boss, { level, weather });
  if (counters.length === 0) {
    return undefined;
  }
  const weaknesses = listWeaknesses(species.types);
  const { multiplier } = weaknesses[0]!;
  const types = weaknesses
    .filter(weakness => weakness.multiplier === multiplier)
    .map(({ type }) => texts.getTypeName(type));
  const isVerified = counters[0]!.verified;
  const expectsVerification = isMaxBattle(boss.tier) || species.mega !== undefined;
  return {
    sentences: [
      texts.formatMessage('useTypes', {
        types: texts.formatAlternatives(types),
        name: getVariantName(boss, texts),
        multiplier,
      }),
      describeCounters(boss, counters, texts),
      ...(isVerified || expectsVerification
        ? [texts.formatMessage(isVerified ? 'verified' : 'notVerified')]
        : []),
    ],
    counters,
    lockedCounterCount: counterCount - counters.length,
    sources: [
      'id' in boss ? citeBoss(boss, texts) : citeSpecies(boss, texts),
      citeTypes(species.types, texts),
    ],
    subject: { species: boss },
  };
}

function answerCounters(question: Question, facts: Facts) {
  const species = question.species[0]!;
  const boss = findBoss(question, facts);
  if (boss) {
    return answerBoss(boss, question, facts);
  }
  const isUnavailable = hasTag(question, 'mega', 'primal') && !species.mega;
  const definition = {
    ...getSpeciesReference(species),
    tier: getDefaultTier(question, species),
    shadow: hasTag(question, 'shadow'),
    moves: [],
  };
  return isUnavailable ? undefined : answerBoss(definition, question, facts);
}

/** "Counters for the mega raid" names no species. With several such bosses, it offers each. */
async function answerCurrentBoss(question: Question, facts: Facts): Promise<Answer | undefined> {
  const { texts } = facts;
  const bosses = listBosses(question, facts);
  if (bosses.length <= 1) {
    return bosses[0] && answerBoss(bosses[0], question, facts);
  }
  const choices = bosses.slice(0, MAX_SUGGESTION_COUNT).map(boss => getVariantName(boss, texts));
  return {
    sentences: [],
    sources: [],
    choices: choices.map(name => ({
      label: name,
      question: texts.formatMessage('askCounters', { name }),
    })),
  };
}

/** "Counters for tonight's Raid Hour" */
function answerEventBoss(question: Question, facts: Facts) {
  const featured = selectEvents(question, facts)[0]?.event.featured ?? [];
  const species = featured.length === 1 ? facts.catalog.findSpecies(featured[0]!) : undefined;
  return species && answerCounters({ ...question, species: [species], hasForm: true }, facts);
}

// prettier-ignore
const COUNTER_TAGS: Tag[] = [
  ...BOSS_CATEGORIES, 'beats', 'best', 'top', 'team', 'raid', 'how', 'weakness', 'effective', 'type',
  'range', 'next', 'weatherName', 'level', 'gym',
];

export const counterRules: Rule[] = [
  {
    requires: [['species'], ['counter']],
    accepts: [...COUNTER_TAGS, 'moves', 'attack', 'power', 'raidHour', 'raidDay', 'maxMonday'],
    rejects: ['give', 'duration'],
    // "Can I beat Kyogre?" depends on the player's team.
    conditions: { canWin: ['openQuestion', 'how', 'best'] },
    answer: answerCounters,
  },
  {
    requires: [['species'], ['counter'], ['weatherName']],
    accepts: [...COUNTER_TAGS, 'weather'],
    answer: answerCounters,
  },
  {
    requires: [['species'], ['team', 'use']],
    accepts: [...COUNTER_TAGS, 'mine'],
    conditions: { mine: ['openQuestion', 'how', 'superlative'] },
    answer: answerCounters,
  },
  {
    requires: [['species'], ['raid'], ['choice'], ['what', 'creature', 'superlative']],
    accepts: COUNTER_TAGS,
    answer: answerCounters,
  },
  { requires: [['species'], ['raid'], ['help']], accepts: BOSS_CATEGORIES, answer: answerCounters },
  {
    requires: [['raid', 'tier', 'mega', 'primal', 'gigantamax', 'legendary'], ['counter']],
    accepts: COUNTER_TAGS,
    answer: answerCurrentBoss,
  },
  {
    requires: [['raidHour', 'raidDay'], ['counter']],
    accepts: ['beats', 'best', 'top', 'team', 'raid', 'how', 'range', 'next'],
    answer: answerEventBoss,
  },
];
