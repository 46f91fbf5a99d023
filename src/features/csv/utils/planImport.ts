import { createCreature, updateCreature, type Creature } from '../../../../domain/src/index.ts';
import type { SkippedRow } from './csvErrors';
import type { ImportedCreature } from './formats/csvFormat';
import { matchCreatures } from './matchCreatures';
import { getFingerprint, mergeValues } from './mergeValues';
import type { CsvContents } from './readCsv';
import { scaleProgress, visitInSlices, type TaskOptions } from './taskRunner';

export interface PlanOptions extends TaskOptions {
  nowMs: number;
  createId: () => string;
}

/** To apply: save `added` and each `after`. To undo: delete `added` and restore each `before`. */
export interface ImportPlan extends Omit<CsvContents, 'creatures'> {
  added: Creature[];
  updated: { before: Creature; after: Creature }[];
  unchangedCount: number;
}

/** `updatedAt` is always the import time, so that sync prefers the record to an earlier deletion. */
function buildNewCreature({ values, metadata }: ImportedCreature, options: PlanOptions): Creature {
  const id = metadata?.id ?? options.createId();
  const creature = createCreature(values, id, options.nowMs);
  creature.needsDetails ||= metadata?.needsDetails ?? false;
  creature.createdAt = metadata?.createdAt ?? creature.createdAt;
  return creature;
}

/** A row with an id is the whole record and replaces it; a scan only adds to it. */
function getUpdatedValues(saved: Creature, { values, metadata }: ImportedCreature) {
  return metadata ? { ...values, needsDetails: metadata.needsDetails } : mergeValues(saved, values);
}

function isSavedNewer(saved: Creature, { metadata }: ImportedCreature): boolean {
  return !!metadata?.updatedAt && Date.parse(saved.updatedAt) > Date.parse(metadata.updatedAt);
}

/** Works out what importing `contents` into `savedCreatures` would change, and changes nothing. */
export async function planImport(
  { creatures: rows, ...summary }: CsvContents,
  savedCreatures: readonly Creature[],
  options: PlanOptions,
): Promise<ImportPlan> {
  const rowIds = new Set(rows.map(row => row.metadata?.id));
  const savedById = new Map(savedCreatures.map(creature => [creature.id, creature]));
  const matches = await matchCreatures(
    rows.filter(row => !row.metadata),
    savedCreatures.filter(creature => !rowIds.has(creature.id)),
    scaleProgress(options, 0, 0.6),
  );

  const skipped: SkippedRow[] = [...summary.skipped];
  const plan: ImportPlan = { ...summary, skipped, added: [], updated: [], unchangedCount: 0 };
  const seenIds = new Set<string>();
  // There is one buddy, and a file never takes that role from a saved creature.
  let hasBuddy = savedCreatures.some(creature => creature.isBuddy);

  function planRow(row: ImportedCreature, saved: Creature | undefined): void {
    const isBuddy = hasBuddy ? (saved?.isBuddy ?? false) : row.values.isBuddy;
    if (!saved) {
      plan.added.push({ ...buildNewCreature(row, options), isBuddy });
      hasBuddy ||= isBuddy;
      return;
    }
    const values = getUpdatedValues(saved, row);
    if (getFingerprint(values) === getFingerprint(saved) && isBuddy === saved.isBuddy) {
      plan.unchangedCount++;
    } else if (isSavedNewer(saved, row)) {
      skipped.push({ line: row.line, code: 'saved_is_newer' });
    } else {
      const after = updateCreature(saved, { ...values, isBuddy }, options.nowMs);
      plan.updated.push({ before: saved, after });
      hasBuddy ||= isBuddy;
    }
  }

  await visitInSlices(rows, scaleProgress(options, 0.6, 1), row => {
    const id = row.metadata?.id;
    if (id === undefined) {
      planRow(row, matches.get(row));
    } else if (seenIds.has(id)) {
      skipped.push({ line: row.line, code: 'duplicate_id' });
    } else {
      seenIds.add(id);
      planRow(row, savedById.get(id));
    }
  });
  skipped.sort((first, second) => first.line - second.line);
  return plan;
}
