import { CommonActions, getActionFromState, type LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';
import { LINK_SCHEME } from './linkScheme';
import { ROUTES, SCREEN_NAMES } from './routes';
import { TAB_NAMES, TABS } from './tabs';
import type { TabName, TabParamList } from './types';

function getTabConfig(tab: TabName) {
  const paths = SCREEN_NAMES.flatMap(name => {
    const { link } = ROUTES[name];
    return link?.tab === tab ? [[name, link.path]] : [];
  });
  // With the list under it, a linked screen has somewhere to go back to.
  return { initialRouteName: TABS[tab].rootScreen, screens: Object.fromEntries(paths) };
}

/** A link to a tab's first screen goes back to it. The default pushes a second copy. */
const getLinkAction: typeof getActionFromState = (state, config) => {
  const { name: tab, state: stackState } = state.routes[0]!;
  const screenName = stackState?.routes[stackState.routes.length - 1]?.name;
  return screenName === TABS[tab as TabName]?.rootScreen
    ? CommonActions.navigate(tab, { screen: screenName, pop: true })
    : getActionFromState(state, config);
};

export function createLinking(apiUrl: string): LinkingOptions<TabParamList> {
  return {
    prefixes: [LINK_SCHEME, `${apiUrl}/open`],
    // The default drops the launching link if reading it takes over 150 ms, as on a cold start.
    getInitialURL: () => Linking.getInitialURL(),
    getActionFromState: getLinkAction,
    config: { screens: Object.fromEntries(TAB_NAMES.map(tab => [tab, getTabConfig(tab)])) },
  };
}
