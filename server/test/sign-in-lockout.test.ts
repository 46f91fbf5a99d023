import { beforeEach, expect, test } from 'vitest';
import { createSignInClient, generateEmail, getWrongCode } from './support/sign-in.ts';
import { setUpServer } from './support/test-server.ts';

const server = setUpServer({ TRUSTED_PROXIES: '127.0.0.1' });
const { requestCode, verifyCode, receiveCode, signIn } = createSignInClient(server);
let email;

beforeEach(() => {
  email = generateEmail();
});

/** Makes `callCount` calls from each of `networkCount` networks, and returns their statuses. */
async function callFromNetworks(networkCount, callCount, call) {
  const statuses = [];
  for (let networkIndex = 0; networkIndex < networkCount; networkIndex++) {
    const options = { headers: { 'x-forwarded-for': `192.0.2.${networkIndex}` } };
    for (let callIndex = 0; callIndex < callCount; callIndex++) {
      statuses.push((await call(options)).status);
    }
  }
  return statuses;
}

test("failed attempts from one other network do not block the email's owner", async () => {
  await callFromNetworks(1, 40, options => verifyCode(email, '000000', options));

  expect(await signIn(email)).toEqual(expect.any(String));
});

test("code requests from one other network do not block the email's owner", async () => {
  await callFromNetworks(1, 20, options => requestCode(email, options));

  expect((await requestCode(email)).status).toBe(204);
});

test('all networks together get 30 attempts for an email', async () => {
  const wrongCode = getWrongCode(await receiveCode(email));

  const statuses = await callFromNetworks(4, 10, options => verifyCode(email, wrongCode, options));

  expect(statuses.filter(status => status !== 429)).toHaveLength(30);
});

test('all networks together can have 15 codes sent to an email', async () => {
  const statuses = await callFromNetworks(4, 5, options => requestCode(email, options));

  expect(statuses.filter(status => status !== 429)).toHaveLength(15);
});
