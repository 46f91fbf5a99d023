import createClient from 'openapi-fetch';
import { HttpError } from 'react-admin';
import type { ErrorBody, paths } from './types.ts';

export const TOKEN_STORAGE_KEY = 'dexday.editorToken';

const OFFLINE_MESSAGE = 'The server cannot be reached. Check your connection and try again.';
const MESSAGES_BY_STATUS: Record<number, string> = {
  400: 'Some fields need attention.',
  401: 'Your session has ended. Sign in again.',
  403: 'This account is not an editor. Ask the operator for access.',
  404: 'This record no longer exists.',
  409: 'Someone else changed this record in the meantime, so nothing was saved.',
  413: 'This is too large for the server.',
  429: 'Too many attempts. Try again later.',
};

export class RequestError extends HttpError {
  constructor(
    status: number,
    readonly fields: NonNullable<ErrorBody['fields']> = [],
  ) {
    const fallback = status === 0 ? OFFLINE_MESSAGE : 'The server had a problem. Try again.';
    const message = MESSAGES_BY_STATUS[status] ?? fallback;
    // A react-admin form shows `errors` beside its inputs, and `root` as a notification.
    const errors = Object.fromEntries(fields.map(field => [field.path, field.message]));
    super(message, status, { errors: { ...errors, root: { serverError: message } } });
    // HttpError replaces the prototype of its instances.
    Object.setPrototypeOf(this, RequestError.prototype);
  }
}

export const api = createClient<paths>();

api.use({
  onRequest({ request }) {
    const token = localStorage.getItem(TOKEN_STORAGE_KEY);
    if (token) {
      request.headers.set('authorization', `Bearer ${token}`);
    }
  },
  async onResponse({ response }) {
    if (!response.ok) {
      const body: ErrorBody | undefined =
        response.status === 400 ? await response.json() : undefined;
      throw new RequestError(response.status, body?.fields);
    }
  },
  onError: () => new RequestError(0),
});

/** The middleware above throws on every failure, so a reply that arrives here has its data. */
export async function getData<Data>(reply: Promise<{ data?: Data }>): Promise<Data> {
  return (await reply).data!;
}
