import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createStyles, MOTION_DURATION_MS } from '../../theme';
import { ListRow, type ListRowProps } from './ListRow';

const THUMB_TRAVEL = 20;

interface ToggleRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading' | 'disabled'> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch. It is drawn from tokens, which the platform switch cannot follow. */
export function ToggleRow({ value, onChange, ...rowProps }: ToggleRowProps) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS }) },
    ],
  }));
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  track: { width: 50, padding: 3, borderRadius: radius.round, backgroundColor: colors.outline },
  activeTrack: { backgroundColor: colors.accentFill },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radius.round,
    backgroundColor: colors.onAccentFill,
  },
}));
