import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice, showToast } from '../../../components/ui';
import { useServices } from '../../../services';
import { getCollectionStore, useCollectionState } from '../../../store/collection';
import { spacing } from '../../../theme';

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
    <View style={styles.container}>
      <Notice
        actionIcon={X}
        tone="warning"
        icon={TriangleAlert}
        message={t('corrupt.message', { count })}
        detail={t('corrupt.detail')}
        onPress={removeCorruptRecords}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingBottom: spacing.s } });
