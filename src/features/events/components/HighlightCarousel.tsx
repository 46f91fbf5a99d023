import { useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import type { ResolvedEvent } from '../../../../domain/src';
import { Column, HeroBackground, HeroTitle, Row, Text, Touchable } from '../../../components/ui';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useFormat } from '../../../i18n';
import { createStyles, spacing } from '../../../theme';
import { useEventTexts } from '../hooks/useEventTexts';
import { useEventTone } from '../hooks/useEventTone';
import { CountdownPill } from './CountdownPill';
import { EventArtwork } from './EventArtwork';

/** How much of the next card shows, as a hint that the row scrolls. */
const NEXT_CARD_PEEK = 30;
const ARTWORK_WIDTH_SHARE = 0.32;
const MAX_ARTWORK_SIZE = 120;

interface HighlightProps {
  nowMs: number;
  onOpen(eventId: string): void;
}

function HighlightCard({
  resolved,
  width,
  nowMs,
  onOpen,
}: HighlightProps & { resolved: ResolvedEvent; width: number }) {
  const styles = useStyles();
  const { localize } = useFormat();
  const { describeSchedule } = useEventTexts();
  const hasLargeText = useHasLargeText();
  const { event } = resolved;
  const artworkSize = Math.min(MAX_ARTWORK_SIZE, width * ARTWORK_WIDTH_SHARE);

  return (
    <Touchable onPress={() => onOpen(event.id)} style={[styles.card, { width }]}>
      <HeroBackground
        gradient={useEventTone(event).gradient}
        ringInset={spacing.l + artworkSize / 2}
      />
      <CountdownPill resolved={resolved} nowMs={nowMs} />
      <Column gap="xs">
        <Row align="flex-end" gap="xl">
          <Column fill>
            <HeroTitle variant="figure" numberOfLines={3}>
              {localize(event.name)}
            </HeroTitle>
          </Column>
          {!hasLargeText && <EventArtwork event={event} size={artworkSize} />}
        </Row>
        <Text variant="secondary" color="onHero">
          {describeSchedule(resolved, nowMs)}
        </Text>
      </Column>
    </Touchable>
  );
}

export function HighlightCarousel({
  events,
  ...cardProps
}: HighlightProps & { events: ResolvedEvent[] }) {
  const styles = useStyles();
  const [rowWidth, setRowWidth] = useState(useWindowDimensions().width);
  const cardWidth =
    rowWidth - spacing.l - (events.length > 1 ? spacing.section + NEXT_CARD_PEEK : spacing.l);

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={cardWidth + spacing.section}
      decelerationRate="fast"
      contentContainerStyle={styles.row}
      onLayout={({ nativeEvent }) =>
        nativeEvent.layout.width > 0 && setRowWidth(nativeEvent.layout.width)
      }
    >
      {events.map(resolved => (
        <HighlightCard
          key={resolved.event.id}
          resolved={resolved}
          width={cardWidth}
          {...cardProps}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles(({ radius }) => ({
  row: { gap: spacing.section, paddingHorizontal: spacing.l },
  card: {
    minHeight: 176,
    justifyContent: 'space-between',
    gap: spacing.xs,
    padding: spacing.l,
    borderRadius: radius.hero,
    overflow: 'hidden',
  },
}));
