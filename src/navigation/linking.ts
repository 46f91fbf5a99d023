import type { LinkingOptions } from '@react-navigation/native';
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

export function createLinking(apiUrl: string): LinkingOptions<TabParamList> {
  return {
    prefixes: [LINK_SCHEME, `${apiUrl}/open`],
    // The default drops the launching link if reading it takes over 150 ms, as on a cold start.
    getInitialURL: () => Linking.getInitialURL(),
    config: { screens: Object.fromEntries(TAB_NAMES.map(tab => [tab, getTabConfig(tab)])) },
  };
}
