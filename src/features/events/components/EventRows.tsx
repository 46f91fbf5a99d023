import type { ResolvedEvent } from '../../../../domain/src';
import { RowGroup } from '../../../components/ui';
import { EventRow } from './EventRow';

interface EventRowsProps {
  events: ResolvedEvent[];
  nowMs: number;
  onOpen(eventId: string): void;
}

export function EventRows({ events, nowMs, onOpen }: EventRowsProps) {
  return (
    <RowGroup>
      {events.map(resolved => (
        <EventRow key={resolved.event.id} resolved={resolved} nowMs={nowMs} onOpen={onOpen} />
      ))}
    </RowGroup>
  );
}
