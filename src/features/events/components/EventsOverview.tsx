import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  buildWeekendPlan,
  buildWeeklyBrief,
  getWeekStart,
  type ResolvedEvent,
  selectHighlights,
} from '../../../../domain/src';
import { Card, Column, Icon, type IconComponent, Row, Text } from '../../../components/ui';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useFormat } from '../../../i18n';
import { useAppNavigation } from '../../../navigation/types';
import { spacing } from '../../../theme';
import { HighlightCarousel } from './HighlightCarousel';

interface ShortcutProps {
  icon: IconComponent;
  title: string;
  summary: string;
  onPress(): void;
}

function Shortcut({ icon, title, summary, onPress }: ShortcutProps) {
  return (
    <Card onPress={onPress} style={[styles.shortcut, useHasLargeText() && styles.fullWidth]}>
      <Row>
        <Icon icon={icon} size={18} color="accent" />
        <Text variant="label" style={styles.shortcutTitle}>
          {title}
        </Text>
      </Row>
      <Text variant="caption" color="secondary">
        {summary}
      </Text>
    </Card>
  );
}

interface EventsOverviewProps {
  events: ResolvedEvent[];
  nowMs: number;
  onOpen(eventId: string): void;
}

/** The top of the unfiltered list: the next timed events, the brief and the planner. */
export function EventsOverview({ events, nowMs, onOpen }: EventsOverviewProps) {
  const { t } = useTranslation('events');
  const navigation = useAppNavigation();
  const { timeZone, getLocalDay } = useFormat();
  const weekStartMs = getWeekStart(getLocalDay(nowMs));
  const { counts } = useMemo(
    () => buildWeeklyBrief(events, weekStartMs, timeZone),
    [events, weekStartMs, timeZone],
  );
  const { timedEventCount } = useMemo(
    () => buildWeekendPlan(events, weekStartMs, timeZone),
    [events, weekStartMs, timeZone],
  );
  const highlights = selectHighlights(events, nowMs);
  const briefSummary = [
    t('brief.newCount', { count: counts.new }),
    ...(counts.changed > 0 ? [t('brief.changedCount', { count: counts.changed })] : []),
  ].join(' · ');

  return (
    <Column gap="m" style={styles.overview}>
      {highlights.length > 0 && (
        <HighlightCarousel events={highlights} nowMs={nowMs} onOpen={onOpen} />
      )}
      <Row wrap gap="section" align="stretch" style={styles.shortcuts}>
        <Shortcut
          icon={Newspaper}
          title={t('brief.shortTitle')}
          summary={briefSummary}
          onPress={() => navigation.navigate('WeeklyBrief')}
        />
        <Shortcut
          icon={CalendarRange}
          title={t('planner.shortTitle')}
          summary={t('planner.summary', { count: timedEventCount })}
          onPress={() => navigation.navigate('WeekendPlanner')}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  overview: { paddingVertical: spacing.m },
  shortcuts: { paddingHorizontal: spacing.l },
  shortcut: { flexGrow: 1, flexBasis: '40%', gap: spacing.xs, paddingRight: spacing.xs },
  fullWidth: { flexBasis: '100%' },
  shortcutTitle: { flex: 1 },
});
