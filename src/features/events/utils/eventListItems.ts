import { EVENT_GROUPS, type EventGroup, type ResolvedEvent } from '../../../../domain/src';

export type EventListItem =
  | { kind: 'header'; key: string; group: EventGroup }
  | { kind: 'event'; key: string; resolved: ResolvedEvent; isLastInGroup: boolean };

export function buildEventListItems(
  groups: Record<EventGroup, ResolvedEvent[]>,
  includesEnded: boolean,
): EventListItem[] {
  const shownGroups = EVENT_GROUPS.filter(
    group => groups[group].length > 0 && (includesEnded || group !== 'ended'),
  );
  return shownGroups.flatMap((group): EventListItem[] => [
    { kind: 'header', key: `group:${group}`, group },
    ...groups[group].map((resolved, index, events) => ({
      kind: 'event' as const,
      key: resolved.event.id,
      resolved,
      isLastInGroup: index === events.length - 1,
    })),
  ]);
}
