import { type PropsWithChildren, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { spacing, type Theme, useTheme } from '../../theme';
import { Column, Row } from './Stack';

const PULSE_DURATION_MS = 800;

/** Wraps the blocks of a loading layout. Reanimated skips the pulse under reduced motion. */
export function Skeleton({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));
  // A pulse would blend shades that the Retro palette does not have.
  const hasPulse = useTheme().artworkStyle !== 'retro';
  useEffect(() => {
    opacity.value = hasPulse
      ? withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true)
      : 1;
  }, [hasPulse, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.container, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height: number;
  radius?: keyof Theme['radius'];
}

export function SkeletonBlock({ width = '100%', height, radius = 'badge' }: SkeletonBlockProps) {
  const theme = useTheme();
  return (
    <View
      style={{
        width,
        height,
        borderRadius: theme.radius[radius],
        backgroundColor: theme.colors.track,
      }}
    />
  );
}

export function SkeletonRows({ rowCount, tileSize = 56 }: { rowCount: number; tileSize?: number }) {
  return Array.from({ length: rowCount }, (_, index) => (
    <Row key={index} gap="m" style={styles.row}>
      <SkeletonBlock width={tileSize} height={tileSize} radius="control" />
      <Column fill gap="s">
        <SkeletonBlock width="55%" height={14} />
        <SkeletonBlock width="80%" height={11} />
      </Column>
    </Row>
  ));
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, overflow: 'hidden' },
  row: { paddingVertical: spacing.xs },
});
