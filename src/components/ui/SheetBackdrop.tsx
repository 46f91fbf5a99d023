import { BottomSheetBackdrop, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { useTheme } from '../../theme';

const BACKDROP_OPACITY = 0.5;

/** Covers half of the pixels, which dims a screen without blending colours. */
function Checkerboard({ color }: { color: string }) {
  return (
    <Svg width="100%" height="100%" pointerEvents="none">
      <Defs>
        <Pattern id="checkerboard" width={4} height={4} patternUnits="userSpaceOnUse">
          <Path d="M0 0h2v2H0zM2 2h2v2H2z" fill={color} />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#checkerboard)" />
    </Svg>
  );
}

export function SheetBackdrop(props: BottomSheetBackdropProps) {
  const { colors, artworkStyle } = useTheme();
  const isRetro = artworkStyle === 'retro';
  const backgroundColor = isRetro ? 'transparent' : colors.backdrop;
  // The close button serves screen readers, and the backdrop's own label is English only.
  return (
    <View aria-hidden style={props.style}>
      <BottomSheetBackdrop
        {...props}
        style={[props.style, { backgroundColor }]}
        opacity={isRetro ? 1 : BACKDROP_OPACITY}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        accessible={false}
        accessibilityRole={null}
      >
        {isRetro && <Checkerboard color={colors.backdrop} />}
      </BottomSheetBackdrop>
    </View>
  );
}
