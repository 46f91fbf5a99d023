import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useCatalog } from '../../../catalog';
import { useDeviceLocale } from '../../../hooks/useDeviceLocale';
import { useServices } from '../../../services';
import { useToday } from '../../collection';
import { getBatchStore } from '../store/batchStore';
import { scanDrafts } from '../store/scanDrafts';
import { createBatchContext } from '../utils/createBatchContext';
import { resolveDrafts } from '../utils/resolveDrafts';

/** Returns the import in progress, and scans whatever of it is still waiting. */
export function useImportBatch() {
  const services = useServices();
  const { drafts, decisions } = useStore(getBatchStore(services));
  const catalog = useCatalog();
  const { region } = useDeviceLocale();
  const today = useToday();
  const isScanning = drafts.some(draft => draft.result === null);

  useEffect(() => {
    if (isScanning) {
      scanDrafts(services).catch(services.crashReporter.reportError);
    }
  }, [isScanning, services]);

  const resolvedDrafts = useMemo(() => {
    const results = drafts.flatMap(draft => draft.result ?? []);
    return resolveDrafts(drafts, createBatchContext(results, { catalog, region, today }));
  }, [drafts, catalog, region, today]);

  return { drafts, decisions, resolvedDrafts, isScanning };
}

export type ImportBatchState = ReturnType<typeof useImportBatch>;
