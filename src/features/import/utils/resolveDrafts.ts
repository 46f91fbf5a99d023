import {
  type Appraisal,
  type AppraisalContext,
  type ImportItem,
  resolveAppraisal,
} from '../../../../domain/src';
import type { ImportDraft } from '../store/batchStore';
import type { ScannedScreenshot } from './scanScreenshot';

export interface ResolvedDraft {
  draft: ImportDraft;
  scan: ScannedScreenshot;
  /** The values with the player's answers. */
  appraisal: Appraisal;
  /** Whether the scan alone left a field unread. */
  needsReview: boolean;
}

/** Resolves the drafts whose scan succeeded. */
export function resolveDrafts(
  drafts: readonly ImportDraft[],
  context: AppraisalContext,
): ResolvedDraft[] {
  return drafts.flatMap(draft => {
    const scan = draft.result;
    if (scan?.status !== 'scanned') {
      return [];
    }
    const needsReview = resolveAppraisal(scan.evidence, context).unreadFields.length > 0;
    return [
      {
        draft,
        scan,
        appraisal: resolveAppraisal(scan.evidence, context, draft.answers),
        needsReview,
      },
    ];
  });
}

/** A draft without a species cannot be saved, so it gives no item. */
export function listImportItems(resolvedDrafts: readonly ResolvedDraft[]): ImportItem[] {
  return resolvedDrafts.flatMap(({ draft: { id, megaScreenshotUri }, appraisal }) => {
    const { speciesId } = appraisal;
    return speciesId === null
      ? []
      : [{ id, megaScreenshotUri, appraisal: { ...appraisal, speciesId } }];
  });
}
