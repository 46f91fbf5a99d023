import { View } from 'react-native';
import { Column, HeroBackground, Row, Text, type TextProps } from '../../../components/ui';
import type { WidgetEntry, WidgetEvent, WidgetNotice, WidgetSize } from '../../../services/widgets';
import { createStyles, spacing, useTheme } from '../../../theme';

export const WIDGET_HEIGHT = 158;
const MEDIUM_WIDGET_WIDTH = 338;
const TILE_SIZE = 38;

/** A widget's size is fixed, so its text does not scale. */
function Label(props: TextProps) {
  return <Text color="onHero" numberOfLines={1} maxFontSizeMultiplier={1} {...props} />;
}

function NoticeContent({ notice }: { notice: WidgetNotice }) {
  return (
    <>
      <HeroBackground gradient={useTheme().accentGradient} hasRings={false} />
      <Column fill justify="flex-end">
        <Label variant="section" numberOfLines={2}>
          {notice.title}
        </Label>
        <Label variant="caption" numberOfLines={3}>
          {notice.message}
        </Label>
      </Column>
    </>
  );
}

function NextEventContent({ event }: { event: WidgetEvent }) {
  return (
    <>
      <HeroBackground gradient={event.gradient} hasRings={false} />
      <Column fill gap="xs">
        <Label variant="badge">{event.liveLabel ?? event.typeLabel}</Label>
        <Label variant="section" numberOfLines={3}>
          {event.name}
        </Label>
      </Column>
      <Column>
        <Label variant="label">{event.date}</Label>
        <Label variant="caption">{event.time}</Label>
      </Column>
    </>
  );
}

function EventRow({ event }: { event: WidgetEvent }) {
  const styles = useStyles();
  return (
    <Row gap="section" style={styles.row}>
      <View style={styles.tile}>
        <HeroBackground gradient={event.gradient} hasRings={false} />
        <Label variant="badge">{event.weekday}</Label>
        <Label variant="item" style={styles.dayOfMonth}>
          {event.dayOfMonth}
        </Label>
      </View>
      <Column fill>
        <Label variant="item" color="primary">
          {event.name}
        </Label>
        <Label variant="caption" color="secondary">
          {event.time}
        </Label>
      </Column>
      {event.liveLabel !== null && (
        <Label variant="badge" color="success">
          {event.liveLabel}
        </Label>
      )}
    </Row>
  );
}

/** Draws `entry` in the layout of the home screen widgets. */
export function WidgetPreview({ entry, size }: { entry: WidgetEntry; size: WidgetSize }) {
  const styles = useStyles();
  const { events, notice } = entry;
  const visibleEvents = size === 'small' ? events.slice(0, 1) : events;
  const descriptions = notice
    ? [notice.title, notice.message]
    : visibleEvents.map(({ name, date, time }) => `${name}, ${date}, ${time}`);
  return (
    <View
      accessible
      role="img"
      aria-label={descriptions.join('. ')}
      style={[styles.widget, styles[size]]}
    >
      {notice && <NoticeContent notice={notice} />}
      {!notice && size === 'small' && <NextEventContent event={events[0]!} />}
      {size === 'medium' && events.map(event => <EventRow key={event.url} event={event} />)}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, floatingShadow }) => ({
  widget: {
    height: WIDGET_HEIGHT,
    justifyContent: 'center',
    padding: spacing.m,
    overflow: 'hidden',
    borderRadius: radius.hero,
    backgroundColor: colors.section,
    boxShadow: floatingShadow,
  },
  small: { width: WIDGET_HEIGHT },
  medium: { width: '100%', maxWidth: MEDIUM_WIDGET_WIDTH },
  row: { height: 44 },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
  },
  dayOfMonth: { lineHeight: 17 },
}));
