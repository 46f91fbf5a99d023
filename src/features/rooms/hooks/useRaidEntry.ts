import { useApi } from '../../../api';
import type { HostRequest, JoinRequest } from '../../../api/schema.generated';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { useAppNavigation } from '../../../navigation/types';
import { useIsSignedIn } from '../../../store/session';
import { useNotificationAccess } from '../../reminders';
import { useRaidRequest } from './useRaidRequest';
import { useTrainerProfile } from './useTrainerProfile';

/** Both functions resolve to whether the player now has a ticket or room to open. */
export function useRaidEntry() {
  const api = useApi();
  const { promptForAccess } = useNotificationAccess();
  const sendRequest = useRaidRequest();

  async function enterRaid(request: Promise<unknown>): Promise<boolean> {
    const errorCode = await sendRequest(request);
    if (errorCode === null) {
      void promptForAccess();
    }
    return errorCode === null || errorCode === 'ticket_exists';
  }

  return {
    joinQueue: (body: JoinRequest) => enterRaid(api.POST('/queue', { body })),
    hostRoom: (body: HostRequest) => enterRaid(api.POST('/rooms', { body })),
  };
}

/** Joins with one tap if the player is signed in and has a profile, and otherwise asks first. */
export function useQuickJoin(bossId: string) {
  const navigation = useAppNavigation();
  const isSignedIn = useIsSignedIn();
  const profile = useTrainerProfile();
  const { joinQueue } = useRaidEntry();
  return useExclusiveAction(async () => {
    if (!isSignedIn || !profile) {
      navigation.navigate('RaidEntry', { bossId, role: 'guest' });
    } else if (await joinQueue({ bossId, ...profile })) {
      navigation.navigate('RaidRoom');
    }
  });
}
