import type { Catalog, Creature } from '../../../../domain/src/index.ts';
import { planImport, type ImportPlan, type PlanOptions } from './planImport';
import { readCsv, type ReadOptions } from './readCsv';
import { scaleProgress } from './taskRunner';

const READING_SHARE = 0.7;

/** Reads `text` and plans its import as one task with one progress fraction. */
export async function prepareImport(
  text: string,
  catalog: Catalog,
  savedCreatures: readonly Creature[],
  options: ReadOptions & PlanOptions,
): Promise<ImportPlan> {
  const readOptions = { ...options, ...scaleProgress(options, 0, READING_SHARE) };
  const planOptions = { ...options, ...scaleProgress(options, READING_SHARE, 1) };
  return planImport(await readCsv(text, catalog, readOptions), savedCreatures, planOptions);
}
