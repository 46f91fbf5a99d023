import Gift from 'lucide-react-native/icons/gift';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { calculateResearchCp, type Encounter, type ResearchGuide } from '../../../../domain/src';
import { useGameNames } from '../../../catalog';
import { CreatureTile } from '../../../components/creature';
import { Badge, Column, IconTile, Row, Text } from '../../../components/ui';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useFormat } from '../../../i18n';
import { spacing } from '../../../theme';
import { useCpRangeText } from '../hooks/useCpRangeText';

const TILE_SIZE = 48;

function Reward({ tile, name, detail }: { tile: ReactNode; name: string; detail?: string }) {
  return (
    <Row style={useHasLargeText() ? styles.fullWidthReward : styles.reward}>
      {tile}
      <Column style={styles.shrink}>
        <Text variant="label">{name}</Text>
        <Text variant="caption" color="secondary">
          {detail}
        </Text>
      </Column>
    </Row>
  );
}

function EncounterReward({ encounter }: { encounter: Encounter }) {
  return (
    <Reward
      tile={
        <CreatureTile species={encounter} size={TILE_SIZE} canBeShiny={encounter.shinyAvailable} />
      }
      name={useGameNames().getSpeciesName(encounter)}
      detail={useCpRangeText(encounter, calculateResearchCp)}
    />
  );
}

export function ResearchTaskRow({ guide: { payload, validTo } }: { guide: ResearchGuide }) {
  const { t } = useTranslation('guides');
  const { localize, formatNumber, formatDate } = useFormat();
  return (
    <Column gap="section" style={styles.task}>
      <Row wrap justify="space-between">
        <Text variant="item" style={styles.shrink}>
          {localize(payload.task)}
        </Text>
        {validTo && (
          <Badge
            tone="warning"
            label={t('endsOn', { date: formatDate(Date.parse(validTo), 'monthDay') })}
          />
        )}
      </Row>
      <Row wrap>
        {payload.encounters.map((encounter, index) => (
          <EncounterReward key={index} encounter={encounter} />
        ))}
        {payload.items.map(({ name, amount }, index) => (
          <Reward
            key={index}
            tile={<IconTile icon={Gift} size={TILE_SIZE} />}
            name={localize(name)}
            detail={`× ${formatNumber(amount)}`}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  task: { paddingVertical: spacing.m },
  reward: { width: '48%' },
  fullWidthReward: { width: '100%' },
  shrink: { flexShrink: 1 },
});
