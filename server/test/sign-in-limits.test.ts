import { beforeEach, expect, test } from 'vitest';
import { DAY_MS, HOUR_MS } from '../../domain/src/index.ts';
import { getClientNetwork } from '../src/rate-limit/client-network.ts';
import { RateLimiter } from '../src/rate-limit/rate-limiter.ts';
import { createSignInClient, generateEmail, getWrongCode } from './support/sign-in.ts';
import { setUpServer } from './support/test-server.ts';

const server = setUpServer({
  LOG_LEVEL: 'silent',
  CODE_REQUESTS_PER_EMAIL_PER_HOUR: '3',
  CODE_REQUESTS_PER_ADDRESS_PER_HOUR: '5',
  CODE_FAILURES_PER_EMAIL_PER_DAY: '2',
  CODE_FAILURES_PER_ADDRESS_PER_HOUR: '8',
});
const { requestCode, verifyCode, receiveCode, signIn } = createSignInClient(server);
const RATE_LIMITED = { status: 429, body: { code: 'rate_limited' } };
const email = generateEmail();

beforeEach(async () => {
  server.inbox.setRejecting(false);
  await server.query('TRUNCATE rate_limits');
});

async function repeatCall(callCount, call) {
  for (let index = 0; index < callCount; index++) {
    await call();
  }
}

test('code requests are limited per email', async () => {
  await repeatCall(3, () => requestCode(email));

  expect(await requestCode(email)).toMatchObject(RATE_LIMITED);
});

test('a limited request says when to retry', async () => {
  await repeatCall(3, () => requestCode(email));
  server.adapters.clock.advance(HOUR_MS / 2);

  expect((await requestCode(email)).body.retryAfterSeconds).toBe(1800);
});

test('the request limit ends with its hour', async () => {
  await repeatCall(4, () => requestCode(email));
  server.adapters.clock.advance(HOUR_MS);

  expect((await requestCode(email)).status).toBe(204);
});

test("an SMTP failure does not use up the email's requests", async () => {
  server.inbox.setRejecting(true);
  await repeatCall(3, () => requestCode(email));
  server.inbox.setRejecting(false);

  expect((await requestCode(email)).status).toBe(204);
});

test('code requests are limited per address, whatever X-Forwarded-For says', async () => {
  await repeatCall(5, () => requestCode(generateEmail()));

  const reply = await requestCode(email, { headers: { 'x-forwarded-for': '192.0.2.1' } });

  expect(reply).toMatchObject(RATE_LIMITED);
});

test('new codes give no further attempts', async () => {
  await repeatCall(2, async () => verifyCode(email, getWrongCode(await receiveCode(email))));

  expect(await verifyCode(email, await receiveCode(email))).toMatchObject(RATE_LIMITED);
});

test('parallel attempts do not pass the limit', async () => {
  const wrongCode = getWrongCode(await receiveCode(email));

  const replies = await Promise.all([1, 2, 3, 4].map(() => verifyCode(email, wrongCode)));

  expect(replies.map(({ status }) => status).sort()).toEqual([401, 401, 429, 429]);
});

test('failed attempts are limited per address', async () => {
  await repeatCall(8, () => verifyCode(generateEmail(), '000000'));

  expect(await verifyCode(email, '000000')).toMatchObject(RATE_LIMITED);
});

test('successful sign-ins do not count as failures', async () => {
  await repeatCall(2, () => signIn(email));

  expect(await signIn(email)).toEqual(expect.any(String));
});

test('the clean-up deletes counters whose window has ended', async () => {
  await verifyCode(email, '000000');
  server.adapters.clock.advance(DAY_MS);

  await server.app.get(RateLimiter).deleteExpiredCounters();

  expect(await server.query('SELECT FROM rate_limits')).toEqual([]);
});

test.each([
  ['2001:db8:0:1::1', '2001:db8:0:1:ffff::2', true],
  ['2001:db8:0:1::1', '2001:db8:0:2::1', false],
  ['::ffff:192.0.2.1', '192.0.2.1', true],
  ['::ffff:192.0.2.1', '::ffff:192.0.2.2', false],
])('%s and %s share a limit: %s', (first, second, isShared) => {
  expect(getClientNetwork(first) === getClientNetwork(second)).toBe(isShared);
});
