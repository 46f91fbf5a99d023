import {
  inferDateOrder,
  type AppraisalContext,
  type Catalog,
} from '../../../../domain/src/index.ts';
import type { ScanResult } from './scanScreenshot';

/** Returns the context for `resolveAppraisal`. The date order needs the whole batch. */
export function createBatchContext(
  results: readonly ScanResult[],
  { catalog, region, today }: { catalog: Catalog; region: string; today: string },
): AppraisalContext {
  const dates = results.map(result =>
    result.status === 'scanned' ? result.evidence.printedDate : null,
  );
  return { catalog, today, dateOrder: inferDateOrder(dates, region) };
}
