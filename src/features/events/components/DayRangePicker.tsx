import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DAY_MS, getWeekStart } from '../../../../domain/src';
import { Text, Touchable } from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import { useFormat } from '../../../i18n';
import { createStyles, MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE } from '../../../theme';
import type { DayRange } from '../utils/eventFilters';

const WEEK_COUNT = 6;

interface DayRangePickerProps {
  range: DayRange | null;
  onChange(range: DayRange): void;
}

/** The next six weeks. The first tap picks a day, and a tap on a later day extends it to a range. */
export function DayRangePicker({ range, onChange }: DayRangePickerProps) {
  const { t } = useTranslation('events');
  const styles = useStyles();
  const { getLocalDay, formatWallClock } = useFormat();
  const todayMs = getLocalDay(useNow());
  const days = Array.from(
    { length: WEEK_COUNT * 7 },
    (_, index) => getWeekStart(todayMs) + index * DAY_MS,
  );

  function selectDay(dayMs: number) {
    const extendsRange = range?.dayCount === 1 && dayMs > range.firstDayMs;
    onChange(
      extendsRange
        ? { ...range, dayCount: (dayMs - range.firstDayMs) / DAY_MS + 1 }
        : { firstDayMs: dayMs, dayCount: 1 },
    );
  }

  return (
    <View>
      <Text variant="label" color="secondary">
        {t('filters.pickDays', {
          from: formatWallClock(days[0]!, 'monthDay'),
          to: formatWallClock(days[days.length - 1]!, 'monthDay'),
        })}
      </Text>
      <View style={styles.grid}>
        {days.slice(0, 7).map(dayMs => (
          <View key={dayMs} aria-hidden style={styles.weekday}>
            <Text variant="caption" color="secondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {formatWallClock(dayMs, 'weekday')}
            </Text>
          </View>
        ))}
        {days.map(dayMs => {
          const isSelected =
            range !== null &&
            dayMs >= range.firstDayMs &&
            dayMs < range.firstDayMs + range.dayCount * DAY_MS;
          return (
            <Touchable
              key={dayMs}
              role="checkbox"
              aria-checked={isSelected}
              aria-label={formatWallClock(dayMs, 'longDay')}
              onPress={() => selectDay(dayMs)}
              style={styles.cell}
            >
              <View
                style={[
                  styles.day,
                  dayMs === todayMs && styles.today,
                  isSelected && styles.selectedDay,
                ]}
              >
                <Text
                  variant="item"
                  color={dayMs < todayMs ? 'secondary' : 'primary'}
                  maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                  style={isSelected && styles.selectedText}
                >
                  {new Date(dayMs).getUTCDate()}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, tones, radius }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  weekday: { width: '14.28%', height: 32, alignItems: 'center', justifyContent: 'center' },
  cell: { width: '14.28%', height: MIN_TOUCH_SIZE, padding: 2 },
  day: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
  today: { backgroundColor: tones.accent.tint },
  selectedDay: { backgroundColor: colors.accentFill },
  selectedText: { color: colors.onAccentFill },
}));
