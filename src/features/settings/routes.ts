import type { Routes } from '../../navigation/types';
import { CreditsScreen } from './screens/CreditsScreen';
import { PrivacyScreen, TermsScreen } from './screens/LegalScreens';
import { SettingsScreen } from './screens/SettingsScreen';
import { ThemesScreen } from './screens/ThemesScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    Settings: undefined;
    Themes: undefined;
    Privacy: undefined;
    Terms: undefined;
    Credits: undefined;
  }
}

export const settingsRoutes = {
  Settings: {
    component: SettingsScreen,
    link: { tab: 'settings', path: 'settings' },
    hasTabBar: true,
  },
  Themes: { component: ThemesScreen, link: { tab: 'settings', path: 'themes' }, hasTabBar: true },
  Privacy: { component: PrivacyScreen, link: { tab: 'settings', path: 'privacy' } },
  Terms: { component: TermsScreen, link: { tab: 'settings', path: 'terms' } },
  Credits: { component: CreditsScreen, link: { tab: 'settings', path: 'credits' } },
} satisfies Routes;
