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
        <View
          style={[
            styles.track,
            value && styles.activeTrack,
            rowProps.disabled && styles.disabledTrack,
          ]}
        >
          <Animated.View
            style={[styles.thumb, rowProps.disabled && styles.disabledThumb, thumbStyle]}
          />
        </View>
      }
    />
  );
}

const useStyles = createStyles(({ colors, radius, buttonBorderWidth }) => ({
  track: {
    width: 50,
    padding: 3 - buttonBorderWidth,
    borderRadius: radius.round,
    borderWidth: buttonBorderWidth,
    borderColor: colors.accentFill,
    backgroundColor: colors.outline,
  },
  activeTrack: { backgroundColor: colors.accentFill },
  disabledTrack: { borderStyle: 'dashed', backgroundColor: colors.disabledFill },
  disabledThumb: { borderWidth: 0, backgroundColor: colors.outline },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radius.round,
    borderWidth: buttonBorderWidth,
    borderColor: colors.accentFill,
    backgroundColor: colors.onAccentFill,
  },
}));
