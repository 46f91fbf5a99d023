import Gem from 'lucide-react-native/icons/gem';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import {
  ActionButtons,
  type ButtonProps,
  Column,
  HeroScreen,
  Icon,
  Text,
  type TextColor,
  getTextColor,
  Touchable,
} from '../../../components/ui';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, spacing, useTheme } from '../../../theme';
import type { PurchaseOutcome } from '../utils/purchaseFlows';
import { BenefitList } from './BenefitList';
import { LegalLinks } from './LegalLinks';
import { OutcomeNotice } from './OutcomeNotice';

interface PaywallLayoutProps {
  /** Shown above the benefits, for a current or a former subscriber. */
  statusNotice: ReactNode;
  outcome: PurchaseOutcome | undefined;
  /** Shown beside the action, because the plans can be out of view on a small screen. */
  priceTerms: string | undefined;
  action: ButtonProps;
  isRestoring: boolean;
  onRestore(): void;
}

/** `children` go between the benefits and the legal links. */
export function PaywallLayout({
  statusNotice,
  outcome,
  priceTerms,
  action,
  isRestoring,
  onRestore,
  children,
}: PropsWithChildren<PaywallLayoutProps>) {
  const { t } = useTranslation('subscription');
  const theme = useTheme();

  const renderRestoreButton = (color: TextColor) => (
    <Touchable aria-busy={isRestoring} onPress={onRestore} style={styles.restoreButton}>
      {isRestoring && <ActivityIndicator aria-hidden color={getTextColor(theme, color)} />}
      <Text variant="item" color={color} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {t('restore')}
      </Text>
    </Touchable>
  );

  return (
    <HeroScreen
      isPlain
      title={t('title')}
      gradient={theme.accentGradient}
      renderHeaderActions={renderRestoreButton}
      artwork={
        <View style={styles.artwork}>
          <Icon icon={Gem} size={60} color="onHero" />
        </View>
      }
      heroContent={
        <Column gap="xs">
          <Text variant="title" role="heading" color="onHero">
            {t('title')}
          </Text>
          <Text variant="secondary" color="onHero">
            {t('tagline')}
          </Text>
        </Column>
      }
      actions={
        <Column gap="section">
          {outcome && <OutcomeNotice outcome={outcome} />}
          {priceTerms !== undefined && (
            <Text variant="caption" color="secondary" align="center">
              {priceTerms}
            </Text>
          )}
          <ActionButtons primary={action} />
        </Column>
      }
    >
      <View style={styles.content}>
        {statusNotice}
        <BenefitList />
        {children}
        <LegalLinks />
      </View>
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  restoreButton: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.s,
    paddingHorizontal: spacing.section,
  },
  // Centres the icon on the rings of the hero's background.
  artwork: { marginRight: 42, marginBottom: 42 },
  content: { gap: spacing.s, paddingHorizontal: spacing.l, paddingTop: spacing.m },
});
