import type { TierGroup } from '../../../../domain/src';
import { Row, Section } from '../../../components/ui';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useBossTexts } from '../hooks/useBossTexts';
import { BossCard, type BossCardLayout } from './BossCard';

interface TierSectionProps extends TierGroup {
  nowMs: number;
  onOpen(bossId: string): void;
}

export function TierSection({ tier, bosses, nowMs, onOpen }: TierSectionProps) {
  const { getTierLabel, describeAvailability } = useBossTexts();
  const hasLargeText = useHasLargeText();
  const availabilities = bosses.map(boss => describeAvailability(boss, nowMs));
  const hasSharedEnd = new Set(availabilities).size === 1;

  function getLayout(index: number): BossCardLayout {
    if (hasLargeText) {
      return 'full';
    }
    const isUnpaired = index === bosses.length - 1 && index % 2 === 0;
    return isUnpaired ? 'horizontal' : 'half';
  }

  return (
    <Section title={getTierLabel(tier)} detail={hasSharedEnd ? availabilities[0] : undefined}>
      <Row wrap align="stretch" gap="section">
        {bosses.map((boss, index) => (
          <BossCard
            key={boss.id}
            boss={boss}
            layout={getLayout(index)}
            availability={hasSharedEnd ? undefined : availabilities[index]}
            onPress={() => onOpen(boss.id)}
          />
        ))}
      </Row>
    </Section>
  );
}
