import type { PropsWithChildren } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { createStyles, spacing } from '../../theme';
import { Touchable } from './Touchable';

interface CardProps {
  /** Marks the card whose detail is open in the other pane. */
  isHighlighted?: boolean;
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ isHighlighted, onPress, style, children }: PropsWithChildren<CardProps>) {
  const styles = useStyles();
  const cardStyle = [styles.card, isHighlighted && styles.highlighted, style];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

const useStyles = createStyles(({ colors, tones, radius, borderWidth }) => ({
  card: {
    gap: spacing.s,
    padding: spacing.m,
    borderRadius: radius.card,
    borderWidth,
    borderColor: colors.border,
    backgroundColor: colors.section,
  },
  highlighted: { borderColor: tones.accent.strong, backgroundColor: tones.accent.tint },
}));
