import { useIsFocused } from '@react-navigation/native';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { QueueTicket } from '../../../api/schema.generated';
import { Button, EmptyState } from '../../../components/ui';
import { useAppNavigation } from '../../../navigation/types';
import { useServices } from '../../../services';
import { useOpenBossList } from '../../raids';
import { useRaidBoss } from '../hooks/useRaidBoss';
import { useQuickJoin } from '../hooks/useRaidEntry';
import { useRaidTexts } from '../hooks/useRaidTexts';
import { getProgressStore } from '../utils/stores';

export function EndedTicket({ ticket }: { ticket: QueueTicket }) {
  const { id, bossId, isHost, reason } = ticket;
  const { t } = useTranslation('rooms');
  const navigation = useAppNavigation();
  const openBossList = useOpenBossList();
  const quickJoin = useQuickJoin(bossId);
  const { boss } = useRaidBoss(bossId);
  const { title, body } = useRaidTexts().describeEnd(ticket);

  const progressStore = getProgressStore(useServices());
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) {
      progressStore.setState({ seenTicketId: id });
    }
  }, [progressStore, id, isFocused]);

  const hostAgain = () => navigation.navigate('RaidEntry', { bossId, role: 'host' });
  return (
    <EmptyState icon={reason === 'expired' ? Hourglass : DoorOpen} title={title} message={body}>
      {boss && reason !== 'boss_unavailable' && (
        <Button
          label={t(isHost ? 'actions.hostAgain' : 'actions.rejoin')}
          isLoading={quickJoin.isRunning}
          onPress={isHost ? hostAgain : () => quickJoin.run()}
        />
      )}
      <Button variant="secondary" label={t('actions.back')} onPress={openBossList} />
    </EmptyState>
  );
}
