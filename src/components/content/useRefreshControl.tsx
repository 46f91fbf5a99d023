import { RefreshControl } from 'react-native';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useTheme } from '../../theme';

/** Returns the `refreshControl` of a list. It spins only for a refresh that the player pulled. */
export function useRefreshControl(refresh: () => Promise<unknown>) {
  const { colors, tones } = useTheme();
  const { run, isRunning } = useExclusiveAction(refresh);
  return (
    <RefreshControl
      refreshing={isRunning}
      onRefresh={run}
      tintColor={colors.textSecondary}
      colors={[tones.accent.strong]}
      progressBackgroundColor={colors.section}
    />
  );
}
