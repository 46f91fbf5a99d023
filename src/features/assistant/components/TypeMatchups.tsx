import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CREATURE_TYPES,
  type CreatureType,
  getEffectiveness,
  listResistances,
  listWeaknesses,
  type TypeMultiplier,
} from '../../../../domain/src';
import { TypeChip } from '../../../components/creature';
import { Column, Row, Text } from '../../../components/ui';

export function LabeledGroup({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <Column gap="s">
      <Text variant="label" color="secondary" role="heading">
        {label}
      </Text>
      <Row wrap>{children}</Row>
    </Column>
  );
}

function MultiplierGroup({ label, multipliers }: { label: string; multipliers: TypeMultiplier[] }) {
  return multipliers.length === 0 ? null : (
    <LabeledGroup label={label}>
      {multipliers.map(({ type, multiplier }) => (
        <TypeChip key={type} type={type} multiplier={multiplier} />
      ))}
    </LabeledGroup>
  );
}

export function DefenseMatchups({ types }: { types: CreatureType[] }) {
  const { t } = useTranslation('assistant');
  return (
    <>
      <MultiplierGroup label={t('record.weakTo')} multipliers={listWeaknesses(types)} />
      <MultiplierGroup label={t('record.resists')} multipliers={listResistances(types)} />
    </>
  );
}

export function OffenseMatchups({ type }: { type: CreatureType }) {
  const { t } = useTranslation('assistant');
  const multipliers = CREATURE_TYPES.map(target => ({
    type: target,
    multiplier: getEffectiveness(type, [target]),
  }));
  return (
    <MultiplierGroup
      label={t('record.strongAgainst')}
      multipliers={multipliers.filter(({ multiplier }) => multiplier > 1)}
    />
  );
}
