import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_BATTLE_ROLES, type RankedCounter } from '../../../../domain/src';
import { Column, RowGroup, Text } from '../../../components/ui';

interface CounterGroupsProps<Counter> {
  counters: Counter[];
  renderRow(counter: Counter, rank: number): ReactElement;
}

/** Shows one ranking for a raid, and one per role for a Max Battle. */
export function CounterGroups<Counter extends RankedCounter>({
  counters,
  renderRow,
}: CounterGroupsProps<Counter>) {
  const { t } = useTranslation('raids');
  return [undefined, ...MAX_BATTLE_ROLES].map(role => {
    const group = counters.filter(counter => counter.maxBattle?.role === role);
    return group.length === 0 ? null : (
      <Column key={role ?? 'raid'}>
        {role && (
          <Text variant="label" color="secondary" role="heading">
            {t(`counters.roles.${role}`)}
          </Text>
        )}
        <RowGroup>{group.map((counter, index) => renderRow(counter, index + 1))}</RowGroup>
      </Column>
    );
  });
}
