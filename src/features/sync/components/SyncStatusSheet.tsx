import { useTranslation } from 'react-i18next';
import { useLastUpdatedText } from '../../../components/content';
import { Button, Notice, Sheet, type SheetProps, Text } from '../../../components/ui';
import { useAppNavigation } from '../../../navigation/types';
import { useServices } from '../../../services';
import { getSyncEngine } from '../engine/SyncEngine';
import { useSyncStatus } from '../hooks/useSyncStatus';
import { STATUS_STYLES } from '../utils/statusStyles';

export function SyncStatusSheet({ isOpen, onClose }: Omit<SheetProps, 'title'>) {
  const { t } = useTranslation(['sync', 'common']);
  const navigation = useAppNavigation();
  const engine = getSyncEngine(useServices());
  const { status, isSyncing, syncedAtMs, pendingCount, rejectedCount, refusedScreenshotCount } =
    useSyncStatus();
  const lastUpdatedText = useLastUpdatedText({ updatedAtMs: syncedAtMs });
  const isSignedIn = status !== 'signedOut';
  const hasPendingChanges = isSignedIn && pendingCount > 0;

  function openSignIn() {
    onClose();
    navigation.navigate('SignIn');
  }

  return (
    <Sheet isOpen={isOpen} title={t('title')} onClose={onClose}>
      <Notice
        {...STATUS_STYLES[status]}
        message={t(`status.${status}.title`)}
        detail={hasPendingChanges ? t('pending', { count: pendingCount }) : lastUpdatedText}
      />
      <Text color="secondary">{t(`status.${status}.message`)}</Text>
      {isSignedIn && rejectedCount > 0 && <Text>{t('rejected', { count: rejectedCount })}</Text>}
      {isSignedIn && refusedScreenshotCount > 0 && (
        <Text>{t('refusedScreenshots', { count: refusedScreenshotCount })}</Text>
      )}
      {isSignedIn ? (
        <Button
          label={t('syncNow')}
          isLoading={isSyncing || status === 'syncing'}
          onPress={() => void engine.retryAll()}
        />
      ) : (
        <Button label={t('common:signIn')} onPress={openSignIn} />
      )}
    </Sheet>
  );
}
