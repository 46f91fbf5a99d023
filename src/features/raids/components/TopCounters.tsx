import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getShareOfBest, listOwnedCounters, type RaidBoss } from '../../../../domain/src';
import { useCatalog } from '../../../catalog';
import { Badge, Column, Row, Section, Text } from '../../../components/ui';
import { useCreatures } from '../../../store/collection';
import { useIsSubscriber } from '../../../store/session';
import { useCopySearch } from '../hooks/useCopySearch';
import { useCounterList } from '../hooks/useCounterList';
import type { CounterConditions } from '../utils/counterConditions';
import { listEliteMoves } from '../utils/listEliteMoves';
import { ConditionsBar } from './ConditionsBar';
import { CounterGroups } from './CounterGroups';
import { CounterRow } from './CounterRow';
import { LockedCounters } from './LockedCounters';

interface TopCountersProps {
  boss: RaidBoss;
  conditions: CounterConditions;
  onChangeConditions(changes: Partial<CounterConditions>): void;
}

export function TopCounters({ boss, conditions, onChangeConditions }: TopCountersProps) {
  const { t } = useTranslation('raids');
  const catalog = useCatalog();
  const creatures = useCreatures();
  const isSubscriber = useIsSubscriber();
  const list = useCounterList(boss, conditions);
  const { counters, isLoading } = list;
  const ownedCounters = useMemo(
    () => listOwnedCounters(catalog, creatures ?? [], counters),
    [catalog, creatures, counters],
  );

  return (
    <Section title={t('counters.title')} action={useCopySearch(counters)}>
      <ConditionsBar boss={boss} conditions={conditions} onChange={onChangeConditions} />
      {counters[0]?.verified && !isLoading && (
        <Row>
          <Badge tone="success" icon={BadgeCheck} label={t('counters.verified')} />
        </Row>
      )}
      <Column aria-busy={isLoading} style={isLoading && styles.loading}>
        <Column gap="s">
          <CounterGroups
            counters={counters}
            renderRow={(counter, rank) => (
              <CounterRow
                key={rank}
                rank={rank}
                counter={counter}
                share={getShareOfBest(counter, counters)}
                isOwned={ownedCounters.includes(counter)}
                marksEliteMoves
              />
            )}
          />
        </Column>
        {!isSubscriber && counters.length < list.counterCount && <LockedCounters list={list} />}
      </Column>
      {counters.some(counter => listEliteMoves(catalog, counter).length > 0) && (
        <Text variant="caption" color="secondary">
          {t('counters.eliteNote')}
        </Text>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ loading: { opacity: 0.5 } });
