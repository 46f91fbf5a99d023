import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ContentState } from '../../api';
import { spacing } from '../../theme';
import { Notice } from '../ui';
import { useLastUpdatedText } from './useLastUpdatedText';

/** Says that the saved copy is on screen because a refresh failed. Otherwise renders nothing. */
export function StaleNotice({ content }: { content: ContentState }) {
  const { t } = useTranslation();
  const lastUpdatedText = useLastUpdatedText(content);
  if (!content.failure) {
    return null;
  }
  const isOffline = content.failure === 'offline';
  return (
    <View style={styles.container}>
      <Notice
        tone="warning"
        icon={isOffline ? WifiOff : CloudAlert}
        message={t(`stale.${content.failure}`)}
        detail={lastUpdatedText}
        onPress={isOffline ? undefined : content.refresh}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.l, paddingVertical: spacing.section },
});
