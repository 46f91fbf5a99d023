import type { Routes } from '../../navigation/types';
import { PaywallScreen } from './screens/PaywallScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    Paywall: undefined;
  }
}

export const subscriptionRoutes = {
  Paywall: { component: PaywallScreen, link: { tab: 'settings', path: 'plus' } },
} satisfies Routes;
