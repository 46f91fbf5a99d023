import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Swords from 'lucide-react-native/icons/swords';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import {
  type BossDefinition,
  isMaxBattle,
  type OwnedPick,
  type OwnedTeam,
} from '../../../../domain/src';
import {
  Button,
  IconTile,
  ListRow,
  Notice,
  Section,
  Skeleton,
  SkeletonRows,
  Text,
} from '../../../components/ui';
import { useAppNavigation } from '../../../navigation/types';
import { useCollectionStatus, useCreature, useCreatures } from '../../../store/collection';
import { useCopySearch } from '../hooks/useCopySearch';
import { useOwnedTeam } from '../hooks/useOwnedTeam';
import { useTrainerCountText } from '../hooks/useTrainerCountText';
import type { CounterConditions } from '../utils/counterConditions';
import { CounterGroups } from './CounterGroups';
import { COUNTER_TILE_SIZE, CounterRow } from './CounterRow';
import { ImprovementNotice } from './ImprovementNotice';

function ImportInvitation() {
  const { t } = useTranslation('raids');
  const navigation = useAppNavigation();
  return (
    <>
      <ListRow
        leading={<IconTile icon={Swords} size={COUNTER_TILE_SIZE} />}
        title={t('team.empty.title')}
        subtitle={t('team.empty.message')}
      />
      <Button
        variant="secondary"
        icon={ImagePlus}
        label={t('team.empty.import')}
        onPress={() => navigation.navigate('ScreenshotImport')}
      />
    </>
  );
}

function PickRow({ pick, rank }: { pick: OwnedPick; rank: number }) {
  const navigation = useAppNavigation();
  const cp = useCreature(pick.creatureId)?.cp;
  return (
    <CounterRow
      rank={rank}
      counter={pick}
      share={pick.shareOfBest}
      cp={cp}
      isEstimate={pick.isEstimate}
      onPress={() => navigation.navigate('CreatureDetail', { creatureId: pick.creatureId })}
    />
  );
}

function TeamDetails({ team, isMax }: { team: OwnedTeam; isMax: boolean }) {
  const { t } = useTranslation('raids');
  const getTrainerCountText = useTrainerCountText();
  const { picks, trainerCount, improvement } = team;
  if (picks.length === 0) {
    return <Text color="secondary">{t(isMax ? 'team.noMaxCreatures' : 'team.noPicks')}</Text>;
  }
  const raidDetail = (trainerCount ?? 0) > 1 ? t('team.sameTeam') : undefined;
  return (
    <>
      <Notice
        icon={Users}
        tone={trainerCount === null ? 'warning' : 'success'}
        message={getTrainerCountText(trainerCount)}
        detail={isMax ? t('team.maxParty') : raidDetail}
      />
      <CounterGroups
        counters={picks}
        renderRow={(pick, rank) => <PickRow key={pick.creatureId} pick={pick} rank={rank} />}
      />
      {improvement && <ImprovementNotice improvement={improvement} />}
      {picks.some(pick => pick.isEstimate) && (
        <Text variant="caption" color="secondary">
          {t('team.estimateNote')}
        </Text>
      )}
    </>
  );
}

function TeamPlaceholder() {
  const { t } = useTranslation('raids');
  const { status, retry } = useCollectionStatus();
  return status === 'failed' ? (
    <Notice
      tone="danger"
      icon={CircleAlert}
      message={t('team.loadFailed')}
      actionIcon={RotateCw}
      onPress={retry}
    />
  ) : (
    <Skeleton>
      <SkeletonRows rowCount={6} tileSize={COUNTER_TILE_SIZE} />
    </Skeleton>
  );
}

interface OwnedTeamSectionProps {
  boss: BossDefinition;
  conditions: CounterConditions;
}

export function OwnedTeamSection({ boss, conditions }: OwnedTeamSectionProps) {
  const { t } = useTranslation('raids');
  const isCollectionEmpty = useCreatures()?.length === 0;
  const team = useOwnedTeam(boss, conditions);
  return (
    <Section title={t('team.title')} action={useCopySearch(team?.picks)}>
      {isCollectionEmpty ? (
        <ImportInvitation />
      ) : team ? (
        <TeamDetails team={team} isMax={isMaxBattle(boss.tier)} />
      ) : (
        <TeamPlaceholder />
      )}
    </Section>
  );
}
