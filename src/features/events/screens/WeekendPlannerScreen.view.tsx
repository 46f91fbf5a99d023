import Coffee from 'lucide-react-native/icons/coffee';
import Layers from 'lucide-react-native/icons/layers';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getDayOfMonth, type WeekendPlan } from '../../../../domain/src';
import type { ContentState } from '../../../api';
import { StaleNotice, useRefreshControl } from '../../../components/content';
import { Notice, ScreenScrollView, Section, UnderlineTabs } from '../../../components/ui';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useFormat } from '../../../i18n';
import { spacing } from '../../../theme';
import { AllWeekendEvents } from '../components/AllWeekendEvents';
import { EventRows } from '../components/EventRows';
import { Timeline } from '../components/Timeline';
import { WeekSwitcher } from '../components/WeekSwitcher';
import type { SelectedWeek } from '../hooks/useSelectedWeek';

/** In narrower columns the names break inside words, so such a day is shown as a list. */
const MAX_TIMELINE_COLUMN_COUNT = 3;

interface WeekendPlannerViewProps {
  content: ContentState;
  plan: WeekendPlan;
  week: SelectedWeek;
  dayIndex: number;
  nowMs: number;
  onSelectDay(dayIndex: number): void;
  onOpenEvent(eventId: string): void;
}

export function WeekendPlannerView({
  content,
  plan,
  week,
  dayIndex,
  nowMs,
  onSelectDay,
  onOpenEvent,
}: WeekendPlannerViewProps) {
  const { t } = useTranslation('events');
  const { localize, formatWallClock, formatDayRange, formatTimeRange } = useFormat();
  const day = plan.days[dayIndex]!;
  const maxColumnCount = useHasLargeText() ? 1 : MAX_TIMELINE_COLUMN_COUNT;
  const fitsTimeline = day.blocks.every(block => block.columnCount <= maxColumnCount);
  const weekendLabel = formatDayRange(plan.days[0]!.dayStartMs, plan.days.length);
  const dayOptions = plan.days.map(({ dayStartMs }, index) => ({
    value: index,
    label: t('planner.day', {
      weekday: formatWallClock(dayStartMs, 'weekday'),
      day: getDayOfMonth(dayStartMs),
    }),
  }));

  return (
    <ScreenScrollView refreshControl={useRefreshControl(content.refresh)}>
      <StaleNotice content={content} />
      <Section style={styles.switcher}>
        <WeekSwitcher week={week} label={weekendLabel} />
      </Section>
      <UnderlineTabs options={dayOptions} value={dayIndex} onChange={onSelectDay} />
      {plan.allWeekend.length > 0 && (
        <AllWeekendEvents events={plan.allWeekend} nowMs={nowMs} onOpen={onOpenEvent} />
      )}
      <Section>
        {day.overlaps.map(({ startMs, endMs, events }) => (
          <Notice
            key={startMs}
            tone="warning"
            icon={Layers}
            message={t('planner.overlap', {
              count: events.length,
              time: formatTimeRange(startMs, endMs),
            })}
            detail={events.map(({ event }) => localize(event.name)).join(' · ')}
          />
        ))}
        {day.blocks.length === 0 ? (
          <Notice
            tone="neutral"
            icon={Coffee}
            message={t('planner.freeDay.title')}
            detail={t('planner.freeDay.message')}
          />
        ) : fitsTimeline ? (
          <Timeline day={day} nowMs={nowMs} onOpen={onOpenEvent} />
        ) : (
          <EventRows
            events={day.blocks.map(block => block.resolved)}
            nowMs={nowMs}
            onOpen={onOpenEvent}
          />
        )}
      </Section>
      {day.partialEvents.length > 0 && (
        <Section title={t('planner.alsoOn')}>
          <EventRows events={day.partialEvents} nowMs={nowMs} onOpen={onOpenEvent} />
        </Section>
      )}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({ switcher: { marginBottom: 0, paddingBottom: spacing.section } });
