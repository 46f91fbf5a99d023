import { useTranslation } from 'react-i18next';
import { Screen, StackHeader } from '../../../components/ui';

export function AssistantScreen() {
  const { t } = useTranslation('assistant');
  return <Screen isPlain header={<StackHeader title={t('title')} />} />;
}
