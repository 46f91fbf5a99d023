import { STAT_FIELDS, type Creature, type CreatureValues } from '../../../../domain/src/index.ts';
import type { ImportedCreature } from './formats/csvFormat';
import {
  CONTAINED_VALUES_RULE,
  IDENTICAL_VALUES_RULE,
  MatchIndex,
  SAME_CP_RULE,
  SAME_IVS_AND_DATE_RULE,
  SAME_LEVEL_AND_HP_RULE,
} from './matchIndex';
import { scaleProgress, visitInSlices, type TaskOptions } from './taskRunner';

/** From the strongest evidence to the weakest. Each rule sees only what earlier rules left. */
const RULES = [
  IDENTICAL_VALUES_RULE,
  CONTAINED_VALUES_RULE,
  SAME_CP_RULE,
  SAME_IVS_AND_DATE_RULE,
  SAME_LEVEL_AND_HP_RULE,
];

function countKnownValues(values: CreatureValues): number {
  const scalars = [values.fast, values.caughtDate, values.nickname];
  return (
    STAT_FIELDS.filter(field => values[field] !== null).length +
    scalars.filter(value => value !== null).length +
    values.charged.length +
    values.status.length +
    values.megaForms.length
  );
}

/** Detailed rows choose first, because a vague row also fits the creature of a detailed one. */
async function sortByDetail(rows: readonly ImportedCreature[], options: TaskOptions) {
  const rowsByCount: ImportedCreature[][] = [];
  await visitInSlices(rows, options, row => {
    (rowsByCount[countKnownValues(row.values)] ??= []).push(row);
  });
  return rowsByCount.reverse().flat();
}

/** Pairs rows with saved creatures one to one, so that two identical rows stay two creatures. */
export async function matchCreatures(
  rows: readonly ImportedCreature[],
  savedCreatures: readonly Creature[],
  options: TaskOptions,
): Promise<Map<ImportedCreature, Creature>> {
  const matches = new Map<ImportedCreature, Creature>();
  const matchedIds = new Set<string>();
  const stepCount = 1 + RULES.length * 2;
  let stepIndex = 0;
  const getNextStepOptions = () =>
    scaleProgress(options, stepIndex / stepCount, ++stepIndex / stepCount);
  const sortedRows = await sortByDetail(rows, getNextStepOptions());

  for (const rule of RULES) {
    if (matches.size === rows.length || matches.size === savedCreatures.length) {
      break;
    }
    const index = new MatchIndex<Creature>(rule, creature => creature);
    await visitInSlices(savedCreatures, getNextStepOptions(), creature => {
      if (!matchedIds.has(creature.id)) {
        index.add(creature);
      }
    });
    await visitInSlices(sortedRows, getNextStepOptions(), row => {
      const creature = matches.has(row) ? undefined : index.take(row.values);
      if (creature) {
        matches.set(row, creature);
        matchedIds.add(creature.id);
      }
    });
  }
  return matches;
}
