import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type CounterEntry, getShareOfBest } from '../../../../domain/src';
import type { AnswerSource, AssistantReply } from '../../../api/schema.generated';
import { useGameNames } from '../../../catalog';
import { Badge, Column, Notice, Row } from '../../../components/ui';
import { useAppNavigation } from '../../../navigation/types';
import { useIsSubscriber } from '../../../store/session';
import { spacing } from '../../../theme';
import { CounterGroups, CounterRow } from '../../raids';
import { isVillainReply, limitReplyCounters } from '../utils/limitReplyCounters';
import { ExpandableCard } from './ExpandableCard';

const COLLAPSED_COUNT = 3;
/** Two attackers and two tanks. */
const COLLAPSED_MAX_BATTLE_COUNT = 4;

interface CounterCardProps {
  reply: AssistantReply;
  onOpenSource(source: AnswerSource): void;
}

export function CounterCard({ reply, onOpenSource }: CounterCardProps) {
  const { t } = useTranslation('assistant');
  const { getSpeciesName } = useGameNames();
  const navigation = useAppNavigation();
  const isSubscriber = useIsSubscriber();
  const { counters, lockedCounterCount } = limitReplyCounters(reply, isSubscriber);
  const [first] = counters;
  // A villain team has one counter per slot, so its scores are not comparable.
  const isTeam = isVillainReply(reply);

  const renderRow = (counter: CounterEntry, rank: number) => (
    <CounterRow
      key={rank}
      rank={rank}
      counter={counter}
      share={isTeam ? undefined : getShareOfBest(counter, counters)}
      onPress={() =>
        onOpenSource({
          kind: 'species',
          id: `${counter.speciesId}:${counter.form}`,
          label: getSpeciesName(counter),
        })
      }
    />
  );
  const renderCounters = (visibleCounters: CounterEntry[]) => (
    <Column gap="xs" style={(first?.verified || first?.maxBattle) && styles.headed}>
      {first?.verified && (
        <Row>
          <Badge tone="success" icon={BadgeCheck} label={t('verified')} />
        </Row>
      )}
      <CounterGroups counters={visibleCounters} renderRow={renderRow} />
    </Column>
  );

  return (
    <>
      {first && (
        <ExpandableCard
          items={counters}
          collapsedCount={first.maxBattle ? COLLAPSED_MAX_BATTLE_COUNT : COLLAPSED_COUNT}
          renderItems={renderCounters}
        />
      )}
      {lockedCounterCount > 0 && !isSubscriber && (
        <Notice
          icon={Lock}
          message={isTeam ? t('lockedTeam') : t('lockedCounters', { total: lockedCounterCount })}
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ headed: { paddingTop: spacing.m } });
