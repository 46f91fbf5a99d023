import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type BriefEntry, type BriefEntryKind, getDayOfMonth } from '../../../../domain/src';
import { Badge, Column, ListRow, RowGroup, Text } from '../../../components/ui';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useFormat } from '../../../i18n';
import { createStyles, spacing, type ToneName } from '../../../theme';
import { useBriefEntryText } from '../hooks/useBriefEntryText';
import { EventTile } from './EventTile';

const KIND_TONES: Record<BriefEntryKind, ToneName> = {
  new: 'accent',
  changed: 'warning',
  updated: 'warning',
  ended: 'neutral',
};

interface BriefDayProps {
  dayStartMs: number;
  entries: BriefEntry[];
  nowMs: number;
  onOpen(eventId: string): void;
}

export function BriefDay({ dayStartMs, entries, nowMs, onOpen }: BriefDayProps) {
  const { t } = useTranslation('events');
  const styles = useStyles();
  const { localize, formatWallClock, getLocalDay } = useFormat();
  const getEntryText = useBriefEntryText(nowMs);
  const hasLargeText = useHasLargeText();
  const isToday = getLocalDay(nowMs) === dayStartMs;

  return (
    <View style={styles.day}>
      <View
        accessible
        role="heading"
        aria-label={formatWallClock(dayStartMs, 'longDay')}
        style={styles.date}
      >
        <Text variant="caption" color={isToday ? 'accent' : 'secondary'}>
          {formatWallClock(dayStartMs, 'weekday')}
        </Text>
        <Text variant="figure" isTabular color={isToday ? 'accent' : 'primary'}>
          {getDayOfMonth(dayStartMs)}
        </Text>
      </View>
      <Column fill>
        <RowGroup>
          {entries.map(entry => {
            const { event, kind } = entry;
            const { previousText, text } = getEntryText(entry);
            const label =
              kind === 'ended' && entry.endMs! > nowMs
                ? t('brief.ending')
                : t(`brief.kinds.${kind}`);
            const badge = <Badge label={label} tone={KIND_TONES[kind]} />;
            return (
              <ListRow
                key={`${event.id}:${kind}`}
                leading={<EventTile event={event} size={44} />}
                title={localize(event.name)}
                titleAccessory={hasLargeText && badge}
                subtitle={
                  previousText === undefined ? (
                    text
                  ) : (
                    <>
                      <Text variant="secondary" color="secondary" style={styles.previousTime}>
                        {previousText}
                      </Text>
                      {` → ${text}`}
                    </>
                  )
                }
                trailing={!hasLargeText && <View style={styles.badge}>{badge}</View>}
                onPress={() => onOpen(event.id)}
              />
            );
          })}
        </RowGroup>
      </Column>
    </View>
  );
}

const useStyles = createStyles(({ colors, borderWidth }) => ({
  day: {
    flexDirection: 'row',
    gap: spacing.m,
    paddingHorizontal: spacing.l,
    paddingVertical: spacing.xs,
    borderBottomWidth: borderWidth,
    borderColor: colors.border,
    backgroundColor: colors.section,
  },
  date: { minWidth: 34, alignItems: 'center', paddingTop: spacing.m },
  previousTime: { textDecorationLine: 'line-through' },
  badge: { maxWidth: '32%' },
}));
