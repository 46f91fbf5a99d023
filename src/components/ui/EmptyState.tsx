import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { createStyles, spacing, useTheme } from '../../theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconComponent;
  /** Replaces the drawing of the icon on three cards. */
  illustration?: ReactNode;
  title: string;
  message?: string;
}

function CardsIllustration({ icon }: { icon: IconComponent }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.illustration}>
      <View style={[styles.card, styles.leftCard]} />
      <View style={[styles.card, styles.rightCard]} />
      <View style={[styles.card, styles.frontCard]}>
        <Icon icon={icon} size={34} tintColor={useTheme().colors.onAccentFill} />
      </View>
    </View>
  );
}

/** Fills the rest of a screen with a message. Its children are the buttons for what to do next. */
export function EmptyState({
  icon,
  illustration,
  title,
  message,
  children,
}: PropsWithChildren<EmptyStateProps>) {
  const styles = useStyles();
  return (
    <ScrollView
      style={styles.container}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
    >
      {illustration ?? <CardsIllustration icon={icon} />}
      <Text variant="figure" role="heading" align="center" style={styles.text}>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="secondary" align="center" style={styles.text}>
          {message}
        </Text>
      )}
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, tones, types, radius }) => ({
  container: { flexGrow: 1, backgroundColor: colors.section },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.s,
    padding: spacing.xxl,
  },
  illustration: {
    width: 190,
    height: 112,
    marginBottom: spacing.l,
    alignItems: 'center',
    justifyContent: 'center',
  },
  card: { position: 'absolute', width: 72, height: 94, borderRadius: radius.card },
  leftCard: {
    left: 10,
    top: 14,
    backgroundColor: tones.accent.tint,
    transform: [{ rotate: '-12deg' }],
  },
  rightCard: {
    right: 10,
    top: 14,
    backgroundColor: types.fire.tint,
    transform: [{ rotate: '12deg' }],
  },
  frontCard: {
    width: 86,
    height: 112,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: colors.section,
    backgroundColor: colors.accentFill,
  },
  text: { maxWidth: 340 },
  actions: { width: '100%', maxWidth: 340, gap: spacing.section, marginTop: spacing.m },
}));
