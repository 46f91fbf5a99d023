import type { Routes } from '../../navigation/types';
import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { SignInScreen } from './screens/SignInScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    SignIn: undefined;
    DeleteAccount: undefined;
  }
}

export const accountRoutes = {
  SignIn: { component: SignInScreen, link: { tab: 'settings', path: 'sign-in' } },
  DeleteAccount: { component: DeleteAccountScreen },
} satisfies Routes;
