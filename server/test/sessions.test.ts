import { expect, test } from 'vitest';
import { DAY_MS } from '../../domain/src/index.ts';
import { createTestLogins } from '../dev/users.ts';
import { SessionsService } from '../src/auth/sessions.service.ts';
import { parseConfig } from '../src/config/config.ts';
import { createSignInClient } from './support/sign-in.ts';
import { setUpServer } from './support/test-server.ts';

const server = setUpServer();
const { receiveCode, signIn, verifyCode } = createSignInClient(server);

const getAccount = token => server.request('GET', '/account', { token });

test('a token is not stored', async () => {
  const { id, token } = await server.createUser();

  const [row] = await server.query('SELECT token_hash FROM sessions WHERE user_id = $1', [id]);

  expect([Buffer.from(token), Buffer.from(token, 'base64url')]).not.toContainEqual(row.token_hash);
});

test('a token expires after SESSION_LIFETIME_DAYS', async () => {
  const { token } = await server.createUser();
  server.adapters.clock.advance(180 * DAY_MS);

  expect((await getAccount(token)).body.code).toBe('unauthorized');
});

test('signing out revokes that token and no other', async () => {
  const { email, token } = await server.createUser();
  const otherToken = await signIn(email);

  await server.request('POST', '/auth/sign-out', { token });

  expect((await getAccount(token)).status).toBe(401);
  expect((await getAccount(otherToken)).status).toBe(200);
});

test('the clean-up deletes only expired sessions', async () => {
  await server.createUser();
  server.adapters.clock.advance(180 * DAY_MS);
  const { id } = await server.createUser();

  await server.app.get(SessionsService).deleteExpiredSessions();

  expect(await server.query('SELECT user_id FROM sessions')).toEqual([{ user_id: id }]);
});

test('deleting an account signs out its other devices', async () => {
  const { email, token } = await server.createUser();
  const otherToken = await signIn(email);

  await server.request('DELETE', '/account', { token });

  expect((await getAccount(otherToken)).status).toBe(401);
});

test('deleting an account deletes its pending code', async () => {
  const { email, token } = await server.createUser();
  const code = await receiveCode(email);

  await server.request('DELETE', '/account', { token });

  expect((await verifyCode(email, code)).status).toBe(401);
});

test('the email of a deleted account signs in to a new one', async () => {
  const { id, email, token } = await server.createUser({ isSubscriber: true });
  await server.request('DELETE', '/account', { token });

  const { body } = await getAccount(await signIn(email));

  expect(body).toMatchObject({ id: expect.not.stringMatching(id), plusExpiresAt: null });
});

test.each([
  ['free@dexday.test', { isEditor: false, plusExpiresAt: null }],
  ['plus@dexday.test', { isEditor: false, plusExpiresAt: expect.any(String) }],
  ['editor@dexday.test', { isEditor: true, plusExpiresAt: null }],
])('the test login %s signs in through the inbox', async (email, expectedAccount) => {
  await createTestLogins(server.app);

  expect((await getAccount(await signIn(email))).body).toMatchObject(expectedAccount);
});

test.each(['AUTH_SECRET', 'SMTP_URL', 'MAIL_FROM'])('production requires %s', name => {
  expect(() => parseConfig({ DATABASE_URL: server.config.DATABASE_URL })).toThrow(name);
});

test('a route without a body accepts a JSON content type', async () => {
  const { token } = await server.createUser();
  const headers = { 'content-type': 'application/json' };
  expect((await server.request('POST', '/auth/sign-out', { token, headers })).status).toBe(204);
});
