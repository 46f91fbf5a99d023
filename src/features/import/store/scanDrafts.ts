import { type Catalog, resolveAppraisal } from '../../../../domain/src';
import { getCatalogStore } from '../../../catalog';
import { memoizeByServices, type Services } from '../../../services';
import { copyScreenshot } from '../utils/copyScreenshot';
import { type ScannedScreenshot, scanScreenshot } from '../utils/scanScreenshot';
import { getBatchStore, type ImportDraft, updateDraft } from './batchStore';

const getScanState = memoizeByServices(() => ({ isRunning: false }));

function mayShowMega({ evidence }: ScannedScreenshot, catalog: Catalog): boolean {
  const dateless = { ...evidence, printedDate: null };
  const { canBeMega, unreadFields } = resolveAppraisal(dateless, {
    catalog,
    dateOrder: null,
    today: '',
  });
  // An answer in review can still reveal a Mega.
  return canBeMega || unreadFields.some(field => field !== 'caughtDate' && field !== 'form');
}

async function scanDraft(
  services: Services,
  { imageUri }: ImportDraft,
): Promise<Partial<ImportDraft>> {
  const { catalog } = getCatalogStore(services).getState();
  const result = await scanScreenshot(imageUri, services, catalog);
  if (result.status === 'failed' || !mayShowMega(result, catalog)) {
    return { result };
  }
  try {
    return {
      result,
      megaScreenshotUri: await copyScreenshot(services, imageUri, result.keepRegion),
    };
  } catch (error) {
    services.crashReporter.reportError(error);
    return { result: { status: 'failed', code: 'recognition_failed' } };
  }
}

/** Scans the waiting drafts one at a time, so that memory holds one image. */
export async function scanDrafts(services: Services): Promise<void> {
  const state = getScanState(services);
  const findWaitingDraft = () =>
    getBatchStore(services)
      .getState()
      .drafts.find(draft => draft.result === null);
  if (state.isRunning) {
    return;
  }
  state.isRunning = true;
  try {
    for (let draft = findWaitingDraft(); draft; draft = findWaitingDraft()) {
      updateDraft(services, draft.id, await scanDraft(services, draft));
    }
  } finally {
    state.isRunning = false;
  }
}
