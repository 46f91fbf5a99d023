import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Sheet, type SheetProps, showToast, Text } from '../../../components/ui';
import { useServices } from '../../../services';
import { useCollectionStatus } from '../../../store/collection';
import { getSyncEngine } from '../engine/SyncEngine';
import { useUnsyncedCount } from '../hooks/useUnsyncedCount';

interface SignOutSheetProps extends SheetProps {
  onSignOut(): Promise<void>;
}

/** Warns about unsynced changes and asks whether the collection stays on the phone. */
export function SignOutSheet({ onSignOut, ...sheetProps }: SignOutSheetProps) {
  const { t } = useTranslation(['sync', 'common']);
  const engine = getSyncEngine(useServices());
  const unsyncedCount = useUnsyncedCount();
  // The unsynced changes of a collection that has not loaded are unknown.
  const canRemove = useCollectionStatus().status === 'loaded';

  async function confirmSignOut(collectionChoice: 'keep' | 'remove') {
    // The buttons stay on screen while the sheet slides out.
    if (!sheetProps.isOpen) {
      return;
    }
    sheetProps.onClose();
    // The session ends first, or the engine would download the collection again.
    await onSignOut();
    if (collectionChoice === 'remove') {
      await engine
        .removeCollection()
        .catch(() => showToast({ tone: 'danger', message: t('signOut.removalFailed') }));
    }
  }

  return (
    <Sheet {...sheetProps}>
      <Text color="secondary">{t('signOut.message')}</Text>
      {unsyncedCount > 0 && (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          message={t('signOut.unsynced', { count: unsyncedCount })}
          detail={t('signOut.unsyncedDetail')}
        />
      )}
      <Button label={t('signOut.keep')} onPress={() => confirmSignOut('keep')} />
      <Button
        variant="danger"
        label={t('signOut.remove')}
        isDisabled={!canRemove}
        onPress={() => confirmSignOut('remove')}
      />
      <Button variant="text" label={t('common:cancel')} onPress={sheetProps.onClose} />
    </Sheet>
  );
}
