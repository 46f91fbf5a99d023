import type { ImportedCreature } from './formats/csvFormat';
import {
  MatchIndex,
  SAME_CP_RULE,
  SAME_IVS_AND_DATE_RULE,
  SAME_LEVEL_AND_HP_RULE,
} from './matchIndex';
import { mergeValues } from './mergeValues';
import { scaleProgress, visitInSlices, type TaskOptions } from './taskRunner';

const RULES = [SAME_CP_RULE, SAME_IVS_AND_DATE_RULE, SAME_LEVEL_AND_HP_RULE];

/** Merges each Mega scan into the row of the same creature. One without such a row stays. */
export async function attachMegaScans(
  creatures: ImportedCreature[],
  options: TaskOptions,
): Promise<ImportedCreature[]> {
  const megaScans = creatures.filter(creature => creature.isMegaScan);
  const megaSpeciesIds = new Set(megaScans.map(({ values }) => values.speciesId));
  const baseRows = creatures.filter(
    ({ values, isMegaScan }) => !isMegaScan && megaSpeciesIds.has(values.speciesId),
  );
  const indexes = RULES.map(rule => new MatchIndex<ImportedCreature>(rule, row => row.values));
  const addToIndexes = (row: ImportedCreature) => indexes.forEach(index => index.add(row));
  await visitInSlices(baseRows, scaleProgress(options, 0, 0.5), addToIndexes);

  const attachedScans = new Set<ImportedCreature>();
  await visitInSlices(megaScans, scaleProgress(options, 0.5, 1), scan => {
    const baseRow = indexes.map(index => index.find(scan.values)).find(Boolean);
    if (baseRow) {
      baseRow.values = mergeValues(baseRow.values, scan.values);
      attachedScans.add(scan);
    } else {
      addToIndexes(scan);
    }
  });
  return creatures.filter(creature => !attachedScans.has(creature));
}
