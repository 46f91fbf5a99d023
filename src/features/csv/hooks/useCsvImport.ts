import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Creature } from '../../../../domain/src';
import { useCatalog } from '../../../catalog';
import { showToast } from '../../../components/ui';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { useServices } from '../../../services';
import type { PickedDocument } from '../../../services/documentPicker';
import { getCollectionStore, type Undo, useCollectionActions } from '../../../store/collection';
import {
  assertCsvSize,
  CsvError,
  type CsvProblem,
  type DateOrder,
  type ImportPlan,
  prepareImport,
} from '../utils';

export type ImportProblem =
  Exclude<CsvProblem, { code: 'cancelled' | 'ambiguous_dates' }> | { code: 'unreadable' };

interface ImportSource {
  file: PickedDocument;
  dateOrder?: DateOrder;
}

export type ImportState =
  | { step: 'start' }
  | { step: 'reading'; source: ImportSource; fraction: number }
  | { step: 'dateOrder'; source: ImportSource; sampleDate: string }
  | { step: 'failed'; problem: ImportProblem }
  | { step: 'summary'; source: ImportSource; plan: ImportPlan }
  | { step: 'saved'; plan: ImportPlan; undo: Undo };

const START: ImportState = { step: 'start' };
const UNREADABLE: ImportState = { step: 'failed', problem: { code: 'unreadable' } };

function getFailureState(error: unknown, source: ImportSource): ImportState {
  if (!(error instanceof CsvError)) {
    return UNREADABLE;
  }
  const { problem } = error;
  switch (problem.code) {
    case 'cancelled':
      return START;
    case 'ambiguous_dates':
      return { step: 'dateOrder', source, sampleDate: problem.value };
    default:
      return { step: 'failed', problem };
  }
}

/** True when a creature that `plan` updates was edited, synced or deleted after planning. */
function isPlanStale(plan: ImportPlan, creatures: readonly Creature[]): boolean {
  const currentCreatures = new Set(creatures);
  return plan.updated.some(({ before }) => !currentCreatures.has(before));
}

export function useCsvImport() {
  const { t } = useTranslation(['csv', 'collection']);
  const services = useServices();
  const { clock, crashReporter, documentPicker, files, randomIds } = services;
  const catalog = useCatalog();
  const { saveCreatures } = useCollectionActions();
  const [state, setState] = useState<ImportState>(START);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const loadCreatures = async () => (await getCollectionStore(services).load()).listCreatures();

  async function readSource(source: ImportSource) {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const setStateUnlessAborted = (nextState: ImportState) => signal.aborted || setState(nextState);
    try {
      assertCsvSize(source.file.byteCount);
      setState({ step: 'reading', source, fraction: 0 });
      const text = await files.readText(source.file.uri);
      const plan = await prepareImport(text, catalog, await loadCreatures(), {
        dateOrder: source.dateOrder,
        nowMs: clock.getNowMs(),
        createId: () => randomIds.generateUuid(),
        signal,
        onProgress: fraction => setStateUnlessAborted({ step: 'reading', source, fraction }),
      });
      setStateUnlessAborted({ step: 'summary', source, plan });
    } catch (error) {
      setStateUnlessAborted(getFailureState(error, source));
    }
  }

  const picking = useExclusiveAction(async () => {
    try {
      const file = await documentPicker.pickDocument();
      if (file) {
        void readSource({ file });
      }
    } catch {
      setState(UNREADABLE);
    }
  });

  const writing = useExclusiveAction((write: () => Promise<void>) =>
    write().catch(error => {
      crashReporter.reportError(error);
      showToast({ message: t('collection:saveFailed'), tone: 'danger' });
    }),
  );

  async function savePlan(source: ImportSource, plan: ImportPlan) {
    if (isPlanStale(plan, await loadCreatures())) {
      showToast({ message: t('summary.stale') });
      await readSource(source);
      return;
    }
    const undo = await saveCreatures([...plan.added, ...plan.updated.map(({ after }) => after)]);
    setState({ step: 'saved', plan, undo });
  }

  async function undoImport(undo: Undo) {
    await undo();
    setState(START);
    showToast({ message: t('saved.undone'), tone: 'success' });
  }

  return {
    state,
    isWriting: writing.isRunning,
    pickFile: () => picking.run(),
    readSource,
    cancelImport() {
      controllerRef.current?.abort();
      setState(START);
    },
    savePlan: (source: ImportSource, plan: ImportPlan) => writing.run(() => savePlan(source, plan)),
    undoImport: (undo: Undo) => writing.run(() => undoImport(undo)),
  };
}
