import { type PropsWithChildren, useMemo } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

interface InsetsProviderProps {
  /** Another bar or pane already keeps the children clear of that edge. */
  isBottomCovered?: boolean;
  isLeftCovered?: boolean;
  isRightCovered?: boolean;
}

export function InsetsProvider({
  isBottomCovered,
  isLeftCovered,
  isRightCovered,
  children,
}: PropsWithChildren<InsetsProviderProps>) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const insets = useMemo(
    () => ({
      top,
      bottom: isBottomCovered ? 0 : bottom,
      left: isLeftCovered ? 0 : left,
      right: isRightCovered ? 0 : right,
    }),
    [top, bottom, left, right, isBottomCovered, isLeftCovered, isRightCovered],
  );
  return <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>;
}
