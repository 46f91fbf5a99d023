import {
  calculateHatchCp,
  calculateResearchCp,
  type Encounter,
  type EventType,
  getEventStatus,
  type Guide,
  listGuideEncounters,
  type VillainGuide,
} from '../../../../domain/src/index.ts';
import type { Row } from '../assistant.schemas.ts';
import { hasTag, type Question } from '../parser/question.ts';
import type { Tag } from '../parser/token.ts';
import { createBossRow } from './bosses.ts';
import { formatCpRange } from './cp.ts';
import type { Answer, Facts, Rule } from './rule.ts';
import {
  includesNow,
  listGuidesInEffect,
  matchesDays,
  matchesSpecies,
  selectBosses,
} from './selection.ts';
import { citeGuide, createEventRow, describeSpecies } from './sources.ts';
import { BOSS_CATEGORIES, VILLAIN_TAGS } from './tag-groups.ts';

/** One record that lists the species. `name` is how a sentence refers to it. */
interface Appearance {
  name: string;
  row: Row;
  isCatchable: boolean;
  isAsked: boolean;
}

const WILD_EVENT_TYPES: EventType[] = ['community', 'spotlight', 'other'];
const EGG_TAGS: Tag[] = ['egg', 'distance', 'adventureSync'];
const RESEARCH_TAGS: Tag[] = ['research', 'taskName', 'reward'];
const CHANNEL_TAGS: Tag[] = [
  ...EGG_TAGS,
  ...RESEARCH_TAGS,
  ...VILLAIN_TAGS,
  ...BOSS_CATEGORIES,
  'raid',
  'event',
  'wild',
];

export function formatEncounterCp(
  guide: Guide,
  encounter: Encounter,
  { catalog, texts }: Facts,
): string {
  const species = catalog.findSpecies(encounter);
  return species
    ? formatCpRange((guide.kind === 'egg' ? calculateHatchCp : calculateResearchCp)(species), texts)
    : '';
}

function isGuideAsked(guide: Guide, question: Question): boolean {
  const isNamed = question.recordIds?.includes(guide.id) ?? true;
  switch (guide.kind) {
    case 'egg':
      return (
        hasTag(question, ...EGG_TAGS) &&
        (question.distanceKm ?? guide.payload.distanceKm) === guide.payload.distanceKm
      );
    case 'research':
      return hasTag(question, ...RESEARCH_TAGS) && isNamed;
    default:
      return (
        hasTag(
          question,
          ...VILLAIN_TAGS,
          ...(hasTag(question, 'raid') ? [] : (['shadow'] as const)),
        ) && isNamed
      );
  }
}

function isCatchableFrom({ payload }: VillainGuide, question: Question): boolean {
  return payload.slots.some(
    slot => slot.isCatchable && slot.options.some(option => matchesSpecies(question, option)),
  );
}

function listGuideAppearances(question: Question, facts: Facts): Appearance[] {
  const { texts } = facts;
  return listGuidesInEffect(question, facts).flatMap(guide => {
    const encounter = listGuideEncounters(guide).find(entry => matchesSpecies(question, entry));
    if (!encounter) {
      return [];
    }
    const source = citeGuide(guide, texts);
    const isCatchable = guide.kind !== 'rocket' || isCatchableFrom(guide, question);
    const detail =
      guide.kind === 'rocket'
        ? texts.formatMessage(isCatchable ? 'catchable' : 'notCatchable')
        : formatEncounterCp(guide, encounter, facts);
    const label =
      guide.kind === 'research'
        ? texts.formatMessage('researchSource', { task: source.label })
        : source.label;
    const formName = texts.getSpeciesName(encounter);
    return {
      name:
        encounter.form === question.species[0]!.form
          ? label
          : texts.formatAnnotated(label, formName),
      row: {
        title: source.label,
        subtitle: `${formName} · ${detail}`,
        species: encounter,
        canBeShiny: encounter.shinyAvailable,
        source,
      },
      isCatchable,
      isAsked: isGuideAsked(guide, question),
    };
  });
}

