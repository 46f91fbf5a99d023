import { useApi } from '../../../api';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { useRaidRequest } from './useRaidRequest';

/** One action runs at a time, so a double tap sends one request. */
export function useRoomActions(id: string) {
  const api = useApi();
  const sendRequest = useRaidRequest();
  const { run, isRunning } = useExclusiveAction((createRequest: () => Promise<unknown>) =>
    sendRequest(createRequest()),
  );
  const roomOptions = { params: { path: { id } } };
  const getMemberOptions = (userId: string) => ({ params: { path: { id, userId } } });

  return {
    isRunning,
    markReady: () => run(() => api.POST('/rooms/{id}/ready', roomOptions)),
    leaveRoom: () => run(() => api.POST('/rooms/{id}/leave', roomOptions)),
    startRoom: () => run(() => api.POST('/rooms/{id}/start', roomOptions)),
    closeRoom: () => run(() => api.POST('/rooms/{id}/close', roomOptions)),
    admitMember: (userId: string) =>
      run(() => api.POST('/rooms/{id}/members/{userId}/admit', getMemberOptions(userId))),
    removeMember: (userId: string) =>
      run(() => api.DELETE('/rooms/{id}/members/{userId}', getMemberOptions(userId))),
  };
}

export type RoomActions = ReturnType<typeof useRoomActions>;
