// The library calls these components as plain functions, so they can use no hook or fragment.
/* eslint-disable react-native/no-inline-styles -- These styles are not React Native styles. */
import {
  FlexWidget,
  type FlexWidgetStyle,
  type HexColor,
  TextWidget,
} from 'react-native-android-widget';
import type { WidgetEntry, WidgetEvent, WidgetNotice, WidgetSize } from '../../services/widgets';
import { spacing, type TextVariant, textVariants, type Theme, THEMES } from '../../theme';

const ROW_HEIGHT = 44;
const TILE_SIZE = 38;
/** Below this height, the small widget has room for two lines of the name. */
const TALL_WIDGET_MIN_HEIGHT = 150;
const { fonts, radius, colors: lightColors } = THEMES.light;
const FRAME_STYLE: FlexWidgetStyle = {
  width: 'match_parent',
  height: 'match_parent',
  padding: spacing.m,
  borderRadius: radius.hero,
};

interface WidgetLayout {
  size: WidgetSize;
  /** In dp. It depends on the launcher's grid, and the player can resize the widget. */
  height: number;
}

interface LabelProps {
  text: string;
  variant: TextVariant;
  color?: string;
  maxLines?: number;
}

function Label({ text, variant, color = lightColors.onHero, maxLines = 1 }: LabelProps) {
  const { fontSize, weight } = textVariants[variant];
  const style = { fontSize, fontFamily: fonts[weight], color: color as HexColor };
  // The widget's size is fixed, so larger text would be clipped.
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
      style={style}
    />
  );
}

function getGradientStyle([from, to]: readonly [string, string]): FlexWidgetStyle {
  return {
    backgroundGradient: { from: from as HexColor, to: to as HexColor, orientation: 'TL_BR' },
  };
}

/** A widget is drawn as a bitmap, so a screen reader needs the `texts` as a label. */
function getLinkProps(uri: string, texts: (string | null)[]) {
  const accessibilityLabel = texts.filter(Boolean).join(', ');
  return { clickAction: 'OPEN_URI', clickActionData: { uri }, accessibilityLabel };
}

function getEventLinkProps({ url, name, liveLabel, date, time }: WidgetEvent) {
  return getLinkProps(url, [name, liveLabel, date, time]);
}

function NoticeView({ notice: { url, title, message } }: { notice: WidgetNotice }) {
  return (
    <FlexWidget
      {...getLinkProps(url, [title, message])}
      style={{
        ...FRAME_STYLE,
        ...getGradientStyle(THEMES.light.accentGradient),
        justifyContent: 'flex-end',
      }}
    >
      <Label text={title} variant="section" maxLines={2} />
      <Label text={message} variant="caption" maxLines={3} />
    </FlexWidget>
  );
}

function NextEventView({ event, height }: { event: WidgetEvent; height: number }) {
  return (
    <FlexWidget
      {...getEventLinkProps(event)}
      style={{ ...FRAME_STYLE, ...getGradientStyle(event.gradient) }}
    >
      <Label text={event.liveLabel ?? event.typeLabel} variant="badge" />
      <FlexWidget style={{ flex: 1, paddingTop: spacing.xs }}>
        <Label
          text={event.name}
          variant="section"
          maxLines={height < TALL_WIDGET_MIN_HEIGHT ? 2 : 3}
        />
      </FlexWidget>
      <Label text={event.date} variant="label" />
      <Label text={event.time} variant="caption" />
    </FlexWidget>
  );
}

function EventRow({ event, theme: { colors, tones } }: { event: WidgetEvent; theme: Theme }) {
  return (
    <FlexWidget
      {...getEventLinkProps(event)}
      style={{
        width: 'match_parent',
        height: ROW_HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
      }}
    >
      <FlexWidget
        style={{
          ...getGradientStyle(event.gradient),
          width: TILE_SIZE,
          height: TILE_SIZE,
          borderRadius: radius.control,
          alignItems: 'center',
          justifyContent: 'center',
        }}
      >
        <Label text={event.weekday} variant="badge" />
        <Label text={event.dayOfMonth} variant="item" />
      </FlexWidget>
      <FlexWidget style={{ flex: 1, width: 0, paddingHorizontal: spacing.section }}>
        <Label text={event.name} variant="item" color={colors.text} />
        <Label text={event.time} variant="caption" color={colors.textSecondary} />
      </FlexWidget>
      {event.liveLabel !== null && (
        <Label text={event.liveLabel} variant="badge" color={tones.success.strong} />
      )}
    </FlexWidget>
  );
}

function renderEntry(
  { events, notice }: WidgetEntry,
  { size, height }: WidgetLayout,
  theme: Theme,
) {
  if (notice) {
    return <NoticeView notice={notice} />;
  }
  if (size === 'small') {
    return <NextEventView event={events[0]!} height={height} />;
  }
  const rowCount = Math.max(1, Math.floor((height - 2 * spacing.m) / ROW_HEIGHT));
  return (
    <FlexWidget
      style={{
        ...FRAME_STYLE,
        justifyContent: 'center',
        backgroundColor: theme.colors.section as HexColor,
      }}
    >
      {events.slice(0, rowCount).map(event => (
        <EventRow key={event.url} event={event} theme={theme} />
      ))}
    </FlexWidget>
  );
}

export function renderAndroidWidget(entry: WidgetEntry, layout: WidgetLayout) {
  return {
    light: renderEntry(entry, layout, THEMES.light),
    dark: renderEntry(entry, layout, THEMES.dark),
  };
}
