import { useTranslation } from 'react-i18next';
import { Screen, ScreenScrollView, Section, StackHeader } from '../../../components/ui';
import { useRoomActions } from '../hooks/useRoomActions';
import { type Membership, type RaidState, toDeviceTimeMs } from '../utils/raidState';
import { BossSummary } from './BossSummary';
import { Countdown } from './Countdown';
import { MemberList } from './MemberList';
import { PrepChecklist } from './PrepChecklist';
import { RaidNotices } from './RaidNotices';
import { RoomActionBar } from './RoomActionBar';
import { GuestGuidance, HostGuidance } from './RoomGuidance';

interface RoomViewProps {
  state: RaidState;
  membership: Membership;
  isDisconnected: boolean;
}

export function RoomView({ state, membership, isDisconnected }: RoomViewProps) {
  const { room, viewer } = membership;
  const { t } = useTranslation('rooms');
  const actions = useRoomActions(room.id);
  const Guidance = viewer.isHost ? HostGuidance : GuestGuidance;
  const roomDeadline = room.status === 'started' ? 'close' : 'start';

  return (
    <Screen
      header={<StackHeader title={t('room.title')} />}
      actions={<RoomActionBar membership={membership} actions={actions} />}
    >
      <ScreenScrollView>
        <Section>
          <RaidNotices ticket={state.ticket} isDisconnected={isDisconnected} />
          <BossSummary
            bossId={room.bossId}
            detail={t('room.size', { memberCount: room.members.length, capacity: room.capacity })}
          >
            <Countdown
              deadlineMs={toDeviceTimeMs(state, viewer.dueAt ?? room.closesAt)}
              label={t(`countdown.${viewer.dueAt ? 'ready' : roomDeadline}`)}
            />
          </BossSummary>
          <Guidance membership={membership} />
        </Section>
        <MemberList membership={membership} actions={actions} />
        <PrepChecklist ticket={state.ticket} />
      </ScreenScrollView>
    </Screen>
  );
}
