import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isMaxBattle, MAX_BATTLE_PARTY_SIZE, type RankedCounter } from '../../../../domain/src';
import type { QueueTicket } from '../../../api/schema.generated';
import { useCatalog, useGameNames } from '../../../catalog';
import { CreatureTile } from '../../../components/creature';
import { Icon, Row, Section, Text, Touchable } from '../../../components/ui';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme';
import { useCopySearch, useOwnedTeam } from '../../raids';
import { type PrepTask, usePrepTasks } from '../hooks/usePrepTasks';
import { useRaidBoss } from '../hooks/useRaidBoss';

function useTaskLabels(picks: RankedCounter[], isMax: boolean, isHost: boolean) {
  const { t } = useTranslation('rooms');
  const { getSpeciesName } = useGameNames();
  const catalog = useCatalog();
  const names = [...new Set(picks.map(getSpeciesName))].join(t('prep.separator'));
  const mega = picks.find(pick => catalog.findSpecies(pick)?.mega);
  const hasPicks = picks.length > 0;
  const labels: [PrepTask, string | undefined][] = [
    ['heal', hasPicks ? t('prep.heal', { names }) : t('prep.healCounters')],
    ['party', hasPicks ? t('prep.party', { count: picks.length }) : t('prep.partyOfCounters')],
    ['mega', mega && t('prep.mega', { name: getSpeciesName(mega) })],
    ['particles', isMax ? t('prep.particles') : undefined],
    ['pass', isHost ? (isMax ? undefined : t('prep.raidPass')) : t('prep.remotePass')],
  ];
  return labels.flatMap(([task, label]) => (label ? [{ task, label }] : []));
}

/** A checklist from the player's best creatures against the boss of `ticket`. */
export function PrepChecklist({ ticket }: { ticket: QueueTicket }) {
  const { t } = useTranslation('rooms');
  const { getSpeciesName } = useGameNames();
  const { isCompleted, setCompleted } = usePrepTasks(ticket.id);
  const { boss } = useRaidBoss(ticket.bossId);
  const isMax = boss !== undefined && isMaxBattle(boss.tier);
  const team = useOwnedTeam(boss);
  const picks = team?.picks.slice(0, isMax ? MAX_BATTLE_PARTY_SIZE : undefined) ?? [];
  const tasks = useTaskLabels(picks, isMax, ticket.isHost);
  const copySearch = useCopySearch(picks.length > 0 ? picks : boss?.counters);

  return (
    <Section title={t('prep.title')} action={copySearch}>
      {picks.length > 0 && (
        <Row accessible wrap gap="xs" role="img" aria-label={picks.map(getSpeciesName).join(', ')}>
          {picks.map(pick => (
            <CreatureTile key={pick.creatureId} species={pick} size={44} />
          ))}
        </Row>
      )}
      <View>
        {tasks.map(({ task, label }) => (
          <Touchable
            key={task}
            role="checkbox"
            aria-checked={isCompleted(task)}
            onPress={() => setCompleted(task, !isCompleted(task))}
            style={styles.task}
          >
            <Icon
              icon={isCompleted(task) ? CircleCheck : Circle}
              size={22}
              color={isCompleted(task) ? 'accent' : 'secondary'}
            />
            <Text style={styles.label}>{label}</Text>
          </Touchable>
        ))}
      </View>
      {team?.picks.length === 0 && (
        <Text variant="caption" color="secondary">
          {t('prep.noPicks')}
        </Text>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  task: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.section,
    paddingVertical: spacing.xs,
  },
  label: { flex: 1 },
});
