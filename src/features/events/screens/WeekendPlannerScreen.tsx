import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buildWeekendPlan, type WeekendPlan } from '../../../../domain/src';
import { ContentPlaceholder } from '../../../components/content';
import { IconButton, Screen, Section, SkeletonBlock, StackHeader } from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import { useFormat } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/types';
import { useAddToCalendar } from '../hooks/useAddToCalendar';
import { useEvents } from '../hooks/useEvents';
import { useSelectedWeek } from '../hooks/useSelectedWeek';
import { WeekendPlannerView } from './WeekendPlannerScreen.view';

/** Returns the first day with a timed event still to come, else the first day that is not over. */
function findInitialDayIndex({ days }: WeekendPlan, nowMs: number): number {
  const initialDay =
    days.find(day => day.blocks.some(block => block.endMs > nowMs)) ??
    days.find(day => day.endMs > nowMs);
  return initialDay ? days.indexOf(initialDay) : 0;
}

export function WeekendPlannerScreen({ navigation }: ScreenProps<'WeekendPlanner'>) {
  const { t } = useTranslation('events');
  const { timeZone } = useFormat();
  const content = useEvents();
  const addToCalendar = useAddToCalendar();
  const nowMs = useNow();
  const week = useSelectedWeek(nowMs);
  const plan = useMemo(
    () => buildWeekendPlan(content.value ?? [], week.startMs, timeZone),
    [content.value, week.startMs, timeZone],
  );
  const [selectedDayIndex, setSelectedDayIndex] = useState<number>();
  const timedEvents = [
    ...new Set(plan.days.flatMap(day => day.blocks.map(block => block.resolved))),
  ];

  const calendarButton = (
    <IconButton
      icon={CalendarPlus}
      label={t('planner.addToCalendar')}
      isDisabled={timedEvents.length === 0}
      onPress={() => addToCalendar.run(timedEvents)}
    />
  );
  return (
    <Screen header={<StackHeader title={t('planner.title')} actions={calendarButton} />}>
      {content.value ? (
        <WeekendPlannerView
          content={content}
          plan={plan}
          week={week}
          dayIndex={selectedDayIndex ?? findInitialDayIndex(plan, nowMs)}
          nowMs={nowMs}
          onSelectDay={setSelectedDayIndex}
          onOpenEvent={eventId => navigation.navigate('EventDetail', { eventId })}
        />
      ) : (
        <ContentPlaceholder content={content}>
          <Section>
            <SkeletonBlock height={120} radius="control" />
          </Section>
          <Section>
            <SkeletonBlock height={380} radius="control" />
          </Section>
        </ContentPlaceholder>
      )}
    </Screen>
  );
}
