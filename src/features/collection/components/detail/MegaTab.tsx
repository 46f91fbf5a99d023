import { useTranslation } from 'react-i18next';
import {
  calculateLevelStats,
  calculateSuperMaxStats,
  type Creature,
  getKnownIvs,
  getSpeciesReference,
  type LevelStats,
  type MegaKind,
  type Species,
  type SuperMaxStats,
} from '../../../../../domain/src';
import { useGameNames } from '../../../../catalog';
import { Badge, Row, Section, StatTile, Text } from '../../../../components/ui';
import { useFormat } from '../../../../i18n';
import { CreatureSummary } from './CreatureSummary';
import { MegaLevelSection } from './MegaLevelSection';
import { MegaScreenshotSection } from './MegaScreenshotSection';

function BattleStatTiles({ stats }: { stats: LevelStats }) {
  const { t } = useTranslation('collection');
  const { formatNumber } = useFormat();
  return (
    <Row wrap align="stretch">
      {(['attack', 'defense', 'hp'] as const).map(stat => (
        <StatTile key={stat} label={t(stat)} value={formatNumber(Math.round(stats[stat]))} />
      ))}
    </Row>
  );
}

function SuperMaxSection({ stats }: { stats: SuperMaxStats }) {
  const { t } = useTranslation('collection');
  const { formatNumber } = useFormat();
  const { cp, level, levelBonus, isPreview } = stats;
  return (
    <Section
      title={t('mega.levels.superMax')}
      detail={isPreview && <Badge label={t('mega.preview')} />}
    >
      <Row>
        <StatTile
          isHighlighted
          label={t('cp')}
          value={formatNumber(cp)}
          detail={t('mega.superMaxHint', { level, levelBonus })}
        />
      </Row>
      <BattleStatTiles stats={stats} />
      {isPreview && (
        <Text variant="secondary" color="secondary">
          {t('mega.previewHint')}
        </Text>
      )}
    </Section>
  );
}

interface MegaTabProps {
  creature: Creature;
  kind: MegaKind;
  megaSpecies: Species;
}

export function MegaTab({ creature, kind, megaSpecies }: MegaTabProps) {
  const { t } = useTranslation('collection');
  const reference = getSpeciesReference(megaSpecies);
  const formName = useGameNames().getSpeciesName(reference);
  const ivs = getKnownIvs(creature);
  const { level } = creature;
  const hasStats = ivs !== null && level !== null;
  const stats = hasStats ? calculateLevelStats(megaSpecies, ivs, level) : undefined;

  return (
    <>
      <Section>
        <CreatureSummary species={reference} stats={stats ?? { cp: null, hp: null, level }} />
        {stats ? (
          <BattleStatTiles stats={stats} />
        ) : (
          <Text variant="secondary" color="secondary">
            {t('mega.needsStats')}
          </Text>
        )}
      </Section>
      <MegaLevelSection creature={creature} kind={kind} />
      {hasStats && <SuperMaxSection stats={calculateSuperMaxStats(megaSpecies, ivs, level)} />}
      <MegaScreenshotSection creature={creature} kind={kind} formName={formName} />
    </>
  );
}
