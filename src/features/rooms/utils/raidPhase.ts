import type { Room, RoomMember } from '../../../api/schema.generated';
import { isTicketActive, type Membership, type RaidState } from './raidState';

export type RoomPhase =
  | 'pending'
  | 'preparing'
  | 'ready'
  | 'invited'
  | 'gathering'
  | 'admitting'
  | 'guestsReady'
  | 'inviting';

export type RaidPhase = RoomPhase | 'waiting' | 'ended';

/** Returns the guests who have seen the host's code. */
export function listEnteredGuests({ members }: Room): RoomMember[] {
  return members.filter(
    ({ isHost, state }) => !isHost && (state === 'preparing' || state === 'ready'),
  );
}

function getHostPhase({ status, members }: Room): RoomPhase {
  if (status === 'started') {
    return 'inviting';
  }
  if (members.some(({ isAdmitted }) => !isAdmitted)) {
    return 'admitting';
  }
  return members.length > 1 && members.every(({ ready }) => ready) ? 'guestsReady' : 'gathering';
}

export function getRoomPhase({ room, viewer }: Membership): RoomPhase {
  if (viewer.isHost) {
    return getHostPhase(room);
  }
  if (room.status === 'started') {
    return 'invited';
  }
  if (!viewer.isAdmitted) {
    return 'pending';
  }
  return viewer.ready ? 'ready' : 'preparing';
}

export function getRaidPhase({ ticket, membership }: RaidState): RaidPhase {
  if (membership) {
    return getRoomPhase(membership);
  }
  return isTicketActive(ticket) ? 'waiting' : 'ended';
}

/** Whether the player is still waiting for a raid to start, and so cannot enter another. */
export function isBeforeStart({ ticket, membership }: RaidState): boolean {
  return isTicketActive(ticket) && membership?.room.status !== 'started';
}
