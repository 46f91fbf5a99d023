import type { NavigationProp } from '@react-navigation/native';
import { type TabParamList, useAppNavigation } from '../../../navigation/types';

/** Returns a function that leaves the current screen for the Raids list. Any tab can hold a boss. */
export function useOpenBossList(): () => void {
  const navigation = useAppNavigation();
  return () => {
    navigation.popToTop();
    navigation
      .getParent<NavigationProp<TabParamList>>()
      .navigate('raids', { screen: 'Raids', pop: true });
  };
}
