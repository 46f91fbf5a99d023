import type { PropsWithChildren } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { createStyles, spacing } from '../../theme';
import { Touchable } from './Touchable';

interface CardProps {
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ onPress, style, children }: PropsWithChildren<CardProps>) {
  const cardStyle = [useStyles().card, style];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

const useStyles = createStyles(({ colors, radius, borderWidth }) => ({
  card: {
    gap: spacing.s,
    padding: spacing.m,
    borderRadius: radius.card,
    borderWidth,
    borderColor: colors.border,
    backgroundColor: colors.section,
  },
}));
