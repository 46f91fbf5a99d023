import type { RaidTier } from '../../../domain/src/index.ts';
import type { SessionUser } from '../auth/sessions.repository.ts';
import type { Config } from '../config/config.ts';
import type { Queryable } from '../database/database.ts';
import { ApiError } from '../http/api-error.ts';
import { addSeconds } from './add-seconds.ts';
import type { JoinRequest, TicketReason } from './queue.schemas.ts';
import { type ActiveRoom, RoomWrites } from './room-writes.ts';
import { type RoomMember, TicketWrites } from './ticket-writes.ts';

/** Whether the member's app has shown the host's code. */
function hasEntered({ state }: RoomMember): boolean {
  return state === 'preparing' || state === 'ready';
}

function getIds(members: RoomMember[]): string[] {
  return members.map(({ id }) => id);
}

/** The rules of one boss's queue and rooms. `QueueTransactions` creates one under the boss's lock. */
export class BossQueue {
  readonly tickets: TicketWrites;
  readonly rooms: RoomWrites;

  constructor(
    transaction: Queryable,
    private readonly config: Config,
    private readonly now: Date,
    /** `tier` is undefined if the boss is deleted, unpublished or out of rotation. */
    private readonly boss: { id: string; tier: RaidTier | undefined },
  ) {
    this.tickets = new TicketWrites(transaction, boss.id, now);
    this.rooms = new RoomWrites(transaction, boss.id, now);
  }

  /** Throws unless the boss is current. */
  requireTier(): RaidTier {
    if (this.boss.tier === undefined) {
      throw new ApiError('boss_unavailable', `bossId ${this.boss.id} is not a current boss.`);
    }
    return this.boss.tier;
  }

  async addTicket(user: SessionUser, request: JoinRequest, hostedRoomId?: string): Promise<string> {
    this.requireTier();
    const id = await this.tickets.insert({
      ...request,
      userId: user.id,
      priority: user.isSubscriber,
      expiresAt: this.getTicketExpiry(),
      hostedRoomId,
    });
    if (id === undefined) {
      throw new ApiError('ticket_exists', 'The user already has an active ticket or room.');
    }
    return id;
  }

  addRoom(capacity: number, admitsAutomatically: boolean): Promise<string> {
    const closesAt = addSeconds(this.now, this.config.ROOM_START_TIMEOUT_SECONDS);
    return this.rooms.insert({ capacity, admitsAutomatically, closesAt });
  }

  async applyDeadlines(): Promise<void> {
    await this.tickets.pauseUnreceived(this.getTicketExpiry());
    await this.tickets.endUnready();
    for (const room of await this.rooms.listDue()) {
      await this.closeRoom(room, room.isTimedOut ? 'host_timeout' : 'host_left');
    }
    await this.tickets.endExpired();

    if (this.boss.tier === undefined) {
      for (const room of await this.rooms.listUnstarted()) {
        await this.closeRoom(room, 'boss_unavailable');
      }
      await this.tickets.endQueued('boss_unavailable');
    }
  }

  async fillRooms(): Promise<void> {
    for (let room; (room = await this.rooms.findFillable());) {
      await this.tickets.offer(room.id, room.freeSlotCount, this.getReceiptDeadline());
    }
  }

  /** Ends the ticket, and closes the room if the ticket is its host's. */
  async leave(ticketId: string): Promise<void> {
    const hostedRoomId = await this.tickets.findHostedRoomId(ticketId);
    const hostedRoom = hostedRoomId && (await this.rooms.findActive(hostedRoomId));
    if (hostedRoom) {
      await this.closeRoom(hostedRoom, 'host_left');
    } else {
      await this.tickets.end([ticketId], 'left');
    }
  }

  admit(guest: RoomMember): Promise<void> {
    return this.tickets.admit(guest.id, this.getReceiptDeadline());
  }

  /** A guest who had not entered the room keeps their position in the queue. */
  async remove(room: ActiveRoom, guest: RoomMember): Promise<void> {
    await this.rooms.insertRemoval(room.id, guest.userId);
    if (hasEntered(guest)) {
      await this.tickets.end([guest.id], 'removed');
    } else {
      await this.requeue([guest], 'removed');
    }
  }

  async start(room: ActiveRoom): Promise<void> {
    if (room.isStarted) {
      return;
    }
    const members = await this.tickets.listMembers(room.id);
    const absentGuests = members.filter(member => !hasEntered(member));
    await this.requeue(absentGuests, 'already_started');
    await this.tickets.clearDeadlines(room.id);
    const closesAt = addSeconds(this.now, this.config.STARTED_ROOM_LIFETIME_SECONDS);
    await this.rooms.markStarted(room.id, closesAt);
  }

  /** The guests of a started room have had their raid, so only the others return to the queue. */
  private async closeRoom(room: ActiveRoom, reason: TicketReason): Promise<void> {
    const members = await this.tickets.listMembers(room.id);
    if (room.isStarted) {
      await this.tickets.end(getIds(members), 'raid_finished');
    } else {
      const guests = members.filter(({ isHost }) => !isHost);
      await this.requeue(guests, reason);
      await this.tickets.end(getIds(members.filter(({ isHost }) => isHost)), reason);
    }
    await this.rooms.markClosed(room.id);
  }

  private requeue(guests: RoomMember[], reason: TicketReason): Promise<void> {
    return this.tickets.requeue(getIds(guests), reason, this.getTicketExpiry());
  }

  private getTicketExpiry(): Date {
    return addSeconds(this.now, this.config.TICKET_LIFETIME_SECONDS);
  }

  private getReceiptDeadline(): Date {
    return addSeconds(this.now, this.config.MATCH_RECEIPT_TIMEOUT_SECONDS);
  }
}
