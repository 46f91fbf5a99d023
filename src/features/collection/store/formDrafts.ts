import { memoizeByServices, type Services } from '../../../services';
import { createPersistedStore } from '../../../storage/createPersistedStore';
import type { FormEdits } from '../utils/formEdits';

/** A draft holds only edits, so restoring it keeps what a sync changed in the other fields. */
export const getFormDraftStore = memoizeByServices(services =>
  createPersistedStore<{ drafts: Record<string, FormEdits> }>(services, 'creatureFormDrafts', {
    drafts: {},
  }),
);

/** An undefined `creatureId` is the form of a new creature. */
const getDraftKey = (creatureId: string | undefined) => creatureId ?? 'new';

export function findFormDraft(services: Services, creatureId?: string): FormEdits | undefined {
  return getFormDraftStore(services).getState().drafts[getDraftKey(creatureId)];
}

/** Empty `edits` remove the draft. */
export function saveFormDraft(
  services: Services,
  creatureId: string | undefined,
  edits: FormEdits,
): void {
  getFormDraftStore(services).setState(({ drafts }) => {
    const entries = Object.entries({ ...drafts, [getDraftKey(creatureId)]: edits });
    return {
      drafts: Object.fromEntries(entries.filter(([, draft]) => Object.keys(draft).length > 0)),
    };
  });
}

export function removeFormDraft(services: Services, creatureId?: string): void {
  saveFormDraft(services, creatureId, {});
}
