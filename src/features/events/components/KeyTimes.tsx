import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type ResolvedEvent, resolveSchedule, resolveTime } from '../../../../domain/src';
import { Notice, Section, Text } from '../../../components/ui';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useFormat } from '../../../i18n';
import { createStyles, spacing } from '../../../theme';
import { useEventTexts } from '../hooks/useEventTexts';

export function KeyTimes({ resolved, nowMs }: { resolved: ResolvedEvent; nowMs: number }) {
  const { t } = useTranslation('events');
  const styles = useStyles();
  const { localize, timeZone } = useFormat();
  const { formatDateTime, markLocal, describeFullSchedule } = useEventTexts();
  const hasLargeText = useHasLargeText();
  const { event } = resolved;
  const { previousSchedule, changeNote } = event;

  const rows = [
    { label: t('detail.starts'), timeMs: resolved.startMs, order: resolved.startMs ?? -Infinity },
    { label: t('detail.ends'), timeMs: resolved.endMs, order: resolved.endMs ?? Infinity },
    ...event.keyTimes.map(({ label, timeUtc }) => {
      const timeMs = resolveTime(timeUtc, event.localTime, timeZone);
      return { label: localize(label), timeMs, order: timeMs };
    }),
  ].sort((first, second) => first.order - second.order);

  const previousText =
    previousSchedule &&
    t('detail.previously', {
      schedule: describeFullSchedule({
        event: { ...event, ...previousSchedule },
        ...resolveSchedule(previousSchedule, timeZone),
      }),
    });

  return (
    <Section
      title={t('detail.keyTimes')}
      detail={t(event.localTime ? 'detail.sameEverywhere' : 'detail.yourZone')}
    >
      <View>
        {rows.map(({ label, timeMs }, index) => (
          <View key={index} accessible style={styles.row}>
            <View style={styles.rail}>
              <View style={[styles.line, index === 0 && styles.hidden]} />
              <View style={[styles.dot, timeMs !== null && timeMs <= nowMs && styles.passedDot]} />
              <View style={[styles.line, index === rows.length - 1 && styles.hidden]} />
            </View>
            <View style={[styles.texts, !hasLargeText && styles.columns]}>
              <Text variant="secondary" color="secondary" style={!hasLargeText && styles.label}>
                {label}
              </Text>
              <Text variant="item" style={styles.time}>
                {timeMs === null
                  ? t('status.unannounced')
                  : markLocal(formatDateTime(timeMs), event.localTime)}
              </Text>
            </View>
          </View>
        ))}
      </View>
      {(changeNote || previousText) && (
        <Notice
          tone="warning"
          icon={History}
          message={changeNote ? localize(changeNote) : t('detail.timesChanged')}
          detail={previousText ?? undefined}
        />
      )}
    </Section>
  );
}

const useStyles = createStyles(({ colors, tones, radius }) => ({
  row: { flexDirection: 'row', gap: spacing.m },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  hidden: { opacity: 0 },
  dot: {
    width: 12,
    height: 12,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: tones.accent.strong,
  },
  passedDot: { backgroundColor: tones.accent.strong },
  texts: { flex: 1, paddingVertical: 6 },
  columns: { flexDirection: 'row', alignItems: 'center', gap: spacing.s },
  label: { width: '28%', maxWidth: 160 },
  time: { flexShrink: 1 },
}));
