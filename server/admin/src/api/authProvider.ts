import type { AuthProvider } from 'react-admin';
import { api, getData, RequestError, TOKEN_STORAGE_KEY } from './client.ts';

async function signOut(): Promise<void> {
  if (localStorage.getItem(TOKEN_STORAGE_KEY)) {
    // The token leaves this browser even if the server is unreachable or has revoked it already.
    await api.POST('/auth/sign-out').catch(() => {});
    localStorage.removeItem(TOKEN_STORAGE_KEY);
  }
}

export const authProvider: AuthProvider = {
  async login(body: { email: string; code: string }) {
    const { token } = await getData(api.POST('/auth/verify', { body }));
    localStorage.setItem(TOKEN_STORAGE_KEY, token);
    const { isEditor } = await getData(api.GET('/account'));
    if (!isEditor) {
      await signOut();
      throw new RequestError(403);
    }
  },
  logout: signOut,
  async checkAuth() {
    if (!localStorage.getItem(TOKEN_STORAGE_KEY)) {
      // react-admin shows no notification for this message.
      throw { message: false };
    }
  },
  async checkError(error: RequestError) {
    if (error.status === 401 || error.status === 403) {
      throw error;
    }
  },
  async getIdentity() {
    const { id, email } = await getData(api.GET('/account'));
    return { id, fullName: email };
  },
};
