import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Notice, showToast } from '../../../components/ui';
import { useServices } from '../../../services';
import { getCollectionStore, useCollectionState } from '../../../store/collection';

/** Reports the stored records that could not be read, until they are restored or dismissed. */
export function CorruptRecordsNotice() {
  const { t } = useTranslation('sync');
  const store = getCollectionStore(useServices());
  const count = useCollectionState(({ index }) => index?.corruptIds.size ?? 0);

  function removeCorruptRecords() {
    // The metadata holds the reset cursor, by which a later sync can still restore them.
    store
      .commit(({ corruptIds, metadata }) => ({ removedIds: [...corruptIds], metadata }))
      .catch(() => showToast({ tone: 'danger', message: t('changeFailed') }));
  }

  return count === 0 ? null : (
    <Notice
      tone="warning"
      icon={TriangleAlert}
      message={t('corrupt.message', { count })}
      detail={t('corrupt.detail')}
      onPress={removeCorruptRecords}
    />
  );
}
