import { useTranslation } from 'react-i18next';
import {
  Badge,
  Column,
  Row,
  Skeleton,
  SkeletonBlock,
  Text,
  Touchable,
} from '../../../components/ui';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { createStyles, spacing } from '../../../theme';
import type { Plan } from '../hooks/usePlans';

const MONTHS_PER_YEAR = 12;
const CARD_HEIGHT = 72;

interface PlanPickerProps {
  plans: Plan[];
  selectedPlan: Plan;
  onSelect(plan: Plan): void;
}

function calculateYearlySavingPercent(plans: Plan[]): number {
  const yearly = plans.find(({ period }) => period === 'yearly')?.price;
  const monthly = plans.find(({ period }) => period === 'monthly')?.price;
  return yearly && monthly ? Math.floor(100 * (1 - yearly / (monthly * MONTHS_PER_YEAR))) : 0;
}

export function PlanPicker({ plans, selectedPlan, onSelect }: PlanPickerProps) {
  const { t } = useTranslation('subscription');
  const styles = useStyles();
  const percent = calculateYearlySavingPercent(plans);
  // At half the width, a large price such as "R$ 109,90" would break within the number.
  const isStacked = useHasLargeText();
  const Group = isStacked ? Column : Row;
  return (
    <Group role="radiogroup" aria-label={t('plans.title')} gap="section" align="stretch">
      {plans.map(plan => (
        <Touchable
          key={plan.id}
          role="radio"
          aria-checked={plan.id === selectedPlan.id}
          onPress={() => onSelect(plan)}
          style={[
            styles.card,
            !isStacked && styles.halfWidthCard,
            plan.id === selectedPlan.id && styles.selectedCard,
          ]}
        >
          <Row wrap gap="xs" justify="space-between">
            <Text variant="secondary" color="secondary">
              {t(`plans.${plan.period}`)}
            </Text>
            {plan.period === 'yearly' && percent > 0 && (
              <Badge tone="success" label={t('plans.saving', { percent })} />
            )}
          </Row>
          <Text variant="figure">{plan.displayPrice}</Text>
        </Touchable>
      ))}
    </Group>
  );
}

export function PlanPickerSkeleton() {
  return (
    <Skeleton>
      <Row justify="space-between">
        <SkeletonBlock width="48.5%" height={CARD_HEIGHT} radius="card" />
        <SkeletonBlock width="48.5%" height={CARD_HEIGHT} radius="card" />
      </Row>
    </Skeleton>
  );
}

const useStyles = createStyles(({ colors, tones, radius, borderWidth }) => ({
  card: {
    minHeight: CARD_HEIGHT,
    justifyContent: 'space-between',
    gap: 2,
    padding: spacing.m,
    borderRadius: radius.card,
    borderWidth,
    borderColor: colors.border,
  },
  halfWidthCard: { flex: 1 },
  // The padding gives up what the border gains, so that the text does not move.
  selectedCard: {
    padding: spacing.m - 1,
    borderWidth: borderWidth + 1,
    borderColor: tones.accent.strong,
    backgroundColor: tones.accent.tint,
  },
}));
