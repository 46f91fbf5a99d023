import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Pattern, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../theme';

const RINGS_SIZE = 320;
const MATRIX_CELL_SIZE = 6;

interface HeroBackgroundProps {
  gradient: readonly [string, string];
  /** The distance from the bottom right corner to the centre of the rings, on both axes. */
  ringInset?: number;
  hasRings?: boolean;
}

/** Fills its parent, which must clip, with a gradient and two rings behind the artwork. */
export function HeroBackground({ gradient, ringInset = 88, hasRings = true }: HeroBackgroundProps) {
  const fillId = useId().replace(/\W/g, '');
  const { colors, artworkStyle } = useTheme();
  const isRetro = artworkStyle === 'retro';
  const center = RINGS_SIZE / 2;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: gradient[1] }]}>
      <Svg width="100%" height="100%">
        <Defs>
          {isRetro ? (
            <Pattern
              id={fillId}
              width={MATRIX_CELL_SIZE}
              height={MATRIX_CELL_SIZE}
              patternUnits="userSpaceOnUse"
            >
              <Rect width={2} height={2} fill={gradient[0]} />
            </Pattern>
          ) : (
            <LinearGradient id={fillId} x1="0" y1="0" x2="1" y2="0.6">
              <Stop offset="0" stopColor={gradient[0]} />
              <Stop offset="1" stopColor={gradient[1]} />
            </LinearGradient>
          )}
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${fillId})`} />
      </Svg>
      {hasRings && !isRetro && (
        <Svg
          width={RINGS_SIZE}
          height={RINGS_SIZE}
          style={[styles.rings, { right: ringInset - center, bottom: ringInset - center }]}
        >
          <Circle cx={center} cy={center} r={135} fill={colors.onHero} opacity={0.07} />
          <Circle cx={center} cy={center} r={88} fill={colors.onHero} opacity={0.09} />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ rings: { position: 'absolute' } });
