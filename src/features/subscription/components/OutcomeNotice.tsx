import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import Store from 'lucide-react-native/icons/store';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { type IconComponent, Notice } from '../../../components/ui';
import type { ToneName } from '../../../theme';
import type { PurchaseOutcome } from '../utils/purchaseFlows';

const APPEARANCES: Record<PurchaseOutcome, { icon: IconComponent; tone: ToneName }> = {
  purchased: { icon: CircleCheck, tone: 'success' },
  restored: { icon: CircleCheck, tone: 'success' },
  pending: { icon: Hourglass, tone: 'warning' },
  unconfirmed: { icon: Hourglass, tone: 'warning' },
  cancelled: { icon: Info, tone: 'neutral' },
  nothingToRestore: { icon: Info, tone: 'neutral' },
  expired: { icon: Info, tone: 'warning' },
  inUse: { icon: CircleAlert, tone: 'warning' },
  offline: { icon: WifiOff, tone: 'warning' },
  storeUnavailable: { icon: Store, tone: 'warning' },
  failed: { icon: CircleAlert, tone: 'danger' },
  rejected: { icon: CircleAlert, tone: 'danger' },
};

export function OutcomeNotice({ outcome }: { outcome: PurchaseOutcome }) {
  const { t } = useTranslation(['subscription', 'common']);
  const message =
    outcome === 'offline' ? t('common:needsConnection.title') : t(`outcomes.${outcome}`);
  return <Notice {...APPEARANCES[outcome]} message={message} />;
}
