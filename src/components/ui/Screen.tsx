import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, StatusBar, type StatusBarStyle, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, spacing, useTheme } from '../../theme';

interface ScreenProps {
  header?: ReactNode;
  /** The content of the bar at the bottom, usually `ActionButtons`. */
  actions?: ReactNode;
  /** Uses the section colour, for a screen that is one block. */
  isPlain?: boolean;
  statusBarStyle?: StatusBarStyle;
}

/** The frame of every screen: status bar, safe areas, keyboard avoidance and the action bar. */
export function Screen({
  header,
  actions,
  isPlain,
  statusBarStyle,
  children,
}: PropsWithChildren<ScreenProps>) {
  const styles = useStyles();
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      {isFocused && <StatusBar barStyle={statusBarStyle ?? theme.statusBarStyle} />}
      {header}
      <View style={[styles.body, isPlain && styles.plainBody]}>{children}</View>
      {actions ? <View style={styles.actionBar}>{actions}</View> : null}
      <View style={{ height: insets.bottom }} />
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors, borderWidth }) => ({
  screen: { flex: 1, backgroundColor: colors.section },
  body: { flex: 1, backgroundColor: colors.page },
  plainBody: { backgroundColor: colors.section },
  actionBar: {
    paddingHorizontal: spacing.l,
    paddingVertical: spacing.m,
    borderTopWidth: borderWidth,
    borderColor: colors.border,
  },
}));
