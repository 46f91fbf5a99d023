import { type Api, ApiError, getApi, getErrorCode, readData } from '../../../api';
import type { QueueTicket, Room, RoomMember } from '../../../api/schema.generated';
import type { Services } from '../../../services';

const MAX_ATTEMPT_COUNT = 2;

export interface Membership {
  room: Room;
  viewer: RoomMember;
}

/** The player's latest ticket and its room. It holds trainer codes, so it is never stored. */
export interface RaidState {
  ticket: QueueTicket;
  membership: Membership | null;
  /** The server's time minus the phone's. */
  clockOffsetMs: number;
}

export function isTicketActive({ status }: QueueTicket): boolean {
  return status === 'waiting' || status === 'matched';
}

async function pollTicket(api: Api, id: string): Promise<QueueTicket | undefined> {
  try {
    return await readData(api.GET('/queue/{id}', { params: { path: { id } } }));
  } catch (error) {
    if (getErrorCode(error) === 'not_found') {
      return undefined;
    }
    throw error;
  }
}

/** Once `knownTicket` has ended, the player may have a newer ticket. */
async function fetchTicket(api: Api, knownTicket?: QueueTicket): Promise<QueueTicket | null> {
  const ticket =
    knownTicket && isTicketActive(knownTicket) && (await pollTicket(api, knownTicket.id));
  return ticket && isTicketActive(ticket)
    ? ticket
    : (await readData(api.GET('/queue/latest'))).ticket;
}

/** Returns undefined if the ticket names a room that does not list the player. */
async function fetchTicketAndRoom(
  services: Services,
  knownTicket?: QueueTicket,
): Promise<RaidState | null | undefined> {
  const api = getApi(services);
  const ticket = await fetchTicket(api, knownTicket);
  if (!ticket) {
    return null;
  }
  const clockOffsetMs = Date.parse(ticket.serverTime) - services.clock.getNowMs();
  if (ticket.roomId === null) {
    return { ticket, membership: null, clockOffsetMs };
  }
  const room = await readData(api.GET('/rooms/{id}', { params: { path: { id: ticket.roomId } } }));
  const viewer = room.members.find(({ isViewer }) => isViewer);
  return viewer && { ticket, membership: { room, viewer }, clockOffsetMs };
}

export async function fetchRaidState(
  services: Services,
  knownTicket?: QueueTicket,
): Promise<RaidState | null> {
  // A membership can end between the two requests, and the next ticket then says why.
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount++) {
    const state = await fetchTicketAndRoom(services, knownTicket);
    if (state !== undefined) {
      return state;
    }
  }
  throw new ApiError('conflict', "The room of the ticket's roomId has no member with isViewer.");
}

/** Converts a time of the server to the phone's clock, which can be wrong. */
export function toDeviceTimeMs({ clockOffsetMs }: RaidState, instant: string): number {
  return Date.parse(instant) - clockOffsetMs;
}
