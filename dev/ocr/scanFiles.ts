import { getBundledCatalog, resolveAppraisal, type Appraisal } from '../../domain/src/index.ts';
import { createBatchContext } from '../../src/features/import/utils/createBatchContext';
import {
  scanScreenshot,
  type ScanFailureCode,
  type ScanResult,
} from '../../src/features/import/utils/scanScreenshot';
import type { TextRecognizer } from '../../src/services/textRecognizer';
import { sharpImageProcessor } from './sharpImageProcessor';

export type FileOutcome =
  { appraisal: Appraisal; failureCode: null } | { appraisal: null; failureCode: ScanFailureCode };

/** Runs the app's pipeline under Node on `filePaths` as one batch, one image at a time. */
export async function scanFiles(
  filePaths: readonly string[],
  region: string,
  textRecognizer: TextRecognizer,
): Promise<FileOutcome[]> {
  const catalog = getBundledCatalog();
  const services = { imageProcessor: sharpImageProcessor, textRecognizer };
  const results: ScanResult[] = [];
  for (const filePath of filePaths) {
    results.push(await scanScreenshot(filePath, services, catalog));
  }
  // The Swedish locale formats the local date as YYYY-MM-DD.
  const today = new Date().toLocaleDateString('sv');
  const context = createBatchContext(results, { catalog, region, today });
  return results.map(result =>
    result.status === 'scanned'
      ? { appraisal: resolveAppraisal(result.evidence, context), failureCode: null }
      : { appraisal: null, failureCode: result.code },
  );
}

/** Returns the flat record that the commands print and score. Null means unread. */
export function flattenAppraisal(appraisal: Appraisal | null) {
  const forms = getBundledCatalog().listForms(appraisal?.speciesId ?? '');
  return {
    dex: forms[0]?.dex ?? null,
    cp: appraisal?.cp ?? null,
    hp: appraisal?.hp ?? null,
    level: appraisal?.level ?? null,
    ivAtk: appraisal?.ivs?.ivAtk ?? null,
    ivDef: appraisal?.ivs?.ivDef ?? null,
    ivSta: appraisal?.ivs?.ivSta ?? null,
    caughtDate: appraisal?.caughtDate ?? null,
  };
}
