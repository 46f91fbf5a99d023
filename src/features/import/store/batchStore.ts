import type { AppraisalAnswers, Creature, MatchDecisions } from '../../../../domain/src';
import { memoizeByServices, type Services } from '../../../services';
import { createPersistedStore } from '../../../storage/createPersistedStore';
import type { ScanResult } from '../utils/scanScreenshot';

/** What a screenshot cannot show, and the player can set in the summary. */
export type DraftEdits = Partial<Pick<Creature, 'form' | 'fast' | 'charged' | 'status'>>;

export interface ImportDraft {
  id: string;
  /** The picker's temporary file. It shows the catch location, so no permanent copy is made. */
  imageUri: string;
  /** Null until the image has been scanned. */
  result: ScanResult | null;
  /** The permanent copy without the speech bubble, if the screenshot can show a Mega. */
  megaScreenshotUri?: string;
  answers: AppraisalAnswers;
  /** The player chose to fill in the remaining fields later. */
  isDeferred: boolean;
  edits: DraftEdits;
}

export interface ImportBatch {
  drafts: ImportDraft[];
  decisions: MatchDecisions;
}

const EMPTY_BATCH: ImportBatch = { drafts: [], decisions: {} };

/** The import in progress. It is stored after each step, so it survives the app being killed. */
export const getBatchStore = memoizeByServices(services =>
  createPersistedStore(services, 'importBatch', EMPTY_BATCH),
);

export function updateDraft(services: Services, id: string, changes: Partial<ImportDraft>): void {
  getBatchStore(services).setState(({ drafts }) => ({
    drafts: drafts.map(draft => (draft.id === id ? { ...draft, ...changes } : draft)),
  }));
}

/** Removes the drafts that `shouldRemove` selects, with their temporary files. */
export function removeDrafts(
  services: Services,
  shouldRemove: (draft: ImportDraft) => boolean = () => true,
): void {
  const store = getBatchStore(services);
  const { drafts } = store.getState();
  store.setState({ drafts: drafts.filter(draft => !shouldRemove(draft)), decisions: {} });
  for (const { imageUri } of drafts.filter(shouldRemove)) {
    // The system may already have cleared its cache.
    services.files.deleteFile(imageUri).catch(() => {});
  }
}

/** Returns the permanent files of drafts, which no creature references yet. */
export async function listDraftScreenshotUris(services: Services): Promise<string[]> {
  const store = getBatchStore(services);
  await store.loaded;
  return store.getState().drafts.flatMap(draft => draft.megaScreenshotUri ?? []);
}
