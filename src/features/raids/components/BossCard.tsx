import { useTranslation } from 'react-i18next';
import { getCatchEncounter, type RaidBoss } from '../../../../domain/src';
import { useCatalog, useGameNames } from '../../../catalog';
import { CreatureTile } from '../../../components/creature';
import { Badge, Card, Column, Row, Text } from '../../../components/ui';
import { useOpenDetailParams } from '../../../navigation/OpenDetailContext';
import { createStyles, spacing } from '../../../theme';
import { useBossTexts } from '../hooks/useBossTexts';
import { BossTypes } from './BossTypes';

interface BossCardProps {
  boss: RaidBoss;
  /** Fills its row, with the artwork beside the text. */
  isWide: boolean;
  availability?: string;
  onPress(): void;
}

export function BossCard({ boss, isWide, availability, onPress }: BossCardProps) {
  const { t } = useTranslation(['raids', 'common']);
  const { getSpeciesName } = useGameNames();
  const { formatCpRange } = useBossTexts();
  const encounter = getCatchEncounter(useCatalog(), boss);
  const styles = useStyles();
  const isOpen = useOpenDetailParams('BossDetail')?.bossId === boss.id;
  return (
    <Card
      onPress={onPress}
      style={[styles.card, isWide && styles.wideCard, isOpen && styles.openCard]}
    >
      <CreatureTile
        species={boss}
        size={isWide ? 80 : 98}
        isFullWidth={!isWide}
        canBeShiny={boss.shiny}
      />
      <Column gap="xs" fill={isWide}>
        <Row wrap gap="xs" justify="space-between">
          <Text variant="item" style={styles.name}>
            {getSpeciesName(boss)}
          </Text>
          <BossTypes boss={boss} />
        </Row>
        {encounter && (
          <Text variant="secondary" color="secondary">
            {t('cp', { value: formatCpRange(encounter.cpRange) })}
          </Text>
        )}
        {availability !== undefined && (
          <Text variant="caption" color="secondary">
            {availability}
          </Text>
        )}
        {boss.shadow && (
          <Row>
            <Badge tone="shadow" label={t('common:status.shadow')} />
          </Row>
        )}
      </Column>
    </Card>
  );
}

const useStyles = createStyles(({ tones }) => ({
  card: { flexGrow: 1, flexBasis: '40%', padding: spacing.section },
  wideCard: { flexBasis: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.m },
  openCard: { borderColor: tones.accent.strong, backgroundColor: tones.accent.tint },
  name: { flexShrink: 1 },
}));
