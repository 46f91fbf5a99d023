import { useTranslation } from 'react-i18next';
import { showToast } from '../components/ui';
import { useServices } from '../services';

export function useShareText(): (text: string) => Promise<void> {
  const { sharing } = useServices();
  const { t } = useTranslation();
  return text =>
    sharing.shareText(text).catch(() => showToast({ message: t('shareFailed'), tone: 'danger' }));
}
