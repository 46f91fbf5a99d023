import Ticket from 'lucide-react-native/icons/ticket';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type EventStatus, getEventStatus, type ResolvedEvent } from '../../../../domain/src';
import { Badge, Column, Icon, Row, RowHighlight, Text, Touchable } from '../../../components/ui';
import { useFormat } from '../../../i18n';
import { useOpenDetailParams } from '../../../navigation/OpenDetailContext';
import { spacing, type ToneName, useTheme } from '../../../theme';
import { useEventTexts } from '../hooks/useEventTexts';
import { EVENT_TYPE_STYLES } from '../utils/eventTypeStyles';
import { EventTile } from './EventTile';

const STATUS_TONES: Record<EventStatus, ToneName> = {
  live: 'success',
  upcoming: 'accent',
  ended: 'neutral',
  unannounced: 'neutral',
};

interface EventRowProps {
  resolved: ResolvedEvent;
  nowMs: number;
  onOpen(eventId: string): void;
}

export const EventRow = memo(function EventRowContent({ resolved, nowMs, onOpen }: EventRowProps) {
  const { t } = useTranslation('events');
  const { localize } = useFormat();
  const { describeSchedule } = useEventTexts();
  const { event } = resolved;
  const typeColor = useTheme().types[EVENT_TYPE_STYLES[event.type].colorType].strong;
  const status = getEventStatus(resolved, nowMs);
  const isOpen = useOpenDetailParams('EventDetail')?.eventId === event.id;

  return (
    <RowHighlight isActive={isOpen}>
      <Touchable onPress={() => onOpen(event.id)} style={styles.row}>
        <EventTile event={event} size={60} />
        <Column fill style={styles.texts}>
          <Row wrap gap="xs" justify="space-between">
            <Row gap="xs" style={styles.shrink}>
              <Text variant="label" style={[styles.shrink, { color: typeColor }]}>
                {t(`types.${event.type}`)}
              </Text>
              {event.ticketed && (
                <Icon
                  icon={Ticket}
                  size={14}
                  color="secondary"
                  label={t('filters.ticketOptions.ticketed')}
                />
              )}
            </Row>
            <Badge label={t(`status.${status}`)} tone={STATUS_TONES[status]} />
          </Row>
          <Text variant="item" numberOfLines={3}>
            {localize(event.name)}
          </Text>
          <Text variant="secondary" color="secondary">
            {describeSchedule(resolved, nowMs)}
          </Text>
        </Column>
      </Touchable>
    </RowHighlight>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    paddingVertical: spacing.section,
  },
  texts: { gap: 1 },
  shrink: { flexShrink: 1 },
});
