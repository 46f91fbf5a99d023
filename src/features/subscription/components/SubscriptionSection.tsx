import CreditCard from 'lucide-react-native/icons/credit-card';
import Gem from 'lucide-react-native/icons/gem';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ScreenLinkRow } from '../../../components/ScreenLinkRow';
import { Badge, IconTile, ListRow, RowGroup, Section } from '../../../components/ui';
import { useIsSubscriber } from '../../../store/session';
import { useTheme } from '../../../theme';
import { useEntitlementText } from '../hooks/useEntitlementText';
import { usePurchaseActions } from '../hooks/usePurchaseActions';
import { OutcomeNotice } from './OutcomeNotice';

/** The Dexday Plus part of Settings. */
export function SubscriptionSection() {
  const { t } = useTranslation('subscription');
  const { tones } = useTheme();
  const isSubscriber = useIsSubscriber();
  const entitlementText = useEntitlementText();
  const { outcome, runningAction, restore, manage } = usePurchaseActions();

  return (
    <Section title={t('section')}>
      <RowGroup>
        <ScreenLinkRow
          leading={<IconTile icon={Gem} tone={tones.shadow} />}
          title={t('title')}
          titleAccessory={isSubscriber && <Badge tone="success" label={t('active')} />}
          subtitle={entitlementText ?? t('tagline')}
          screenName="Paywall"
        />
        {entitlementText !== undefined && (
          <ListRow leading={<IconTile icon={CreditCard} />} title={t('manage')} onPress={manage} />
        )}
        <ListRow
          leading={<IconTile icon={RotateCcw} />}
          title={t('restorePurchases')}
          trailing={runningAction ? <ActivityIndicator color={tones.accent.strong} /> : null}
          onPress={restore}
        />
      </RowGroup>
      {outcome && <OutcomeNotice outcome={outcome} />}
    </Section>
  );
}
