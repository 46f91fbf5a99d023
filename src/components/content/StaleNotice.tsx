import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ContentState } from '../../api';
import { spacing } from '../../theme';
import { Notice } from '../ui';
import { useLastUpdatedText } from './useLastUpdatedText';

/** Says that a refresh failed, and whether the saved copy is on screen. Otherwise renders nothing. */
export function StaleNotice({ content }: { content: ContentState }) {
  const { t } = useTranslation();
  const lastUpdatedText = useLastUpdatedText(content);
  if (!content.failure) {
    return null;
  }
  const isOffline = content.failure === 'offline';
  const hasSavedCopy = content.updatedAtMs !== undefined;
  const failureKey = isOffline ? 'needsConnection' : 'loadFailed';
  return (
    <View style={styles.container}>
      <Notice
        tone="warning"
        icon={isOffline ? WifiOff : CloudAlert}
        message={t(hasSavedCopy ? `stale.${content.failure}` : `${failureKey}.title`)}
        detail={hasSavedCopy ? lastUpdatedText : t(`${failureKey}.message`)}
        actionIcon={RotateCw}
        onPress={isOffline ? undefined : content.refresh}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.l, paddingVertical: spacing.section },
});
