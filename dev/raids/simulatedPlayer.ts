import { randomInt, randomUUID } from 'node:crypto';
import createClient from 'openapi-fetch';
import type { ErrorBody, paths } from '../../src/api/schema.generated';

export type SimulatedPlayer = ReturnType<typeof createSimulatedPlayer>;

/** Returns a client whose calls reject with the API's error message. */
export function createApiClient(apiUrl: string, token?: string) {
  const headers = token ? { authorization: `Bearer ${token}` } : {};
  const client = createClient<paths>({ baseUrl: apiUrl, headers });
  client.use({
    async onResponse({ response, schemaPath }) {
      if (!response.ok) {
        const { code, message } = (await response.json()) as ErrorBody;
        throw new Error(`${schemaPath} failed with ${code}: ${message}`);
      }
    },
  });
  return client;
}

/** Signs a new user in with the code that the development inbox receives. Returns the token. */
export async function signInNewUser(apiUrl: string, inboxUrl: string): Promise<string> {
  const api = createApiClient(apiUrl);
  const email = `simulated-${randomUUID()}@dexday.test`;
  await api.POST('/auth/request', { body: { email } });
  const response = await fetch(`${inboxUrl}/messages`);
  const messages = (await response.json()) as { to: string; text: string }[];
  const code = messages.find(({ to }) => to === email)?.text.match(/\b\d{6}\b/)?.[0];
  if (!code) {
    throw new Error(`The inbox at ${inboxUrl} has no sign-in code for ${email}.`);
  }
  const { data } = await api.POST('/auth/verify', { body: { email, code } });
  return data!.token;
}

/** A player who uses only the routes that the app uses. */
export function createSimulatedPlayer(apiUrl: string, token: string, trainerName: string) {
  const api = createApiClient(apiUrl, token);
  const profile = { trainerName, trainerCode: String(randomInt(1e8)).padStart(12, '0') };
  const getTicket = async () => (await api.GET('/queue/latest')).data!.ticket!;
  const getRoomOptions = async () => ({ params: { path: { id: (await getTicket()).roomId! } } });

  return {
    ...profile,
    getTicket,
    getRoom: async (id: string) =>
      (await api.GET('/rooms/{id}', { params: { path: { id } } })).data!,
    joinQueue: (bossId: string) => api.POST('/queue', { body: { bossId, ...profile } }),
    hostRoom: (
      bossId: string,
      options: { capacity?: number; admitsAutomatically?: boolean } = {},
    ) => api.POST('/rooms', { body: { bossId, ...profile, ...options } }),
    markReady: async () => api.POST('/rooms/{id}/ready', await getRoomOptions()),
    startRoom: async () => api.POST('/rooms/{id}/start', await getRoomOptions()),
    leave: async () =>
      api.DELETE('/queue/{id}', { params: { path: { id: (await getTicket()).id } } }),
  };
}
