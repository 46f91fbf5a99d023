import Newspaper from 'lucide-react-native/icons/newspaper';
import Share from 'lucide-react-native/icons/share-2';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { buildWeeklyBrief } from '../../../../domain/src';
import { ContentPlaceholder, StaleNotice, useRefreshControl } from '../../../components/content';
import {
  EmptyState,
  IconButton,
  Row,
  Screen,
  ScreenScrollView,
  Section,
  SkeletonBlock,
  SkeletonRows,
  StackHeader,
  StatTile,
} from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import { useShareText } from '../../../hooks/useShareText';
import { useFormat } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/types';
import { WeeklySuggestions } from '../../raids';
import { BriefDay } from '../components/BriefDay';
import { WeekSwitcher } from '../components/WeekSwitcher';
import { useBriefEntryText } from '../hooks/useBriefEntryText';
import { useEvents } from '../hooks/useEvents';
import { useSelectedWeek } from '../hooks/useSelectedWeek';

const COUNTED_KINDS = ['new', 'changed', 'ended'] as const;

export function WeeklyBriefScreen({ navigation }: ScreenProps<'WeeklyBrief'>) {
  const { t } = useTranslation(['events', 'common']);
  const { timeZone, localize, formatWallClock, formatDayRange, formatNumber } = useFormat();
  const content = useEvents();
  const refreshControl = useRefreshControl(content.refresh);
  const shareText = useShareText();
  const nowMs = useNow();
  const week = useSelectedWeek(nowMs);
  const getEntryText = useBriefEntryText(nowMs);
  const brief = useMemo(
    () => buildWeeklyBrief(content.value ?? [], week.startMs, timeZone),
    [content.value, week.startMs, timeZone],
  );
  const weekLabel = formatDayRange(week.startMs, 7);

  function shareBrief() {
    const paragraphs = brief.days.map(({ dayStartMs, entries }) => {
      const lines = entries.map(
        entry => `• ${localize(entry.event.name)}: ${getEntryText(entry).text}`,
      );
      return [formatWallClock(dayStartMs, 'day'), ...lines].join('\n');
    });
    void shareText([`${t('brief.title')} · ${weekLabel}`, ...paragraphs].join('\n\n'));
  }

  const shareButton = (
    <IconButton
      icon={Share}
      label={t('common:share')}
      isDisabled={brief.days.length === 0}
      onPress={shareBrief}
    />
  );
  return (
    <Screen header={<StackHeader title={t('brief.title')} actions={shareButton} />}>
      {content.value ? (
        <ScreenScrollView contentContainerStyle={styles.content} refreshControl={refreshControl}>
          <StaleNotice content={content} />
          <Section>
            <WeekSwitcher week={week} label={weekLabel} />
            <Row wrap align="stretch">
              {COUNTED_KINDS.map(kind => (
                <StatTile
                  key={kind}
                  label={t(`brief.counts.${kind}`)}
                  value={formatNumber(brief.counts[kind])}
                />
              ))}
            </Row>
          </Section>
          <WeeklySuggestions events={content.value} weekStartMs={week.startMs} nowMs={nowMs} />
          {brief.days.map(day => (
            <BriefDay
              key={day.dayStartMs}
              {...day}
              nowMs={nowMs}
              onOpen={eventId => navigation.navigate('EventDetail', { eventId })}
            />
          ))}
          {brief.days.length === 0 && (
            <EmptyState
              icon={Newspaper}
              title={t('brief.empty.title')}
              message={t('brief.empty.message')}
            />
          )}
        </ScreenScrollView>
      ) : (
        <ContentPlaceholder content={content}>
          <Section>
            <SkeletonBlock height={100} radius="control" />
          </Section>
          <Section>
            <SkeletonRows rowCount={7} tileSize={44} />
          </Section>
        </ContentPlaceholder>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
