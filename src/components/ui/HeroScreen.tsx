import { type PropsWithChildren, type ReactNode, useState } from 'react';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollViewProps,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { createStyles, spacing } from '../../theme';
import { HeroBackground } from './HeroBackground';
import { Screen } from './Screen';
import { BackButton, HEADER_BAR_HEIGHT, StackHeader } from './ScreenHeader';
import { ScreenScrollView } from './ScreenScrollView';
import type { TextColor } from './Text';

const COLLAPSE_OFFSET = 24;
const MAX_ARTWORK_SIZE = 140;
const ARTWORK_WIDTH_SHARE = 0.34;

/** Returns the size of a hero's artwork that leaves the title enough width. */
export function useHeroArtworkSize(): number {
  const { width, fontScale } = useWindowDimensions();
  return Math.min(MAX_ARTWORK_SIZE, (width * ARTWORK_WIDTH_SHARE) / fontScale);
}

interface HeroScreenProps {
  /** Shown in the header once the hero scrolls away. */
  title: string;
  gradient: readonly [string, string];
  /** A `HeroPill`. It has a row of its own, since it would wrap beside the artwork. */
  pill?: ReactNode;
  heroContent: ReactNode;
  artwork: ReactNode;
  /** Receives the icon colour, which differs over the hero and in the plain header. */
  renderHeaderActions?(color: TextColor): ReactNode;
  actions?: ReactNode;
  refreshControl?: ScrollViewProps['refreshControl'];
  isPlain?: boolean;
}

/** A detail screen that opens with a gradient hero under the status bar. */
export function HeroScreen({
  title,
  gradient,
  pill,
  heroContent,
  artwork,
  renderHeaderActions,
  actions,
  refreshControl,
  isPlain,
  children,
}: PropsWithChildren<HeroScreenProps>) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const hasLargeText = useHasLargeText();
  const [isScrolled, setIsScrolled] = useState(false);
  // In two panes the status bar also covers the list, so it keeps the theme's style.
  const hasHeroStatusBar = !useIsWideLayout() && !isScrolled;

  function updateIsScrolled({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    setIsScrolled(nativeEvent.contentOffset.y > COLLAPSE_OFFSET);
  }

  const header = (
    <View style={styles.header}>
      {isScrolled ? (
        <StackHeader title={title} actions={renderHeaderActions?.('primary')} />
      ) : (
        <View style={[styles.heroBar, { marginTop: top }]}>
          <BackButton color="onHero" />
          <View style={styles.heroActions}>{renderHeaderActions?.('onHero')}</View>
        </View>
      )}
    </View>
  );

  return (
    <Screen
      isPlain={isPlain}
      actions={actions}
      statusBarStyle={hasHeroStatusBar ? 'light-content' : undefined}
    >
      {header}
      {/* Keeps the header's white controls readable when a pull moves the hero from under them. */}
      <View
        style={[styles.backdrop, { height: top + HEADER_BAR_HEIGHT, backgroundColor: gradient[1] }]}
      />
      <ScreenScrollView
        onScroll={updateIsScrolled}
        scrollEventThrottle={32}
        refreshControl={refreshControl}
      >
        <View style={[styles.hero, { paddingTop: top + HEADER_BAR_HEIGHT }]}>
          <HeroBackground gradient={gradient} />
          {pill}
          <View style={[styles.heroBody, hasLargeText && styles.stackedHero]}>
            <View style={hasLargeText ? styles.stackedHeroContent : styles.heroContent}>
              {heroContent}
            </View>
            {artwork}
          </View>
        </View>
        {children}
      </ScreenScrollView>
    </Screen>
  );
}

const useStyles = createStyles(() => ({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0 },
  heroBar: {
    height: HEADER_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 6,
  },
  heroActions: { flexDirection: 'row', alignItems: 'center' },
  hero: { gap: spacing.s, padding: spacing.l, overflow: 'hidden' },
  heroBody: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.m },
  heroContent: { flex: 1, gap: spacing.s },
  stackedHero: { flexDirection: 'column' },
  stackedHeroContent: { alignSelf: 'stretch', gap: spacing.s },
}));
