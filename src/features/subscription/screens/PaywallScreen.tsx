import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlusPeriod } from '../../../../domain/src';
import { Button, type ButtonProps, Notice } from '../../../components/ui';
import type { ScreenProps } from '../../../navigation/types';
import { useIsSignedIn, useIsSubscriber } from '../../../store/session';
import { PaywallLayout } from '../components/PaywallLayout';
import { PlanPicker, PlanPickerSkeleton } from '../components/PlanPicker';
import { useEntitlementText } from '../hooks/useEntitlementText';
import { usePlans } from '../hooks/usePlans';
import { usePurchaseActions } from '../hooks/usePurchaseActions';

function StatusNotice({ isSubscriber, text }: { isSubscriber: boolean; text: string }) {
  const { t } = useTranslation('subscription');
  return isSubscriber ? (
    <Notice icon={BadgeCheck} message={t('youHavePlus')} detail={text} />
  ) : (
    <Notice icon={CalendarX} tone="warning" message={text} detail={t('subscribeAgain')} />
  );
}

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>) {
  const { t } = useTranslation(['subscription', 'common']);
  const isSignedIn = useIsSignedIn();
  const isSubscriber = useIsSubscriber();
  const entitlementText = useEntitlementText();
  const { plans, status, reload } = usePlans();
  const { outcome, runningAction, buy, restore, manage } = usePurchaseActions();
  const [period, setPeriod] = useState<PlusPeriod>('yearly');
  const plan = plans.find(candidate => candidate.period === period) ?? plans[0];
  const plansFailure =
    isSubscriber || status === 'ready' || status === 'loading' ? undefined : status;

  function getMainAction(): ButtonProps {
    if (isSubscriber) {
      return { label: t('common:done'), onPress: () => navigation.goBack() };
    }
    if (plansFailure) {
      return { label: t('common:retry'), variant: 'secondary', onPress: reload };
    }
    return {
      label: t(isSignedIn ? 'subscribe' : 'signInToSubscribe'),
      isDisabled: plan === undefined,
      isLoading: runningAction === 'buy',
      onPress: () => plan && buy(plan.id),
    };
  }

  return (
    <PaywallLayout
      statusNotice={
        entitlementText && <StatusNotice isSubscriber={isSubscriber} text={entitlementText} />
      }
      outcome={outcome ?? plansFailure}
      priceTerms={
        plan && !isSubscriber
          ? t(`renewal.${plan.period}`, { price: plan.displayPrice })
          : undefined
      }
      action={getMainAction()}
      isRestoring={runningAction === 'restore'}
      onRestore={restore}
    >
      {!isSubscriber && status === 'loading' && <PlanPickerSkeleton />}
      {!isSubscriber && plan && (
        <PlanPicker
          plans={plans}
          selectedPlan={plan}
          onSelect={selection => setPeriod(selection.period)}
        />
      )}
      {entitlementText && <Button isCompact variant="text" label={t('manage')} onPress={manage} />}
    </PaywallLayout>
  );
}
