import { useTranslation } from 'react-i18next';
import type {
  EvolutionSuggestion,
  GameEvent,
  ReadyTeamSuggestion,
  ResolvedBoss,
  WeakTypeSuggestion,
} from '../../../../domain/src';
import { useGameNames } from '../../../catalog';
import { CreatureTile } from '../../../components/creature';
import { ListRow, RowGroup, Section } from '../../../components/ui';
import { useFormat } from '../../../i18n';
import { useAppNavigation } from '../../../navigation/types';
import { useCreature } from '../../../store/collection';
import { useBosses } from '../hooks/useBosses';
import { useBossTexts } from '../hooks/useBossTexts';
import { useTrainerCountText } from '../hooks/useTrainerCountText';
import { type SuggestionWeek, useWeeklySuggestions } from '../hooks/useWeeklySuggestions';
import { formatShare } from '../utils/formatShare';

const TILE_SIZE = 44;

function EvolutionRow({
  suggestion,
  event,
}: {
  suggestion: EvolutionSuggestion;
  event: GameEvent;
}) {
  const { t } = useTranslation('raids');
  const navigation = useAppNavigation();
  const { localize } = useFormat();
  const { getMoveName, getSpeciesName } = useGameNames();
  const { creatureId, ivPercent, moveId } = suggestion;
  const creature = useCreature(creatureId);
  if (!creature) {
    return null;
  }
  const speciesName = getSpeciesName(creature);
  const name =
    ivPercent === null
      ? speciesName
      : t('forYou.nameWithIv', { name: speciesName, percent: formatShare(ivPercent / 100) });
  return (
    <ListRow
      leading={<CreatureTile species={creature} size={TILE_SIZE} />}
      title={t('forYou.evolve', { name, move: getMoveName(moveId) })}
      subtitle={localize(event.name)}
      onPress={() => navigation.navigate('CreatureDetail', { creatureId })}
    />
  );
}

interface BossRowProps {
  suggestion: WeakTypeSuggestion | ReadyTeamSuggestion;
  boss: ResolvedBoss;
  nowMs: number;
}

function BossRow({ suggestion, boss, nowMs }: BossRowProps) {
  const { t } = useTranslation('raids');
  const navigation = useAppNavigation();
  const { getSpeciesName, getTypeName } = useGameNames();
  const { getBossName, getTierLabel, describeAvailability } = useBossTexts();
  const getTrainerCountText = useTrainerCountText();
  const texts =
    suggestion.kind === 'team_ready'
      ? {
          title: t('forYou.teamReady', { name: getBossName(boss) }),
          subtitle: getTrainerCountText(suggestion.trainerCount),
        }
      : {
          title: t('forYou.improveType', {
            name: boss.shadow ? getBossName(boss) : getSpeciesName(suggestion.catchSpecies),
            type: getTypeName(suggestion.type),
          }),
          subtitle: `${getTierLabel(boss.tier)} · ${describeAvailability(boss, nowMs)}`,
        };
  return (
    <ListRow
      {...texts}
      leading={<CreatureTile species={boss} size={TILE_SIZE} />}
      onPress={() => navigation.navigate('BossDetail', { bossId: boss.id })}
    />
  );
}

/** The "For you" section of the Weekly Brief. Renders nothing when there is no suggestion. */
export function WeeklySuggestions(week: SuggestionWeek) {
  const { t } = useTranslation('raids');
  const bosses = useBosses().value;
  const rows = useWeeklySuggestions(week, bosses).flatMap(suggestion => {
    if (suggestion.kind === 'evolve_for_move') {
      const event = week.events.find(({ event: { id } }) => id === suggestion.eventId)?.event;
      return event ? [<EvolutionRow key={event.id} suggestion={suggestion} event={event} />] : [];
    }
    const boss = bosses?.find(({ id }) => id === suggestion.bossId);
    const key = `${suggestion.kind}/${suggestion.bossId}`;
    return boss
      ? [<BossRow key={key} suggestion={suggestion} boss={boss} nowMs={week.nowMs} />]
      : [];
  });
  return rows.length === 0 ? null : (
    <Section title={t('forYou.title')}>
      <RowGroup>{rows}</RowGroup>
    </Section>
  );
}
