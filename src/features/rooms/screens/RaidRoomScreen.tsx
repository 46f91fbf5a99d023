import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { isConnectionError } from '../../../api';
import { LoadFailure } from '../../../components/content';
import {
  Button,
  EmptyState,
  Screen,
  Section,
  Skeleton,
  SkeletonBlock,
  SkeletonRows,
  StackHeader,
} from '../../../components/ui';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useIsSignedIn } from '../../../store/session';
import { SignInPrompt } from '../../account';
import { useOpenBossList } from '../../raids';
import { EndedTicket } from '../components/EndedTicket';
import { QueueView } from '../components/QueueView';
import { RoomView } from '../components/RoomView';
import { POLL_INTERVAL_MS, useRaidState } from '../hooks/useRaidState';

function RoomSkeleton() {
  return (
    <Skeleton>
      <Section>
        <SkeletonRows rowCount={1} />
        <SkeletonBlock height={72} radius="card" />
      </Section>
      <Section>
        <SkeletonRows rowCount={3} tileSize={36} />
      </Section>
    </Skeleton>
  );
}

/** One route shows the queue, the room or the end, since the server moves the player among them. */
export function RaidRoomScreen() {
  const { t } = useTranslation('rooms');
  const isSignedIn = useIsSignedIn();
  const openBossList = useOpenBossList();
  const isOnline = useIsOnline();
  const query = useRaidState({
    refetchInterval: ({ state }) => (state.status === 'error' ? POLL_INTERVAL_MS : false),
  });
  const { data: state, error } = query;
  const isDisconnected = !isOnline || error !== null;

  if (state?.membership) {
    const { membership } = state;
    return (
      <RoomView
        key={membership.room.id}
        state={state}
        membership={membership}
        isDisconnected={isDisconnected}
      />
    );
  }
  if (state?.ticket.status === 'waiting') {
    return <QueueView state={state} isDisconnected={isDisconnected} />;
  }

  function renderContent() {
    if (!isSignedIn) {
      return <SignInPrompt icon={Users} message={t('signedOut')} />;
    }
    if (isDisconnected) {
      const failure = !isOnline || isConnectionError(error) ? 'offline' : 'error';
      return <LoadFailure failure={failure} onRetry={query.refetch} />;
    }
    if (state) {
      return <EndedTicket ticket={state.ticket} />;
    }
    return query.isPending ? (
      <RoomSkeleton />
    ) : (
      <EmptyState icon={Users} title={t('none.title')} message={t('none.message')}>
        <Button label={t('actions.back')} onPress={openBossList} />
      </EmptyState>
    );
  }

  const title = t(state?.ticket.status === 'expired' ? 'queue.title' : 'room.title');
  return <Screen header={<StackHeader title={title} />}>{renderContent()}</Screen>;
}
