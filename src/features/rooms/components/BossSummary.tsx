import Swords from 'lucide-react-native/icons/swords';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { CreatureTile } from '../../../components/creature';
import { Column, IconTile, Row, Text } from '../../../components/ui';
import { useBossTexts } from '../../raids';
import { useRaidBoss } from '../hooks/useRaidBoss';

const TILE_SIZE = 56;

interface BossSummaryProps {
  bossId: string;
  detail?: string;
}

/** The boss of a queue or room. Its children go at the end of the row. */
export function BossSummary({ bossId, detail, children }: PropsWithChildren<BossSummaryProps>) {
  const { getTierLabel } = useBossTexts();
  const { boss, bossName } = useRaidBoss(bossId);
  return (
    <Row wrap gap="m">
      {boss ? (
        <CreatureTile species={boss} size={TILE_SIZE} />
      ) : (
        <IconTile icon={Swords} size={TILE_SIZE} />
      )}
      <Column style={styles.texts}>
        <Text variant="section">{bossName}</Text>
        <Text variant="secondary" color="secondary">
          {[boss && getTierLabel(boss.tier), detail].filter(Boolean).join(' · ')}
        </Text>
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ texts: { flexGrow: 1, flexBasis: '36%', gap: 2 } });
