import { useTranslation } from 'react-i18next';
import type { Creature } from '../../../../domain/src';
import { showToast } from '../../../components/ui';
import { useServices } from '../../../services';
import { type Undo, useCollectionActions } from '../../../store/collection';

/** Collection actions that tell the player the outcome and resolve to whether they were stored. */
export function useCollectionEdits() {
  const { t } = useTranslation(['collection', 'common']);
  const { crashReporter } = useServices();
  const actions = useCollectionActions();

  function reportFailure(error: unknown) {
    crashReporter.reportError(error);
    showToast({ message: t('saveFailed'), tone: 'danger' });
  }

  async function reportOutcome(edit: Promise<Undo>, undoMessage?: string): Promise<boolean> {
    try {
      const undo = await edit;
      if (undoMessage) {
        const action = { label: t('common:undo'), onPress: () => undo().catch(reportFailure) };
        showToast({ message: undoMessage, tone: 'success', action });
      }
      return true;
    } catch (error) {
      reportFailure(error);
      return false;
    }
  }

  return {
    /** With `undoMessage`, a toast shows that message and offers undo. */
    saveCreatures: (creatures: readonly Creature[], undoMessage?: string) =>
      reportOutcome(actions.saveCreatures(creatures), undoMessage),
    deleteCreatures: (ids: readonly string[]) =>
      reportOutcome(actions.deleteCreatures(ids), t('deletion.done', { count: ids.length })),
  };
}
