import type { i18n } from 'i18next';
import { isShortEvent, type ResolvedEvent } from '../../../../domain/src';
import type { Format } from '../../../i18n';
import { LINK_SCHEME } from '../../../navigation/linkScheme';
import type { WidgetEntry, WidgetEvent, WidgetNotice } from '../../../services/widgets';
import { THEMES } from '../../../theme';
import { EVENT_TYPE_STYLES } from '../../events';

const EVENTS_PER_ENTRY = 3;
/** About a month of events. */
export const MAX_EVENT_COUNT = 40;
const NOTICE_PATHS = { empty: 'events', locked: 'widgets' };

export interface WidgetTimelineOptions {
  /** Sorted by start. */
  events: readonly ResolvedEvent[];
  nowMs: number;
  /** When Dexday Plus ends, or null without it. */
  plusExpiresAtMs: number | null;
  translator: i18n;
  format: Format;
}

/** A short event stays while it runs. A longer one would fill the widget for weeks. */
function getRemovalTime(resolved: ResolvedEvent): number {
  return isShortEvent(resolved) ? resolved.endMs! : resolved.startMs!;
}

/** Uses no relative time such as "today", which would go stale between two entries. */
function describeEvent(
  resolved: ResolvedEvent,
  { translator, format }: WidgetTimelineOptions,
): WidgetEvent {
  const t = translator.getFixedT(null, 'events');
  const { event, endMs } = resolved;
  const startMs = resolved.startMs!;
  return {
    url: `${LINK_SCHEME}events/${event.id}`,
    name: format.localize(event.name),
    typeLabel: t(`types.${event.type}`),
    weekday: format.formatDate(startMs, 'weekday'),
    dayOfMonth: String(new Date(format.getLocalDay(startMs)).getUTCDate()),
    date: format.formatDate(startMs, 'day'),
    time: isShortEvent(resolved)
      ? format.formatTimeRange(startMs, endMs!)
      : t('time.startOnly', { time: format.formatTime(startMs) }),
    liveLabel: null,
    gradient: THEMES.light.types[EVENT_TYPE_STYLES[event.type].colorType].gradient,
  };
}

function createNotice(kind: keyof typeof NOTICE_PATHS, translator: i18n): WidgetNotice {
  const t = translator.getFixedT(null, 'widgets');
  return {
    url: LINK_SCHEME + NOTICE_PATHS[kind],
    title: t(`${kind}.title`),
    message: t(`${kind}.message`),
  };
}

/** Returns an entry for `nowMs` and for each later instant at which the widgets change. */
export function buildWidgetTimeline(options: WidgetTimelineOptions): WidgetEntry[] {
  const { events, nowMs, plusExpiresAtMs, translator } = options;
  const lockMs = Math.max(nowMs, plusExpiresAtMs ?? nowMs);
  const lockedEntry = { startMs: lockMs, events: [], notice: createNotice('locked', translator) };
  if (lockMs === nowMs) {
    return [lockedEntry];
  }

  const liveLabel = translator.t('events:status.live');
  const items = events
    .filter(resolved => resolved.startMs !== null && getRemovalTime(resolved) > nowMs)
    .slice(0, MAX_EVENT_COUNT)
    .map(resolved => ({
      startMs: resolved.startMs!,
      removalMs: getRemovalTime(resolved),
      description: describeEvent(resolved, options),
    }));

  function createEntry(entryMs: number): WidgetEntry {
    const visibleEvents = items
      .filter(({ removalMs }) => removalMs > entryMs)
      .slice(0, EVENTS_PER_ENTRY)
      .map(({ startMs, description }) =>
        startMs <= entryMs ? { ...description, liveLabel } : description,
      );
    const notice = visibleEvents.length === 0 ? createNotice('empty', translator) : null;
    return { startMs: entryMs, events: visibleEvents, notice };
  }

  const changeTimes = new Set([
    nowMs,
    ...items.flatMap(({ startMs, removalMs }) => [startMs, removalMs]),
  ]);
  const entries = [...changeTimes]
    .filter(timeMs => timeMs >= nowMs && timeMs < lockMs)
    .sort((first, second) => first - second)
    .map(createEntry);
  return [...entries, lockedEntry];
}
