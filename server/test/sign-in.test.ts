import { createHash } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { MINUTE_MS } from '../../domain/src/index.ts';
import { SignInService } from '../src/auth/sign-in.service.ts';
import { createSignInClient, generateEmail, getWrongCode } from './support/sign-in.ts';
import { setUpServer } from './support/test-server.ts';

const server = setUpServer({ LOG_LEVEL: 'silent' });
const { requestCode, verifyCode, receiveCode, signIn } = createSignInClient(server);
const INVALID_CODE = { status: 401, body: { code: 'invalid_code' } };
let email;

beforeEach(() => {
  email = generateEmail();
  server.inbox.setRejecting(false);
});

async function getAccount(token) {
  return (await server.request('GET', '/account', { token })).body;
}

async function failAttempts(code, attemptCount) {
  for (let index = 0; index < attemptCount; index++) {
    await verifyCode(email, getWrongCode(code));
  }
}

test('the emailed code signs in to a new account', async () => {
  const account = await getAccount(await signIn(email));

  expect(account).toMatchObject({ email, isEditor: false, plusExpiresAt: null });
});

test('the case of an email and the spaces around it do not matter', async () => {
  const user = await server.createUser({ email });
  await requestCode(`  ${email.toUpperCase()}`);

  const { body } = await verifyCode(`${email.toUpperCase()} `, server.inbox.findCode(email));

  expect((await getAccount(body.token)).id).toBe(user.id);
});

test.each([
  ['en', 'Your Dexday sign-in code'],
  ['es', 'Tu código'],
  ['pt-BR', 'Seu código'],
  ['ja', '確認コード'],
])('the email is written in the language %s', async (language, expectedText) => {
  await requestCode(email, { language });

  expect(server.inbox.messages[0].text).toContain(expectedText);
});

test('a wrong code gets 401', async () => {
  const code = await receiveCode(email);

  expect(await verifyCode(email, getWrongCode(code))).toMatchObject(INVALID_CODE);
});

test("another email's code gets 401", async () => {
  const code = await receiveCode(generateEmail());

  expect(await verifyCode(email, code)).toMatchObject(INVALID_CODE);
});

test('a code works once, also for parallel requests', async () => {
  const code = await receiveCode(email);

  const replies = await Promise.all([1, 2, 3].map(() => verifyCode(email, code)));

  expect(replies.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
});

test.each([
  [9, 200],
  [10, 401],
])('a code that is %i minutes old gets %i', async (ageMinutes, expectedStatus) => {
  const code = await receiveCode(email);
  server.adapters.clock.advance(ageMinutes * MINUTE_MS);

  expect((await verifyCode(email, code)).status).toBe(expectedStatus);
});

test.each([
  [4, 200],
  [5, 401],
])('the right code after %i wrong attempts gets %i', async (attemptCount, expectedStatus) => {
  const code = await receiveCode(email);
  await failAttempts(code, attemptCount);

  expect((await verifyCode(email, code)).status).toBe(expectedStatus);
});

test('a new code works after the attempts of the previous one are used up', async () => {
  await failAttempts(await receiveCode(email), 5);

  expect((await verifyCode(email, await receiveCode(email))).status).toBe(200);
});

test('a new code invalidates the previous one', async () => {
  const previousCode = await receiveCode(email);
  await requestCode(email);

  expect(await verifyCode(email, previousCode)).toMatchObject(INVALID_CODE);
});

test('the replies are the same with and without an account', async () => {
  const user = await server.createUser();
  async function collectReplies(address) {
    const request = await requestCode(address);
    const attempt = await verifyCode(address, getWrongCode(server.inbox.findCode(address)));
    return [request.status, request.body, attempt.status, attempt.body];
  }

  expect(await collectReplies(user.email)).toEqual(await collectReplies(email));
});

test('a requested code creates no account', async () => {
  await requestCode(email);

  expect(await server.query('SELECT FROM users WHERE email = $1', [email])).toEqual([]);
});

test('the database holds neither a code nor its unkeyed hash', async () => {
  const code = await receiveCode(email);

  const [row] = await server.query('SELECT code_hash FROM sign_in_codes WHERE email = $1', [email]);

  const revealingValues = [Buffer.from(code), createHash('sha256').update(code).digest()];
  expect(revealingValues).not.toContainEqual(row.code_hash);
});

test('an SMTP failure is reported as mail_failed', async () => {
  server.inbox.setRejecting(true);

  expect(await requestCode(email)).toMatchObject({ status: 502, body: { code: 'mail_failed' } });
});

test('an SMTP failure leaves the previous code valid', async () => {
  const code = await receiveCode(email);
  server.inbox.setRejecting(true);
  await requestCode(email);

  expect((await verifyCode(email, code)).status).toBe(200);
});

test.each(['a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com', 'a@example', ''])(
  'the email %j is refused',
  async invalidEmail => {
    expect((await requestCode(invalidEmail)).body.code).toBe('invalid_request');
  },
);

test('the clean-up deletes only expired codes', async () => {
  await requestCode(generateEmail());
  server.adapters.clock.advance(10 * MINUTE_MS);
  await requestCode(email);

  await server.app.get(SignInService).deleteExpiredCodes();

  expect(await server.query('SELECT email FROM sign_in_codes')).toEqual([{ email }]);
});

test('the inbox lists messages newest first', async () => {
  await requestCode(generateEmail());
  await requestCode(email);

  const [newest] = await (await fetch(`${server.inbox.url}/messages`)).json();

  expect(newest).toEqual({ to: email, text: expect.stringMatching(/\d{6}/) });
});
