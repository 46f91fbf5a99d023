import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../ui';

interface LoadFailureProps {
  failure: 'offline' | 'error';
  isRetrying?: boolean;
  onRetry(): void;
}

/** Stands in for content that could not be loaded and has no saved copy. */
export function LoadFailure({ failure, isRetrying, onRetry }: LoadFailureProps) {
  const { t } = useTranslation();
  const isOffline = failure === 'offline';
  const textKey = isOffline ? 'needsConnection' : 'loadFailed';
  return (
    <EmptyState
      icon={isOffline ? WifiOff : CloudAlert}
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`)}
    >
      <Button
        variant="secondary"
        label={t('retry')}
        isLoading={isRetrying}
        onPress={() => onRetry()}
      />
    </EmptyState>
  );
}
