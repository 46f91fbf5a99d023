import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DAY_MS, getDayOfMonth, getWeekStart } from '../../../../domain/src';
import { Text, Touchable } from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import { useFormat } from '../../../i18n';
import { createStyles, MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE } from '../../../theme';
import type { DayRange } from '../utils/eventFilters';

const DAY_COUNT = 6 * 7;
const COLUMN_WIDTH = '14.28%';

interface DayCellProps {
  dayMs: number;
  todayMs: number;
  isSelected: boolean;
  /** The grid has no month headings, so its first cell and each first of a month name theirs. */
  showsMonth: boolean;
  onPress(): void;
}

function DayCell({ dayMs, todayMs, isSelected, showsMonth, onPress }: DayCellProps) {
  const styles = useStyles();
  const { formatWallClock } = useFormat();
  const textProps = {
    maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
    style: isSelected && styles.selectedText,
  };
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={formatWallClock(dayMs, 'longDay')}
      onPress={onPress}
      style={styles.cell}
    >
      <View
        style={[styles.day, dayMs === todayMs && styles.today, isSelected && styles.selectedDay]}
      >
        {showsMonth && (
          <Text variant="badge" color="accent" {...textProps}>
            {formatWallClock(dayMs, 'month')}
          </Text>
        )}
        <Text variant="item" color={dayMs < todayMs ? 'secondary' : 'primary'} {...textProps}>
          {getDayOfMonth(dayMs)}
        </Text>
      </View>
    </Touchable>
  );
}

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
    { length: DAY_COUNT },
    (_, index) => getWeekStart(todayMs) + index * DAY_MS,
  );
  const isInRange = (dayMs: number) =>
    range !== null &&
    dayMs >= range.firstDayMs &&
    dayMs < range.firstDayMs + range.dayCount * DAY_MS;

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
        {t('filters.pickDays')}
      </Text>
      <View style={styles.grid}>
        {days.slice(0, 7).map(dayMs => (
          <View key={dayMs} aria-hidden style={styles.weekday}>
            <Text variant="caption" color="secondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {formatWallClock(dayMs, 'weekday')}
            </Text>
          </View>
        ))}
        {days.map((dayMs, index) => (
          <DayCell
            key={dayMs}
            dayMs={dayMs}
            todayMs={todayMs}
            isSelected={isInRange(dayMs)}
            showsMonth={index === 0 || getDayOfMonth(dayMs) === 1}
            onPress={() => selectDay(dayMs)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, tones, radius }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  weekday: { width: COLUMN_WIDTH, height: 32, alignItems: 'center', justifyContent: 'center' },
  cell: { width: COLUMN_WIDTH, minHeight: MIN_TOUCH_SIZE, padding: 2 },
  day: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  today: { backgroundColor: tones.accent.tint },
  selectedDay: { backgroundColor: colors.accentFill },
  selectedText: { color: colors.onAccentFill },
}));
