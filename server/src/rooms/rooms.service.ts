import { Injectable } from '@nestjs/common';
import { getRoomCapacity } from '../../../domain/src/index.ts';
import type { SessionUser } from '../auth/sessions.repository.ts';
import { Clock } from '../clock/clock.ts';
import { ApiError } from '../http/api-error.ts';
import type { BossQueue } from '../queue/boss-queue.ts';
import { QueueTransactions } from '../queue/queue-transactions.ts';
import { QueueService } from '../queue/queue.service.ts';
import type { ActiveRoom } from '../queue/room-writes.ts';
import type { RoomMember } from '../queue/ticket-writes.ts';
import { createRoomView } from './room-view.ts';
import { RoomsRepository, type StoredRoom } from './rooms.repository.ts';
import type { HostRequest, Room } from './rooms.schemas.ts';

interface RoomContext {
  queue: BossQueue;
  room: ActiveRoom;
  members: RoomMember[];
  actor: RoomMember;
}

type RoomAction = (context: RoomContext) => Promise<void>;

function getGuest(members: RoomMember[], guestId: string): RoomMember {
  const guest = members.find(({ userId, isHost }) => userId === guestId && !isHost);
  if (!guest) {
    throw new ApiError('not_found', `The room has no guest with userId ${guestId}.`);
  }
  return guest;
}

@Injectable()
export class RoomsService {
  constructor(
    private readonly repository: RoomsRepository,
    private readonly queueService: QueueService,
    private readonly transactions: QueueTransactions,
    private readonly clock: Clock,
  ) {}

  async create(user: SessionUser, request: HostRequest): Promise<Room> {
    const id = await this.queueService.runEntry(user, request.bossId, async queue => {
      const maxCapacity = getRoomCapacity(queue.requireTier());
      const { capacity = maxCapacity, admitsAutomatically } = request;
      if (capacity > maxCapacity) {
        throw new ApiError('invalid_request', 'The request has invalid fields.', {
          fields: [{ path: 'capacity', message: `Expected at most ${maxCapacity} for this boss.` }],
        });
      }
      const roomId = await queue.addRoom(capacity, admitsAutomatically);
      await queue.addTicket(user, request, roomId);
      return roomId;
    });
    return this.get(id, user.id);
  }

  async get(id: string, userId: string): Promise<Room> {
    await this.queueService.updateRoom(id);
    let room = await this.load(id);
    const viewer = room.members.find(member => member.userId === userId);
    if (viewer?.state === 'offered') {
      await this.queueService.markReceived(viewer.ticketId);
      room = await this.load(id);
    }
    return createRoomView(room, userId, this.clock.getNow());
  }

  markReady(id: string, userId: string): Promise<Room> {
    return this.runAsMember(id, userId, async ({ queue, actor }) => {
      if (!(await queue.tickets.markReady(actor.id))) {
        throw new ApiError('conflict', 'The host has not admitted the user.');
      }
    });
  }

  leave(id: string, userId: string): Promise<Room> {
    return this.runAsMember(id, userId, ({ queue, actor }) => queue.leave(actor.id));
  }

  start(id: string, userId: string): Promise<Room> {
    return this.runAsHost(id, userId, ({ queue, room }) => queue.start(room));
  }

  close(id: string, userId: string): Promise<Room> {
    return this.runAsHost(id, userId, ({ queue, actor }) => queue.leave(actor.id));
  }

  admit(id: string, userId: string, guestId: string): Promise<Room> {
    return this.runAsHost(id, userId, ({ queue, members }) =>
      queue.admit(getGuest(members, guestId)),
    );
  }

  remove(id: string, userId: string, guestId: string): Promise<Room> {
    return this.runAsHost(id, userId, ({ queue, room, members }) =>
      queue.remove(room, getGuest(members, guestId)),
    );
  }

  private runAsHost(id: string, userId: string, action: RoomAction): Promise<Room> {
    return this.runAsMember(id, userId, context => {
      if (!context.actor.isHost) {
        throw new ApiError('forbidden', 'Only the host of the room can do this.');
      }
      return action(context);
    });
  }

  private async runAsMember(id: string, userId: string, action: RoomAction): Promise<Room> {
    const { bossId } = await this.load(id);
    await this.transactions.run(bossId, async queue => {
      const room = await queue.rooms.findActive(id);
      const members = await queue.tickets.listMembers(id);
      const actor = members.find(member => member.userId === userId);
      if (!room || !actor) {
        throw new ApiError('forbidden', 'The user is not a member of the room, or it is closed.');
      }
      await action({ queue, room, members, actor });
    });
    return this.get(id, userId);
  }

  private async load(id: string): Promise<StoredRoom> {
    const room = await this.repository.find(id);
    if (!room) {
      throw new ApiError('not_found', `No room has id ${id}.`);
    }
    return room;
  }
}
