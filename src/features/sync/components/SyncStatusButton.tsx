import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/ui';
import { useServices } from '../../../services';
import { getSyncEngine } from '../engine/SyncEngine';
import { useOwnerQuestion } from '../hooks/useOwnerQuestion';
import { useSyncStatus } from '../hooks/useSyncStatus';
import { STATUS_STYLES } from '../utils/statusStyles';
import { SyncStatusSheet } from './SyncStatusSheet';

/** Shows the sync state in a header, and syncs when its screen comes into view. */
export function SyncStatusButton() {
  const { t } = useTranslation('sync');
  const engine = getSyncEngine(useServices());
  const { status } = useSyncStatus();
  const ownerQuestion = useOwnerQuestion();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  useFocusEffect(useCallback(() => void engine.sync(), [engine]));

  return (
    <>
      <IconButton
        icon={STATUS_STYLES[status].icon}
        color={STATUS_STYLES[status].tone}
        label={t('buttonLabel', { status: t(`status.${status}.title`) })}
        onPress={status === 'otherOwner' ? ownerQuestion.open : () => setIsSheetOpen(true)}
      />
      <SyncStatusSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
