import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useDeferredValue, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  listGuideEncounters,
  type OwnedPick,
  pickOwnedVillainTeam,
  type RankedCounter,
  type VillainGuide,
} from '../../../../domain/src';
import type { ContentState } from '../../../api';
import { useCatalog } from '../../../catalog';
import {
  Button,
  Column,
  IconTile,
  Row,
  RowGroup,
  Section,
  Skeleton,
  SkeletonBlock,
  SkeletonRows,
  Text,
} from '../../../components/ui';
import { useAppNavigation } from '../../../navigation/types';
import { useCreatures } from '../../../store/collection';
import { useIsSubscriber } from '../../../store/session';
import { useTheme } from '../../../theme';
import { CounterRow } from '../../raids';

const TILE_SIZE = 44;

function TeamRows({ team }: { team: (RankedCounter & Partial<OwnedPick>)[] }) {
  const navigation = useAppNavigation();
  return (
    <RowGroup>
      {team.map(({ creatureId, isEstimate, ...counter }, index) => (
        <CounterRow
          key={index}
          rank={index + 1}
          counter={counter}
          isEstimate={isEstimate}
          onPress={
            creatureId === undefined
              ? undefined
              : () => navigation.navigate('CreatureDetail', { creatureId })
          }
        />
      ))}
    </RowGroup>
  );
}

function LockedTeam({ slotCount }: { slotCount: number }) {
  const { t } = useTranslation('guides');
  const navigation = useAppNavigation();
  const { neutral } = useTheme().tones;
  return (
    <Section title={t('rocket.team')}>
      {Array.from({ length: slotCount }, (_, index) => (
        <Row key={index} gap="m">
          <IconTile icon={Lock} tone={neutral} size={TILE_SIZE} />
          <Column fill gap="s">
            <SkeletonBlock width="45%" height={12} />
            <SkeletonBlock width="65%" height={9} />
          </Column>
        </Row>
      ))}
      <Button
        variant="secondary"
        icon={LockOpen}
        label={t('rocket.unlock')}
        onPress={() => navigation.navigate('Paywall')}
      />
    </Section>
  );
}

function TeamSkeleton() {
  return (
    <Skeleton>
      <SkeletonRows rowCount={3} tileSize={TILE_SIZE} />
    </Skeleton>
  );
}

function MissingTeam({ content }: { content: ContentState }) {
  const { t } = useTranslation();
  if (content.failure === 'offline') {
    return <Text color="secondary">{t('needsConnection.title')}</Text>;
  }
  return content.isFetching ? (
    <TeamSkeleton />
  ) : (
    <>
      <Text color="secondary">{t('loadFailed.title')}</Text>
      <Button variant="secondary" label={t('retry')} onPress={content.refresh} />
    </>
  );
}

function OwnedTeam({ guide }: { guide: VillainGuide }) {
  const { t } = useTranslation('guides');
  const catalog = useCatalog();
  // Ranking a large collection waits for the first render.
  const creatures = useDeferredValue(useCreatures(), null);
  const team = useMemo(() => {
    const isKnownLineup = listGuideEncounters(guide).every(catalog.findSpecies);
    const slots = guide.payload.slots.map(slot => slot.options);
    return creatures && (isKnownLineup ? pickOwnedVillainTeam(catalog, slots, creatures) : []);
  }, [catalog, creatures, guide]);

  return (
    <Section title={t('rocket.ownedTeam')}>
      {!team && <TeamSkeleton />}
      {team && team.length > 0 && <TeamRows team={team} />}
      {team?.length === 0 && <Text color="secondary">{t('rocket.noOwnedTeam')}</Text>}
    </Section>
  );
}

export function CounterTeams({ guide, content }: { guide: VillainGuide; content: ContentState }) {
  const { t } = useTranslation('guides');
  const isSubscriber = useIsSubscriber();

  // A copy saved before the purchase has no teams.
  const { refresh } = content;
  const isTeamMissing = isSubscriber && !guide.counterTeam;
  useEffect(() => {
    if (isTeamMissing) {
      void refresh();
    }
  }, [isTeamMissing, refresh]);

  if (!isSubscriber) {
    return <LockedTeam slotCount={guide.payload.slots.length} />;
  }
  return (
    <>
      <Section title={t('rocket.team')} detail={t('rocket.teamOrder')}>
        {guide.counterTeam && <TeamRows team={guide.counterTeam} />}
        {isTeamMissing && <MissingTeam content={content} />}
      </Section>
      <OwnedTeam guide={guide} />
    </>
  );
}
