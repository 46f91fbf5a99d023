import { useTranslation } from 'react-i18next';
import type { ResolvedBoss } from '../../../../domain/src';
import { CreatureTile } from '../../../components/creature';
import { ListRow, RowGroup, RowHighlight, Section } from '../../../components/ui';
import { useOpenDetailParams } from '../../../navigation/OpenDetailContext';
import { useBossTexts } from '../hooks/useBossTexts';
import { BossTypes } from './BossTypes';

interface UpcomingBossesProps {
  bosses: ResolvedBoss[];
  nowMs: number;
  onOpen(bossId: string): void;
}

export function UpcomingBosses({ bosses, nowMs, onOpen }: UpcomingBossesProps) {
  const { t } = useTranslation('raids');
  const { getBossName, getTierLabel, describeAvailability } = useBossTexts();
  const openBossId = useOpenDetailParams('BossDetail')?.bossId;
  return (
    <Section title={t('upcoming')}>
      <RowGroup>
        {bosses.map(boss => (
          <RowHighlight key={boss.id} isActive={boss.id === openBossId}>
            <ListRow
              leading={<CreatureTile species={boss} size={52} canBeShiny={boss.shiny} />}
              title={getBossName(boss)}
              subtitle={`${getTierLabel(boss.tier)}\n${describeAvailability(boss, nowMs)}`}
              trailing={<BossTypes boss={boss} />}
              onPress={() => onOpen(boss.id)}
            />
          </RowHighlight>
        ))}
      </RowGroup>
    </Section>
  );
}
