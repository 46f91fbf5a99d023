import { Inject, Injectable } from '@nestjs/common';
import { MINUTE_MS, SECOND_MS } from '../../../domain/src/index.ts';
import { Clock } from '../clock/clock.ts';
import { CONFIG, type Config } from '../config/config.ts';
import { addSeconds } from './add-seconds.ts';
import { type StoredTicket, TicketsRepository } from './tickets.repository.ts';

const MIN_ESTIMATE_MATCH_COUNT = 3;
/** One room matches several tickets at once, which over a shorter span would overstate the rate. */
const MIN_ESTIMATE_SPAN_MS = MINUTE_MS;

export interface QueuePosition {
  position: number;
  estimatedWaitSeconds: number | null;
}

interface QueueSnapshot {
  sortKeys: number[];
  secondsPerMatch: number | null;
}

function countSmallerKeys(sortedKeys: number[], key: number): number {
  let [low, high] = [0, sortedKeys.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (sortedKeys[middle]! < key) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

function createPosition(aheadCount: number, secondsPerMatch: number | null): QueuePosition {
  const position = aheadCount + 1;
  const estimatedWaitSeconds = secondsPerMatch && Math.ceil(position * secondsPerMatch);
  return { position, estimatedWaitSeconds };
}

@Injectable()
export class QueuePositions {
  private readonly snapshotsByBossId = new Map<string, Promise<QueueSnapshot>>();

  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly repository: TicketsRepository,
    private readonly clock: Clock,
  ) {}

  async getExactPosition(ticket: StoredTicket): Promise<QueuePosition> {
    const aheadCount = await this.repository.countAhead(ticket);
    return createPosition(aheadCount, await this.measureSecondsPerMatch(ticket.bossId));
  }

  /** In a long queue, the position can be QUEUE_SNAPSHOT_TTL_MS old. */
  async getRecentPosition({ bossId, sortKey }: StoredTicket): Promise<QueuePosition> {
    const { sortKeys, secondsPerMatch } = await this.getSnapshot(bossId);
    return createPosition(countSmallerKeys(sortKeys, sortKey), secondsPerMatch);
  }

  private getSnapshot(bossId: string): Promise<QueueSnapshot> {
    let snapshot = this.snapshotsByBossId.get(bossId);
    if (!snapshot) {
      snapshot = this.loadSnapshot(bossId);
      this.snapshotsByBossId.set(bossId, snapshot);
      const evictSnapshot = () => this.snapshotsByBossId.delete(bossId);
      snapshot.then(({ sortKeys }) => {
        if (sortKeys.length < this.config.QUEUE_SNAPSHOT_MIN_LENGTH) {
          evictSnapshot();
        } else {
          setTimeout(evictSnapshot, this.config.QUEUE_SNAPSHOT_TTL_MS).unref();
        }
      }, evictSnapshot);
    }
    return snapshot;
  }

  private async loadSnapshot(bossId: string): Promise<QueueSnapshot> {
    const [sortKeys, secondsPerMatch] = await Promise.all([
      this.repository.listSortKeys(bossId),
      this.measureSecondsPerMatch(bossId),
    ]);
    return { sortKeys, secondsPerMatch };
  }

  private async measureSecondsPerMatch(bossId: string): Promise<number | null> {
    const now = this.clock.getNow();
    const { matchCount, firstMatchedAt } = await this.repository.summarizeMatches(
      bossId,
      addSeconds(now, -this.config.WAIT_ESTIMATE_WINDOW_SECONDS),
    );
    if (firstMatchedAt === null || matchCount < MIN_ESTIMATE_MATCH_COUNT) {
      return null;
    }
    const spanMs = Math.max(now.getTime() - Date.parse(firstMatchedAt), MIN_ESTIMATE_SPAN_MS);
    return spanMs / SECOND_MS / matchCount;
  }
}
