import { useStore } from 'zustand';
import { memoizeByServices, useServices } from '../../../services';
import { createPersistedStore } from '../../../storage/createPersistedStore';

const getCopiedCodesStore = memoizeByServices(services =>
  createPersistedStore<{ codes: string[] }>(services, 'copiedPromoCodes', { codes: [] }),
);

export function useCopiedCodes() {
  const store = getCopiedCodesStore(useServices());
  return {
    copiedCodes: useStore(store, state => state.codes),
    markCopied: (code: string) =>
      store.setState(({ codes }) => ({ codes: [...new Set([...codes, code])] })),
  };
}
