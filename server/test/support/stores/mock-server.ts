import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterAll, beforeAll, beforeEach } from 'vitest';

/**
 * Serves the `[status, body]` that `handle` returns, on loopback. While `failure` is a status, every
 * request gets it, and while it is `timeout`, no request gets a reply.
 */
export function setUpMockServer(handle) {
  const mock = { url: '', failure: undefined };
  const server = createServer((request, response) => {
    if (mock.failure !== 'timeout') {
      const [status, body] = mock.failure ? [mock.failure, {}] : handle(request);
      response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
    }
  });

  beforeAll(async () => {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    mock.url = `http://127.0.0.1:${server.address().port}`;
  });
  beforeEach(() => {
    mock.failure = undefined;
  });
  afterAll(() => {
    server.close();
    server.closeAllConnections();
  });
  return mock;
}
