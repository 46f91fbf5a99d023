import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { ScreenLinkRow } from '../../../components/ScreenLinkRow';
import { Badge, IconTile } from '../../../components/ui';
import { useIsSubscriber } from '../../../store/session';

export function WidgetsRow() {
  const { t } = useTranslation('widgets');
  const isSubscriber = useIsSubscriber();
  return (
    <ScreenLinkRow
      leading={<IconTile icon={LayoutDashboard} />}
      title={t('title')}
      titleAccessory={!isSubscriber && <Badge label={t('plusBadge')} tone="accent" icon={Lock} />}
      subtitle={t('summary')}
      screenName="Widgets"
    />
  );
}
