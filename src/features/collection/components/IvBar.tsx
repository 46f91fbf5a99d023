import { View } from 'react-native';
import { MAX_IV } from '../../../../domain/src';
import { createStyles, spacing, useTheme } from '../../../theme';

const IVS_PER_SEGMENT = 5;
const SEGMENT_STARTS = [0, IVS_PER_SEGMENT, 2 * IVS_PER_SEGMENT];

/** The three-segment bar of the game's appraisal. Text beside it must give the number. */
export function IvBar({ iv, hasThumb }: { iv: number | null; hasThumb?: boolean }) {
  const styles = useStyles();
  const { tones, colors } = useTheme();
  const color = iv === MAX_IV ? tones.danger.strong : colors.accentFill;
  const value = iv ?? 0;
  return (
    <View aria-hidden style={styles.bar}>
      {SEGMENT_STARTS.map(start => {
        const fraction = Math.min(1, Math.max(0, (value - start) / IVS_PER_SEGMENT));
        return (
          <View key={start} style={styles.segment}>
            <View style={[styles.fill, { width: `${fraction * 100}%`, backgroundColor: color }]} />
          </View>
        );
      })}
      {hasThumb && (
        <View
          style={[
            styles.thumb,
            {
              left: `${(value / MAX_IV) * 100}%`,
              borderColor: iv === null ? colors.outline : color,
            },
          ]}
        />
      )}
    </View>
  );
}

export const IV_THUMB_SIZE = 20;

const useStyles = createStyles(({ colors, radius }) => ({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  segment: {
    flex: 1,
    height: 8,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.track,
  },
  fill: { height: '100%' },
  thumb: {
    position: 'absolute',
    width: IV_THUMB_SIZE,
    height: IV_THUMB_SIZE,
    marginLeft: -IV_THUMB_SIZE / 2,
    borderRadius: radius.round,
    borderWidth: 3,
    backgroundColor: colors.section,
  },
}));
