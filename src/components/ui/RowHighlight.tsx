import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { createStyles, spacing } from '../../theme';

/** Tints the row whose detail is open. The tint extends into the margin, so the row stays aligned. */
export function RowHighlight({ isActive, children }: PropsWithChildren<{ isActive: boolean }>) {
  const styles = useStyles();
  return <View style={isActive && styles.active}>{children}</View>;
}

const useStyles = createStyles(({ tones, radius }) => ({
  active: {
    marginHorizontal: -spacing.s,
    paddingHorizontal: spacing.s,
    borderRadius: radius.control,
    backgroundColor: tones.accent.tint,
  },
}));
