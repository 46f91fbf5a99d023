import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import type { Creature, CreatureStatus } from '../../../../domain/src';
import { Badge, Icon } from '../../../components/ui';
import type { ToneName } from '../../../theme';

const STATUS_TONES: Record<Exclude<CreatureStatus, 'shiny'>, ToneName> = {
  shadow: 'shadow',
  purified: 'success',
  lucky: 'warning',
  dynamax: 'danger',
  gigantamax: 'danger',
};

/** The marks that follow a creature's name. The parent lays them out. */
export function CreatureBadges({ creature }: { creature: Pick<Creature, 'status' | 'isBuddy'> }) {
  const { t } = useTranslation(['collection', 'common']);
  return (
    <>
      {creature.status.map(status => {
        const label = t(`common:status.${status}`);
        return status === 'shiny' ? (
          <Icon key={status} icon={Sparkles} size={16} color="warning" label={label} />
        ) : (
          <Badge key={status} label={label} tone={STATUS_TONES[status]} />
        );
      })}
      {creature.isBuddy && <Badge label={t('buddy')} tone="accent" />}
    </>
  );
}
