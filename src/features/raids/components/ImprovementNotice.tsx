import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import type { TeamImprovement } from '../../../../domain/src';
import { useGameNames } from '../../../catalog';
import { Notice } from '../../../components/ui';
import { useFormat } from '../../../i18n';
import { useAppNavigation } from '../../../navigation/types';
import { useCreature } from '../../../store/collection';
import { formatShare } from '../utils/formatShare';

export function ImprovementNotice({ improvement }: { improvement: TeamImprovement }) {
  const { t } = useTranslation('raids');
  const navigation = useAppNavigation();
  const { formatNumber } = useFormat();
  const { getMoveName, getSpeciesName } = useGameNames();
  const creature = useCreature(improvement.creatureId);
  if (!creature) {
    return null;
  }
  const speciesName = getSpeciesName(creature);
  const name = creature.status.includes('shadow')
    ? t('names.shadow', { name: speciesName })
    : speciesName;
  const gain = t('team.gain', { percent: formatShare(improvement.gainShare) });
  const texts =
    improvement.kind === 'move'
      ? {
          message: t('team.changeMove', { name, move: getMoveName(improvement.toMove) }),
          detail: gain,
        }
      : {
          message: t('team.powerUp', { name, level: improvement.toLevel }),
          detail: `${gain} · ${t('team.stardust', { amount: formatNumber(improvement.cost.stardust) })}`,
        };
  return (
    <Notice
      icon={TrendingUp}
      {...texts}
      onPress={() => navigation.navigate('CreatureDetail', { creatureId: creature.id })}
    />
  );
}
