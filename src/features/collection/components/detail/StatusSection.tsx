import { useTranslation } from 'react-i18next';
import {
  calculateBestBuddyStats,
  type Creature,
  CREATURE_LIMITS,
  type CreatureStatus,
  getKnownIvs,
  getStatusMoveId,
  setCreatureStatus,
  type Species,
} from '../../../../../domain/src';
import { useGameNames } from '../../../../catalog';
import { RowGroup, Section, ToggleRow, toggleValue } from '../../../../components/ui';
import { useCreatureUpdate } from '../../hooks/useCreatureUpdate';

interface StatusSectionProps {
  creature: Creature;
  species: Species | undefined;
}

function BuddyToggle({ creature, species }: StatusSectionProps) {
  const { t } = useTranslation('collection');
  const saveChanges = useCreatureUpdate();
  const ivs = getKnownIvs(creature);
  const stats =
    creature.isBuddy && species && ivs && creature.level !== null
      ? calculateBestBuddyStats(species, ivs, creature.level)
      : undefined;
  const statTexts = stats && [
    t('levelValue', { level: stats.level }),
    t('cpValue', { cp: stats.cp }),
    t('hpValue', { hp: stats.hp }),
  ];
  return (
    <ToggleRow
      title={t('detail.bestBuddy')}
      subtitle={
        statTexts ? t('detail.buddyStats', { stats: statTexts.join(' · ') }) : t('detail.buddyHint')
      }
      value={creature.isBuddy}
      onChange={isBuddy => saveChanges(creature, () => ({ isBuddy }))}
    />
  );
}

/** Adds or removes the charged move that comes with shadow or purified status. */
function StatusMoveToggle({ creature, moveId }: { creature: Creature; moveId: string }) {
  const { t } = useTranslation('collection');
  const saveChanges = useCreatureUpdate();
  const isKnown = creature.charged.includes(moveId);
  const isFull = !isKnown && creature.charged.length >= CREATURE_LIMITS.maxChargedMoveCount;
  return (
    <ToggleRow
      title={t('detail.knowsMove', { move: useGameNames().getMoveName(moveId) })}
      subtitle={isFull ? t('detail.movesFull') : undefined}
      disabled={isFull}
      value={isKnown}
      onChange={() =>
        saveChanges(creature, ({ charged }) => ({ charged: toggleValue(charged, moveId) }))
      }
    />
  );
}

export function StatusSection({ creature, species }: StatusSectionProps) {
  const { t } = useTranslation(['collection', 'common']);
  const saveChanges = useCreatureUpdate();

  const renderToggle = (status: CreatureStatus) => (
    <ToggleRow
      title={t(`common:status.${status}`)}
      value={creature.status.includes(status)}
      onChange={isEnabled =>
        saveChanges(creature, stored => setCreatureStatus(stored, species, status, isEnabled))
      }
    />
  );
  const renderMoveToggle = (status: 'shadow' | 'purified') =>
    creature.status.includes(status) && (
      <StatusMoveToggle creature={creature} moveId={getStatusMoveId(species, status)} />
    );

  return (
    <Section title={t('form.status')}>
      <RowGroup>
        <BuddyToggle creature={creature} species={species} />
        {renderToggle('shadow')}
        {renderMoveToggle('shadow')}
        {renderToggle('purified')}
        {renderMoveToggle('purified')}
        {renderToggle('dynamax')}
        {renderToggle('gigantamax')}
      </RowGroup>
    </Section>
  );
}
