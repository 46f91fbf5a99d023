import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { Badge, IconTile, ListRow } from '../../../components/ui';
import { useAppNavigation } from '../../../navigation/types';
import { useIsSubscriber } from '../../../store/session';

export function WidgetsRow() {
  const { t } = useTranslation('widgets');
  const navigation = useAppNavigation();
  const isSubscriber = useIsSubscriber();
  return (
    <ListRow
      leading={<IconTile icon={LayoutDashboard} />}
      title={t('title')}
      titleAccessory={!isSubscriber && <Badge label={t('plusBadge')} tone="accent" icon={Lock} />}
      subtitle={t('summary')}
      onPress={() => navigation.navigate('Widgets')}
    />
  );
}
