import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ResolvedEvent } from '../../../../domain/src';
import { Chip, ChipRow, Section } from '../../../components/ui';
import { useFormat } from '../../../i18n';
import { EventRows } from './EventRows';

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
        <EventRows events={events} nowMs={nowMs} onOpen={onOpen} />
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
