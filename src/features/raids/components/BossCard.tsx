import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getCatchEncounter, listBoostingWeathers, type RaidBoss } from '../../../../domain/src';
import { useCatalog, useGameNames } from '../../../catalog';
import { CreatureTile } from '../../../components/creature';
import { Badge, Card, Column, Icon, Row, Text } from '../../../components/ui';
import { useOpenDetailParams } from '../../../navigation/OpenDetailContext';
import { spacing } from '../../../theme';
import { useBossTexts } from '../hooks/useBossTexts';
import { WEATHER_ICONS } from '../utils/weatherIcons';
import { BossTypes } from './BossTypes';

/** The catch CP, and below it the boosted CP with the weathers that give it. */
function CatchCpLines({ boss }: { boss: RaidBoss }) {
  const { t } = useTranslation('raids');
  const { getWeatherName } = useGameNames();
  const { formatCpRange } = useBossTexts();
  const encounter = getCatchEncounter(useCatalog(), boss);
  if (!encounter) {
    return null;
  }
  const { species, cpRange, boostedCpRange } = encounter;
  return (
    <View>
      <Text variant="secondary" color="secondary">
        {t('cp', { value: formatCpRange(cpRange) })}
      </Text>
      {boostedCpRange && (
        <Row wrap gap="xs">
          <Text variant="secondary" color="secondary">
            {t('cp', { value: formatCpRange(boostedCpRange) })}
          </Text>
          <Row style={styles.weathers}>
            {listBoostingWeathers(species.types).map(weather => (
              <Icon
                key={weather}
                icon={WEATHER_ICONS[weather]}
                size={14}
                color="accent"
                label={getWeatherName(weather)}
              />
            ))}
          </Row>
        </Row>
      )}
    </View>
  );
}

/** `half` shares its row with another card, and `horizontal` has the artwork beside the text. */
export type BossCardLayout = 'half' | 'full' | 'horizontal';

interface BossCardProps {
  boss: RaidBoss;
  layout: BossCardLayout;
  availability?: string;
  onPress(): void;
}

export function BossCard({ boss, layout, availability, onPress }: BossCardProps) {
  const { t } = useTranslation();
  const { getSpeciesName } = useGameNames();
  const isOpen = useOpenDetailParams('BossDetail')?.bossId === boss.id;
  const isHorizontal = layout === 'horizontal';
  return (
    <Card onPress={onPress} isHighlighted={isOpen} style={[styles.card, styles[layout]]}>
      <View style={isHorizontal && styles.sideTile}>
        <CreatureTile
          species={boss}
          size={isHorizontal ? 92 : 104}
          isFullWidth
          canBeShiny={boss.shiny}
        />
        <View style={styles.typesOverlay}>
          <BossTypes boss={boss} isVertical />
        </View>
      </View>
      <Column gap="xs" fill={isHorizontal}>
        <Row wrap gap="xs">
          <Text variant="item" style={styles.name}>
            {getSpeciesName(boss)}
          </Text>
          {boss.shadow && <Badge tone="shadow" label={t('status.shadow')} />}
        </Row>
        <CatchCpLines boss={boss} />
        {availability !== undefined && (
          <Text variant="caption" color="secondary">
            {availability}
          </Text>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: spacing.section },
  half: { flexBasis: '40%' },
  full: { flexBasis: '100%' },
  horizontal: { flexBasis: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.m },
  sideTile: { width: '45%' },
  typesOverlay: { position: 'absolute', top: 6, left: 6 },
  weathers: { gap: 2 },
  name: { flexShrink: 1 },
});
