import { randomUUID } from 'node:crypto';

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

export function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

/** Calls the sign-in routes of `server` and reads its inbox. */
export function createSignInClient(server) {
  const requestCode = (email, { headers, ...fields } = {}) =>
    server.request('POST', '/auth/request', { body: { email, ...fields }, headers });
  const verifyCode = (email, code, { headers } = {}) =>
    server.request('POST', '/auth/verify', { body: { email, code }, headers });

  async function receiveCode(email) {
    await requestCode(email);
    return server.inbox.findCode(email);
  }

  async function signIn(email) {
    return (await verifyCode(email, await receiveCode(email))).body.token;
  }

  return { requestCode, verifyCode, receiveCode, signIn };
}
