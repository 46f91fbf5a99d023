import { useWindowDimensions, View } from 'react-native';
import {
  convertToWallClock,
  HOUR_MS,
  type TimelineBlock,
  type WeekendDay,
} from '../../../../domain/src';
import { CreatureArtwork } from '../../../components/creature';
import { Text, Touchable } from '../../../components/ui';
import { useFormat } from '../../../i18n';
import { createStyles, MIN_TOUCH_SIZE, spacing } from '../../../theme';
import { useEventTone } from '../hooks/useEventTone';

const HOUR_HEIGHT = 58;
const LABEL_WIDTH = 52;
const ARTWORK_SIZE = 60;
const MIN_HOURS_FOR_ARTWORK = 2.5;
const MIN_HOURS_FOR_TWO_LINES = 1.5;

interface BlockProps {
  block: TimelineBlock;
  getOffset(instantMs: number): number;
  onOpen(eventId: string): void;
}

function Block({ block, getOffset, onOpen }: BlockProps) {
  const styles = useStyles();
  const { localize, formatTimeRange } = useFormat();
  const { event, startMs, endMs } = block.resolved;
  const { strong, tint } = useEventTone(event);
  const [featured] = event.featured;
  const hourCount = (block.endMs - block.startMs) / HOUR_MS;
  const widthPercent = 100 / block.columnCount;
  const top = getOffset(block.startMs);

  return (
    <Touchable
      onPress={() => onOpen(event.id)}
      style={[
        styles.slot,
        {
          top,
          height: getOffset(block.endMs) - top,
          left: `${block.columnIndex * widthPercent}%`,
          width: `${widthPercent}%`,
        },
      ]}
    >
      <View style={[styles.block, { backgroundColor: tint }]}>
        <View style={[styles.stripe, { backgroundColor: strong }]} />
        <View style={styles.blockTexts}>
          <Text variant="label" numberOfLines={hourCount < MIN_HOURS_FOR_TWO_LINES ? 1 : 3}>
            {localize(event.name)}
          </Text>
          <Text variant="caption" style={{ color: strong }}>
            {formatTimeRange(startMs!, endMs!)}
          </Text>
        </View>
        {featured && hourCount >= MIN_HOURS_FOR_ARTWORK && (
          <View style={styles.artwork}>
            <CreatureArtwork species={featured} size={ARTWORK_SIZE} />
          </View>
        )}
      </View>
    </Touchable>
  );
}

interface TimelineProps {
  /** A day with at least one block. */
  day: WeekendDay;
  nowMs: number;
  onOpen(eventId: string): void;
}

/** Draws the hours from one before the first block to one after the last. */
export function Timeline({ day, nowMs, onOpen }: TimelineProps) {
  const styles = useStyles();
  const { formatWallClock, timeZone } = useFormat();
  const scale = Math.max(1, useWindowDimensions().fontScale);
  const getHourIndex = (instantMs: number) => (instantMs - day.startMs) / HOUR_MS;
  const firstHour = Math.max(0, Math.floor(getHourIndex(day.blocks[0]!.startMs)) - 1);
  const latestEndMs = Math.max(...day.blocks.map(block => block.endMs));
  const lastHour = Math.ceil(Math.min(getHourIndex(day.endMs), getHourIndex(latestEndMs) + 1));
  const hours = Array.from(
    { length: lastHour - firstHour + 1 },
    (_, index) => day.startMs + (firstHour + index) * HOUR_MS,
  );
  const getOffset = (instantMs: number) =>
    (getHourIndex(instantMs) - firstHour) * HOUR_HEIGHT * scale;
  const height = getOffset(hours[hours.length - 1]!);
  const nowOffset = getOffset(nowMs);

  return (
    <View style={[styles.timeline, { height }]}>
      {hours.map(hourMs => (
        <View key={hourMs} aria-hidden style={[styles.hour, { top: getOffset(hourMs) }]}>
          <Text
            variant="caption"
            color="secondary"
            numberOfLines={1}
            style={{ width: LABEL_WIDTH * scale }}
          >
            {formatWallClock(convertToWallClock(hourMs, timeZone), 'hour')}
          </Text>
          <View style={styles.hourLine} />
        </View>
      ))}
      <View style={[styles.blocks, { left: LABEL_WIDTH * scale }]}>
        {nowOffset >= 0 && nowOffset <= height && (
          <View style={[styles.now, { top: nowOffset }]}>
            <View style={styles.nowDot} />
            <View style={styles.nowLine} />
          </View>
        )}
        {day.blocks.map(block => (
          <Block
            key={block.resolved.event.id}
            block={block}
            getOffset={getOffset}
            onOpen={onOpen}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, tones, radius, borderWidth }) => ({
  timeline: { marginVertical: spacing.m },
  hour: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 40,
    marginTop: -20,
    flexDirection: 'row',
    alignItems: 'center',
  },
  hourLine: { flex: 1, height: borderWidth, backgroundColor: colors.border },
  blocks: { position: 'absolute', top: 0, bottom: 0, right: -2 },
  slot: { position: 'absolute', minHeight: MIN_TOUCH_SIZE, padding: 2 },
  block: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.s,
    padding: spacing.s,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  stripe: { width: 3, borderRadius: radius.round },
  blockTexts: { flex: 1 },
  artwork: { position: 'absolute', right: spacing.s, bottom: spacing.s },
  now: {
    position: 'absolute',
    left: -spacing.s,
    right: 0,
    marginTop: -4,
    flexDirection: 'row',
    alignItems: 'center',
  },
  nowDot: { width: 8, height: 8, borderRadius: radius.round, backgroundColor: tones.danger.strong },
  nowLine: { flex: 1, height: 1, backgroundColor: tones.danger.strong },
}));
