import { Inject, Injectable } from '@nestjs/common';
import { HOUR_MS } from '../../../domain/src/index.ts';
import { hashToken } from '../auth/session-token.ts';
import type { SessionUser } from '../auth/sessions.repository.ts';
import { SessionsService } from '../auth/sessions.service.ts';
import { Clock } from '../clock/clock.ts';
import { CONFIG, type Config } from '../config/config.ts';
import { ApiError } from '../http/api-error.ts';
import { RateLimiter } from '../rate-limit/rate-limiter.ts';
import { addSeconds } from './add-seconds.ts';
import { createBatchLoader } from './batch-loader.ts';
import type { BossQueue } from './boss-queue.ts';
import { DeadlinesRepository } from './deadlines.repository.ts';
import { type QueuePosition, QueuePositions } from './queue-positions.ts';
import { QueueTransactions } from './queue-transactions.ts';
import type { JoinRequest, QueueTicket } from './queue.schemas.ts';
import { type StoredTicket, type TicketPoll, TicketsRepository } from './tickets.repository.ts';

/** For this long, an app that restarts can still explain why its ticket ended. */
const ENDED_TICKET_VISIBILITY_SECONDS = 3600;
const NO_POSITION: QueuePosition = { position: 0, estimatedWaitSeconds: null };

function getStatus({ state, reason, roomId }: StoredTicket): QueueTicket['status'] {
  if (state === 'ended') {
    return reason === 'expired' ? 'expired' : 'cancelled';
  }
  return roomId === null ? 'waiting' : 'matched';
}

function createNotFoundError(id: string): ApiError {
  return new ApiError('not_found', `The user has no ticket with id ${id}.`);
}

@Injectable()
export class QueueService {
  private readonly findBySession = createBatchLoader((polls: TicketPoll[]) =>
    this.tickets.findBySessions(polls, this.clock.getNow()),
  );

  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly tickets: TicketsRepository,
    private readonly deadlines: DeadlinesRepository,
    private readonly transactions: QueueTransactions,
    private readonly positions: QueuePositions,
    private readonly sessions: SessionsService,
    private readonly rateLimiter: RateLimiter,
    private readonly clock: Clock,
  ) {}

  async join(user: SessionUser, request: JoinRequest): Promise<QueueTicket> {
    const id = await this.runEntry(user, request.bossId, queue => queue.addTicket(user, request));
    const ticket = await this.receiveMatch(await this.reload(id));
    const isWaiting = getStatus(ticket) === 'waiting';
    return this.toResponse(
      ticket,
      isWaiting ? await this.positions.getExactPosition(ticket) : NO_POSITION,
    );
  }

  /** Authenticates `token` in the statement that reads the ticket, which concurrent polls share. */
  async poll(id: string, token: string | undefined): Promise<QueueTicket> {
    const ticket = token && (await this.findBySession({ id, tokenHash: hashToken(token) }));
    if (ticket) {
      return this.report(ticket);
    }
    if (token && (await this.sessions.findUser(token))) {
      throw createNotFoundError(id);
    }
    throw new ApiError('unauthorized', 'The bearer token is missing, revoked or expired.');
  }

  async findLatest(userId: string): Promise<QueueTicket | null> {
    const endedAfter = addSeconds(this.clock.getNow(), -ENDED_TICKET_VISIBILITY_SECONDS);
    const ticket = await this.tickets.findLatest(userId, endedAfter);
    return ticket ? this.report(ticket) : null;
  }

  async cancel(id: string, userId: string): Promise<void> {
    const ticket = await this.tickets.find(id);
    if (ticket?.userId !== userId) {
      throw createNotFoundError(id);
    }
    await this.transactions.run(ticket.bossId, queue => queue.leave(id));
  }

  /** Runs `addTicket` after ending the user's ticket if it is overdue or in a started room. */
  async runEntry(
    user: SessionUser,
    bossId: string,
    addTicket: (queue: BossQueue) => Promise<string>,
  ): Promise<string> {
    // Each entry can reveal other players' codes, so the limit bounds how many one user collects.
    await this.rateLimiter.consume({
      key: `queue_entry:${user.id}`,
      maxCount: this.config.QUEUE_ENTRIES_PER_USER_PER_HOUR,
      windowMs: HOUR_MS,
    });
    const previous = await this.tickets.findActive(user.id);
    if (previous) {
      // Checked first, so that a request for an unavailable boss leaves no room.
      await this.transactions.run(bossId, async queue => queue.requireTier());
      await this.transactions.run(previous.bossId, async queue => {
        const room = previous.roomId && (await queue.rooms.findActive(previous.roomId));
        if (room && room.isStarted) {
          await queue.leave(previous.id);
        }
      });
    }
    return this.transactions.run(bossId, addTicket);
  }

  /** Applies the deadlines of the room and its members now instead of at the next sweep. */
  async updateRoom(roomId: string): Promise<void> {
    const bossId = await this.deadlines.findBossIdIfDue(roomId, this.clock.getNow());
    if (bossId !== undefined) {
      await this.transactions.updateQueue(bossId);
    }
  }

  /** Records that the app has received the match, which starts the ready timeout. */
  async markReceived(id: string): Promise<void> {
    const now = this.clock.getNow();
    await this.tickets.markReceived(id, now, addSeconds(now, this.config.READY_TIMEOUT_SECONDS));
  }

  private async report(stored: StoredTicket): Promise<QueueTicket> {
    const ticket = await this.receiveMatch(await this.update(stored));
    const isWaiting = getStatus(ticket) === 'waiting';
    return this.toResponse(
      ticket,
      isWaiting ? await this.positions.getRecentPosition(ticket) : NO_POSITION,
    );
  }

  /** Applies the ticket's deadlines, and resumes it if it missed a match. */
  private async update(stored: StoredTicket): Promise<StoredTicket> {
    let ticket = stored;
    if (ticket.roomId !== null) {
      await this.updateRoom(ticket.roomId);
      ticket = await this.reload(ticket.id);
    }
    const isExpired =
      ticket.state === 'waiting' && Date.parse(ticket.expiresAt) <= this.clock.getNow().getTime();
    if (isExpired || ticket.state === 'paused') {
      await this.transactions.run(ticket.bossId, queue => queue.tickets.resume(stored.id));
      ticket = await this.reload(ticket.id);
    }
    return ticket;
  }

  private async receiveMatch(ticket: StoredTicket): Promise<StoredTicket> {
    if (ticket.state !== 'offered') {
      return ticket;
    }
    await this.markReceived(ticket.id);
    return this.reload(ticket.id);
  }

  private async reload(id: string): Promise<StoredTicket> {
    const ticket = await this.tickets.find(id);
    if (!ticket) {
      throw createNotFoundError(id);
    }
    return ticket;
  }

  private toResponse(ticket: StoredTicket, position: QueuePosition): QueueTicket {
    return {
      id: ticket.id,
      userId: ticket.userId,
      bossId: ticket.bossId,
      status: getStatus(ticket),
      position: position.position,
      estimatedWaitSeconds: position.estimatedWaitSeconds,
      priority: ticket.priority,
      isHost: ticket.isHost,
      roomId: ticket.roomId,
      reason: ticket.reason,
      joinedAt: ticket.joinedAt,
      expiresAt: ticket.expiresAt,
      serverTime: this.clock.getNow().toISOString(),
    };
  }
}
