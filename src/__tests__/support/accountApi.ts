import { createFetch } from './renderApp';

export const ACCOUNT = {
  id: '0b9c6f0e-6d1b-4c53-9a55-3f1f6d0c2a11',
  email: 'trainer@example.com',
  isEditor: false,
  plusExpiresAt: null,
};

export function buildErrorReply(status, code, details = {}) {
  return Response.json({ code, message: 'Set by the test.', ...details }, { status });
}

/** A stand-in for the account routes. A test can replace a handler and read the request bodies. */
export function createAccountApi() {
  const fetchUnknownPath = createFetch({});
  const api = {
    account: { ...ACCOUNT },
    requests: [],
    handlers: {
      '/account': () => Response.json(api.account),
      '/auth/request': () => new Response(null, { status: 204 }),
      '/auth/verify': () => Response.json({ token: 'new-token' }),
      '/purchases': () => {
        api.account.plusExpiresAt = '2100-01-01T00:00:00.000Z';
        return new Response(null, { status: 204 });
      },
    },
    listBodies: path => api.requests.filter(item => item.path === path).map(item => item.body),
    async fetch(request, init) {
      const path = new URL(request.url).pathname;
      const text = await request.text();
      api.requests.push({ path, body: text ? JSON.parse(text) : undefined });
      return api.handlers[path]?.(init) ?? fetchUnknownPath(request);
    },
  };
  return api;
}
