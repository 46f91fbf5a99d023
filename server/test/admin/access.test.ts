import { expect, test } from 'vitest';
import openApi from '../../openapi.json' with { type: 'json' };
import { setUpServer } from '../support/test-server.ts';

const server = setUpServer();

const ADMIN_ROUTES = Object.entries(openApi.paths)
  .filter(([path]) => path.startsWith('/admin/'))
  .flatMap(([path, operations]) =>
    Object.keys(operations).map(method => [
      method.toUpperCase(),
      path.replace('{resource}', 'events').replace('{id}', '1'),
    ]),
  );

test('the OpenAPI file lists admin routes to check', () => {
  expect(ADMIN_ROUTES).toContainEqual(['POST', '/admin/import']);
});

test.each(ADMIN_ROUTES)("%s %s refuses a player's token", async (method, path) => {
  const { token } = await server.createUser({ isSubscriber: true });

  const { status } = await server.request(method, path, { token });

  expect(status).toBe(403);
});

test.each(ADMIN_ROUTES)('%s %s refuses a request without a token', async (method, path) => {
  const { status } = await server.request(method, path);

  expect(status).toBe(401);
});
