import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { ActionButtons } from '../../../components/ui';
import { useAppNavigation } from '../../../navigation/types';
import { useQuickJoin } from '../hooks/useRaidEntry';
import { useRaidState } from '../hooks/useRaidState';
import { isBeforeStart } from '../utils/raidPhase';

/** The action bar of a current boss. */
export function BossActions({ bossId }: { bossId: string }) {
  const { t } = useTranslation('rooms');
  const navigation = useAppNavigation();
  const quickJoin = useQuickJoin(bossId);
  const { data: state } = useRaidState();

  if (state && isBeforeStart(state)) {
    const label = t(state.membership ? 'actions.openRoom' : 'actions.openQueue');
    return <ActionButtons primary={{ label, onPress: () => navigation.navigate('RaidRoom') }} />;
  }
  return (
    <ActionButtons
      secondary={{
        label: t('actions.host'),
        onPress: () => navigation.navigate('RaidEntry', { bossId, role: 'host' }),
      }}
      primary={{
        label: t('actions.join'),
        icon: Users,
        isLoading: quickJoin.isRunning,
        onPress: () => quickJoin.run(),
      }}
    />
  );
}
