import {
  CommonActions,
  type NavigationProp,
  type ParamListBase,
  type Route,
} from '@react-navigation/native';
import { useMemo } from 'react';

/**
 * Returns `navigation` with a `navigate` that replaces every screen above `route`.
 * A replaced screen gets `beforeRemove`, so it can ask about unsaved changes.
 */
export function useListPaneNavigation(
  navigation: NavigationProp<ParamListBase>,
  route: Route<string>,
) {
  return useMemo(() => {
    function replaceDetail(name: string, params?: object) {
      const routes = [
        { key: route.key, name: route.name },
        { name, params },
      ];
      navigation.dispatch(CommonActions.reset({ routes }));
    }
    return { ...navigation, navigate: replaceDetail } as NavigationProp<ParamListBase>;
  }, [navigation, route.key, route.name]);
}
