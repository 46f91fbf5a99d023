import { type StyleProp, View, type ViewStyle } from 'react-native';
import { createStyles } from '../../theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Omit it where text beside the bar gives the same figure. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ fraction, label, style }: ProgressBarProps) {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      role="progressbar"
      aria-hidden={!label}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  track: { height: 5, borderRadius: radius.round, backgroundColor: colors.track },
  fill: { height: '100%', borderRadius: radius.round, backgroundColor: colors.accentFill },
}));
