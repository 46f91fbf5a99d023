import type { StoredMember, StoredRoom } from './rooms.repository.ts';
import type { Room } from './rooms.schemas.ts';

/** A code passes only between the host and an admitted guest. */
function canSeeCode(viewer: StoredMember, member: StoredMember): boolean {
  return viewer.isHost !== member.isHost && viewer.isAdmitted && member.isAdmitted;
}

function getStatus(room: StoredRoom): Room['status'] {
  if (room.isClosed) {
    return 'closed';
  }
  if (room.isStarted) {
    return 'started';
  }
  return room.members.length < room.capacity ? 'open' : 'full';
}

/** Returns what the user `viewerId` may see of the room. */
export function createRoomView(room: StoredRoom, viewerId: string, now: Date): Room {
  const view = { ...room, status: getStatus(room), serverTime: now.toISOString() };
  const viewer = room.members.find(({ userId }) => userId === viewerId);
  if (!viewer) {
    return { ...view, hostId: null, members: [] };
  }
  return {
    ...view,
    hostId: room.members.find(({ isHost }) => isHost)?.userId ?? null,
    members: room.members.map(member => ({
      ...member,
      trainerCode: canSeeCode(viewer, member) ? member.trainerCode : undefined,
      ready: member.state === 'ready',
      isViewer: member === viewer,
    })),
  };
}
