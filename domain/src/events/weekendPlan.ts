import { getDaysInterval, getWeekendInterval, type Interval } from '../time/calendar.ts';
import { DAY_MS } from '../time/durations.ts';
import { isShortEvent } from './groupEvents.ts';
import { overlapsInterval, type ResolvedEvent } from './resolveEvent.ts';

/** The part of an event that falls on one day, and its column among the events beside it. */
export interface TimelineBlock extends Interval {
  resolved: ResolvedEvent;
  columnIndex: number;
  columnCount: number;
}

export interface TimelineOverlap extends Interval {
  events: ResolvedEvent[];
}

export interface WeekendDay extends Interval {
  /** A wall clock value. */
  dayStartMs: number;
  blocks: TimelineBlock[];
  overlaps: TimelineOverlap[];
  /** Events of over a day that run on this day but do not span the whole weekend. */
  partialEvents: ResolvedEvent[];
}

export interface WeekendPlan {
  allWeekend: ResolvedEvent[];
  /** Friday from 18:00, Saturday and Sunday. */
  days: WeekendDay[];
  timedEventCount: number;
}

const WEEKEND_DAY_INDEXES = [4, 5, 6];

/** Gives each block the first free column. Blocks that overlap in a chain share a column count. */
function layOutBlocks(events: ResolvedEvent[], day: Interval): TimelineBlock[] {
  const clusters: { blocks: TimelineBlock[]; columnEnds: number[] }[] = [];
  for (const resolved of events) {
    const startMs = Math.max(resolved.startMs!, day.startMs);
    const endMs = Math.min(resolved.endMs!, day.endMs);
    let cluster = clusters[clusters.length - 1];
    if (!cluster?.columnEnds.some(columnEndMs => columnEndMs > startMs)) {
      cluster = { blocks: [], columnEnds: [] };
      clusters.push(cluster);
    }
    const freeIndex = cluster.columnEnds.findIndex(columnEndMs => columnEndMs <= startMs);
    const columnIndex = freeIndex === -1 ? cluster.columnEnds.length : freeIndex;
    cluster.columnEnds[columnIndex] = endMs;
    cluster.blocks.push({ resolved, startMs, endMs, columnIndex, columnCount: 0 });
  }
  return clusters.flatMap(({ blocks, columnEnds }) =>
    blocks.map(block => ({ ...block, columnCount: columnEnds.length })),
  );
}

function findOverlaps(blocks: TimelineBlock[]): TimelineOverlap[] {
  const boundaries = [...new Set(blocks.flatMap(block => [block.startMs, block.endMs]))].sort(
    (first, second) => first - second,
  );
  return boundaries.slice(1).flatMap((endMs, index) => {
    const startMs = boundaries[index]!;
    const activeBlocks = blocks.filter(block => block.startMs <= startMs && block.endMs >= endMs);
    return activeBlocks.length > 1
      ? [{ startMs, endMs, events: activeBlocks.map(block => block.resolved) }]
      : [];
  });
}

/** Plans the weekend of the week from the wall clock `weekStartMs`. `events` are sorted by start. */
export function buildWeekendPlan(
  events: readonly ResolvedEvent[],
  weekStartMs: number,
  timeZone: string,
): WeekendPlan {
  const weekend = getWeekendInterval(weekStartMs, timeZone);
  const weekendEvents = events.filter(resolved => overlapsInterval(resolved, weekend));
  const spansWeekend = ({ startMs, endMs }: ResolvedEvent) =>
    startMs! <= weekend.startMs && (endMs ?? Infinity) >= weekend.endMs;

  const days = WEEKEND_DAY_INDEXES.map((dayIndex): WeekendDay => {
    const dayStartMs = weekStartMs + dayIndex * DAY_MS;
    const wholeDay = getDaysInterval(dayStartMs, 1, timeZone);
    const day = { startMs: Math.max(wholeDay.startMs, weekend.startMs), endMs: wholeDay.endMs };
    const dayEvents = weekendEvents.filter(
      resolved => !spansWeekend(resolved) && overlapsInterval(resolved, day),
    );
    const blocks = layOutBlocks(dayEvents.filter(isShortEvent), day);
    const partialEvents = dayEvents.filter(resolved => !isShortEvent(resolved));
    return { ...day, dayStartMs, blocks, overlaps: findOverlaps(blocks), partialEvents };
  });

  return {
    allWeekend: weekendEvents.filter(spansWeekend),
    days,
    timedEventCount: weekendEvents.filter(isShortEvent).length,
  };
}
