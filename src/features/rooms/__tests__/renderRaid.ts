import { act, fireEvent, screen } from '@testing-library/react-native';
import { createMemoryStorage } from '../../../../dev/fakes/storage';
import { buildBoss } from '../../../../domain/src/raids/__tests__/fixtures';
import { advanceTime } from '../../../__tests__/support/interactions';
import { createFetch, renderApp } from '../../../__tests__/support/renderApp';

export const NOW_MS = Date.parse('2027-01-16T12:00:00Z');
export const HOST_CODE = '000011112222';

const getInstant = (seconds: number) => new Date(NOW_MS + seconds * 1000).toISOString();

export function buildTicket(fields = {}) {
  return {
    id: 'ticket',
    userId: 'viewer',
    bossId: 'boss-rayquaza',
    status: 'waiting',
    position: 3,
    estimatedWaitSeconds: null,
    priority: false,
    isHost: false,
    roomId: null,
    reason: null,
    joinedAt: getInstant(0),
    expiresAt: getInstant(600),
    serverTime: getInstant(0),
    ...fields,
  };
}

export const MATCHED_TICKET = buildTicket({ status: 'matched', position: 0, roomId: 'room' });

/** Returns a room as a guest sees it 2 minutes before their deadline. */
export function buildRoom(viewerFields = {}) {
  const member = { priority: false, isAdmitted: true, isHost: false, isViewer: false, dueAt: null };
  const host = { userId: 'host', trainerName: 'MossWalker', trainerCode: HOST_CODE, isHost: true };
  const viewer = { userId: 'viewer', trainerName: 'TidePool9', isViewer: true };
  return {
    id: 'room',
    bossId: 'boss-rayquaza',
    hostId: 'host',
    status: 'open',
    capacity: 6,
    admitsAutomatically: true,
    members: [
      { ...member, ...host, state: 'ready', ready: true },
      {
        ...member,
        ...viewer,
        state: 'preparing',
        ready: false,
        dueAt: getInstant(120),
        ...viewerFields,
      },
    ],
    createdAt: getInstant(0),
    closesAt: getInstant(900),
    serverTime: getInstant(0),
  };
}

/** Renders the signed-in app on the Raids tab. A test changes `api` to change the server's replies. */
export async function renderRaid(ticket, deviceState = {}) {
  const api = { ticket, room: buildRoom(), joinReply: buildTicket(), requests: [] };
  const storage = createMemoryStorage();
  const fetch = request => {
    api.requests.push(`${request.method} ${new URL(request.url).pathname}`);
    return createFetch({
      '/bosses': [buildBoss('rayquaza', '5')],
      '/queue': api.joinReply,
      '/queue/latest': { ticket: api.ticket },
      '/queue/ticket': api.ticket,
      '/rooms/room': api.room,
      '/rooms/room/ready': api.room,
    })(request);
  };
  const app = await renderApp({ fetch, storage, deviceState: { token: 'token', ...deviceState } });
  fireEvent.press(screen.getByRole('tab', { name: 'Raids' }));
  await advanceTime(100);
  return { ...app, api, storage };
}

export async function openRoomScreen({ device }) {
  act(() => device.setState({ tappedNotificationPath: '/room' }));
  await advanceTime(100);
}