function listAppearances(question: Question, facts: Facts): Appearance[] {
  const { texts, nowMs } = facts;
  const formatName = (label: string, startMs: number | null) =>
    startMs !== null && startMs > nowMs
      ? texts.formatAnnotated(
          label,
          texts.formatMessage('from', { time: texts.formatInstant(startMs) }),
        )
      : label;
  const askedBosses = hasTag(question, 'raid', ...BOSS_CATEGORIES)
    ? selectBosses(question, facts)
    : [];
  const bosses = selectBosses({ ...question, tags: new Set(), starCount: undefined }, facts)
    .filter(boss => matchesDays(question, boss, facts))
    .map(boss => {
      const row = createBossRow(boss, facts);
      const name = formatName(row.source.label, boss.startMs);
      return {
        name,
        row: { ...row, title: row.source.label },
        isCatchable: true,
        isAsked: askedBosses.includes(boss),
      };
    });
  const events = facts.events.flatMap(resolved => {
    const entry = resolved.event.featured.find(featured => matchesSpecies(question, featured));
    const row = entry && {
      ...createEventRow(resolved, texts),
      species: entry,
      canBeShiny: entry.shinyAvailable,
    };
    // A rotation repeats its boss.
    const isListed =
      getEventStatus(resolved, nowMs) !== 'ended' &&
      matchesDays(question, resolved, facts) &&
      !(resolved.event.type === 'raid_rotation' && bosses.length > 0);
    return row && isListed
      ? {
          name: formatName(row.title, resolved.startMs),
          row,
          isCatchable: true,
          isAsked:
            hasTag(question, 'event') ||
            (hasTag(question, 'research') && resolved.event.type === 'research') ||
            (hasTag(question, 'wild') && WILD_EVENT_TYPES.includes(resolved.event.type)),
        }
      : [];
  });
  return [...bosses, ...listGuideAppearances(question, facts), ...events];
}

function answerEncounters(question: Question, facts: Facts): Answer | undefined {
  const { texts } = facts;
  const { name } = describeSpecies(question.species[0]!, texts);
  const all = listAppearances(question, facts);
  const asksForLineups = hasTag(question, ...VILLAIN_TAGS) && !hasTag(question, 'obtain', 'shiny');
  const candidates = all.filter(
    appearance => appearance.isCatchable || (asksForLineups && appearance.isAsked),
  );
  const asked = candidates.filter(appearance => appearance.isAsked);
  const shown = asked.length > 0 ? asked : candidates;
  const isAbsentFromSource = asked.length === 0 && hasTag(question, ...CHANNEL_TAGS);
  // The records lack the steps and rewards of Special Research.
  const asksForSteps =
    hasTag(question, ...RESEARCH_TAGS) &&
    !hasTag(question, 'obtain', 'shiny') &&
    shown.every(({ row }) => row.source.kind === 'event');
  // Absence from today's guides proves nothing about other days.
  if (shown.length === 0 || asksForSteps || (isAbsentFromSource && !includesNow(question, facts))) {
    return undefined;
  }
  const shinies = shown.filter(({ row }) => row.canBeShiny);
  const describe = (
    key: 'sources' | 'usedBy' | 'shinySources' | 'noShinySources',
    appearances: Appearance[],
  ) =>
    texts.formatMessage(key, {
      name,
      sources: texts.formatSummary(appearances.map(appearance => appearance.name)),
    });
  const shinySentence =
    shinies.length > 0 ? describe('shinySources', shinies) : describe('noShinySources', shown);
  return {
    sentences: [
      ...(isAbsentFromSource ? [texts.formatMessage('notInSource', { name })] : []),
      hasTag(question, 'shiny')
        ? shinySentence
        : describe(asksForLineups && asked.length > 0 ? 'usedBy' : 'sources', shown),
    ],
    rows: shown.map(appearance => appearance.row),
    sources: shown.map(appearance => appearance.row.source),
  };
}

/** "Which task gives Spinda?" has one of these, and "What does the Kyogre raid give?" has none. */
const SOURCE_TAGS: Tag[] = [
  ...EGG_TAGS,
  ...RESEARCH_TAGS,
  ...VILLAIN_TAGS,
  'event',
  'where',
  'shiny',
];

export const encounterRules: Rule[] = [
  {
    requires: [['species'], ['shiny']],
    accepts: [...CHANNEL_TAGS, 'release', 'obtain', 'range'],
    answer: answerEncounters,
  },
  {
    requires: [
      ['species'],
      ['obtain', 'where', 'shiny', 'featured', ...EGG_TAGS, ...RESEARCH_TAGS, ...VILLAIN_TAGS],
    ],
    accepts: [...CHANNEL_TAGS, 'range', 'team'],
    // "Where is a Rayquaza raid?" asks for a location.
    conditions: {
      raid: ['obtain', 'shiny', 'featured', ...EGG_TAGS, ...RESEARCH_TAGS],
      give: SOURCE_TAGS,
    },
    answer: answerEncounters,
  },
  {
    requires: [['species'], ['obtain', 'egg']],
    accepts: [...CHANNEL_TAGS, 'how', 'where', 'shiny', 'best', 'when', 'featured', 'range'],
    // "How do I catch it?" can ask for throws and berries.
    rejects: ['capture'],
    conditions: { give: [...SOURCE_TAGS, 'how', 'when'] },
    answer: answerEncounters,
  },
];
