import { resolveTime } from '../events/resolveEvent.ts';
import type { Interval } from '../time/calendar.ts';
import { HOUR_MS } from '../time/durations.ts';
import type { BossSchedule, RaidBoss } from './raidBoss.ts';

const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;
const MIN_UTC_OFFSET_MS = -12 * HOUR_MS;

/** A boss with the instants between which it appears in one time zone. */
export type ResolvedBoss = RaidBoss & Interval;

/** Returns `bosses` with their instants in `timeZone`, sorted by start. */
export function resolveBosses(bosses: readonly RaidBoss[], timeZone: string): ResolvedBoss[] {
  return bosses
    .map(boss => ({
      ...boss,
      startMs: resolveTime(boss.activeFrom, boss.localTime, timeZone),
      endMs: resolveTime(boss.activeTo, boss.localTime, timeZone),
    }))
    .sort((first, second) => first.startMs - second.startMs);
}

/** Returns the interval from the start in the earliest time zone to the end in the latest. */
export function getWorldwideInterval({ activeFrom, activeTo, localTime }: BossSchedule): Interval {
  return {
    startMs: Date.parse(activeFrom) - (localTime ? MAX_UTC_OFFSET_MS : 0),
    endMs: Date.parse(activeTo) - (localTime ? MIN_UTC_OFFSET_MS : 0),
  };
}

/** Whether the boss appears in at least one time zone, so that a remote raid is possible. */
export function isBossActive(boss: BossSchedule, nowMs: number): boolean {
  const { startMs, endMs } = getWorldwideInterval(boss);
  return startMs <= nowMs && nowMs < endMs;
}
