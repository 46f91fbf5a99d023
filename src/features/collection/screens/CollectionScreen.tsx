import { useTranslation } from 'react-i18next';
import { Screen, TabHeader } from '../../../components/ui';

export function CollectionScreen() {
  const { t } = useTranslation();
  return <Screen header={<TabHeader title={t('tabs.collection')} />} />;
}
