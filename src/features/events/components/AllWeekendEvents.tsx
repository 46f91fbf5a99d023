import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ResolvedEvent } from '../../../../domain/src';
import { Chip, ChipRow, RowGroup, Section } from '../../../components/ui';
import { useFormat } from '../../../i18n';
import { EventRow } from './EventRow';

interface AllWeekendEventsProps {
  events: ResolvedEvent[];
  nowMs: number;
  onOpen(eventId: string): void;
}

export function AllWeekendEvents({ events, nowMs, onOpen }: AllWeekendEventsProps) {
  const { t } = useTranslation('events');
  const { localize } = useFormat();
  const [isExpanded, setIsExpanded] = useState(false);
  const label = isExpanded ? t('planner.hide') : t('planner.show', { count: events.length });

  return (
    <Section
      title={t('planner.allWeekend')}
      action={{ label, onPress: () => setIsExpanded(!isExpanded) }}
    >
      {isExpanded ? (
        <RowGroup>
          {events.map(resolved => (
            <EventRow key={resolved.event.id} resolved={resolved} nowMs={nowMs} onOpen={onOpen} />
          ))}
        </RowGroup>
      ) : (
        <ChipRow>
          {events.map(({ event }) => (
            <Chip key={event.id} label={localize(event.name)} onPress={() => onOpen(event.id)} />
          ))}
        </ChipRow>
      )}
    </Section>
  );
}
