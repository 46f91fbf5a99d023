import { useTranslation } from 'react-i18next';
import { showToast } from '../components/ui';
import { useServices } from '../services';

export function useCopyText(): (text: string, confirmation?: string) => void {
  const { clipboard } = useServices();
  const { t } = useTranslation();
  return (text, confirmation = t('copied')) => {
    clipboard.writeText(text);
    showToast({ message: confirmation, tone: 'success' });
  };
}
