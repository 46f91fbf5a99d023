import { afterAll, beforeAll } from 'vitest';
import { startTemporaryServer } from '../../dev/temporary-server.ts';
import { createTestUser } from '../../dev/users.ts';
import { Database } from '../../src/database/database.ts';
import { START_TIME } from './test-time.ts';

/** Runs a server on a database of its own for the tests of the calling file. */
export function setUpServer(settings = {}) {
  let running;
  const server = {
    createUser: (options?) => createTestUser(running.app, options),
    query: (text, values?) => running.app.get(Database).query(text, values),
    /** Sends a JSON request and returns the status, the headers and the parsed body. */
    async request(method, path, { token, body, headers } = {}) {
      const response = await fetch(running.url + path, {
        method,
        body: body === undefined ? undefined : JSON.stringify(body),
        headers: {
          ...(body !== undefined && { 'content-type': 'application/json' }),
          ...(token && { authorization: `Bearer ${token}` }),
          ...headers,
        },
      });
      const isJson = response.headers.get('content-type')?.includes('json');
      return {
        status: response.status,
        headers: response.headers,
        body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
      };
    },
  };

  beforeAll(async () => {
    running = await startTemporaryServer(settings);
    running.adapters.clock.freezeAt(START_TIME);
    // Adds `app`, `adapters`, `config`, `inbox` and `url`.
    Object.assign(server, running);
  });
  afterAll(() => running.stop());
  return server;
}
