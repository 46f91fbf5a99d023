import { act } from '@testing-library/react-native';
import { createMemoryStorage } from '../../../../dev/fakes/storage';
import { MINUTE_MS } from '../../../../domain/src';
import { buildErrorReply, createAccountApi } from '../../../__tests__/support/accountApi';
import { advanceTime } from '../../../__tests__/support/interactions';
import { renderApp } from '../../../__tests__/support/renderApp';
import { signOut } from '../utils/signOut';

const buildSuccessReply = () => new Response(null, { status: 204 });
let api;
let sentAuthorizations;

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-16T12:00:00Z') });
  api = createAccountApi();
  api.handlers['/auth/sign-out'] = buildSuccessReply;
  sentAuthorizations = [];
});
afterEach(() => jest.useRealTimers());

async function launchApp(deviceState, storage = undefined) {
  function fetch(request, init) {
    if (request.url.endsWith('/auth/sign-out')) {
      sentAuthorizations.push(request.headers.get('authorization'));
    }
    return api.fetch(request, init);
  }
  const app = await renderApp({ fetch, deviceState, storage });
  await advanceTime(0);
  return app;
}

async function launchAndSignOut(deviceState = {}, storage = undefined) {
  const app = await launchApp({ token: 'ended-token', ...deviceState }, storage);
  await act(() => signOut(app.services));
  await advanceTime(0);
  return app;
}

test('signing out revokes the token', async () => {
  await launchAndSignOut();

  expect(sentAuthorizations).toEqual(['Bearer ended-token']);
});

test('an offline sign-out keeps the token in the keystore only, for its revocation', async () => {
  const storedValues = new Map();

  const { device } = await launchAndSignOut({ isOnline: false }, createMemoryStorage(storedValues));

  expect(device.getState()).toMatchObject({ token: null, unrevokedTokens: ['ended-token'] });
  expect(JSON.stringify([...storedValues])).not.toContain('ended-token');
});

test('a launch revokes every unrevoked token and not the current one', async () => {
  const { device } = await launchApp({ token: 'current', unrevokedTokens: ['first', 'second'] });

  expect(sentAuthorizations).toEqual(['Bearer first', 'Bearer second']);
  expect(device.getState().unrevokedTokens).toEqual([]);
});

test('a token that is already invalid is dropped without ending the current session', async () => {
  api.handlers['/auth/sign-out'] = () => buildErrorReply(401, 'unauthorized');

  const { device } = await launchApp({ token: 'current', unrevokedTokens: ['invalid'] });

  expect(device.getState()).toMatchObject({ token: 'current', unrevokedTokens: [] });
});

test.each([
  ['a server error', () => buildErrorReply(500, 'internal_error')],
  ['a captive portal', () => new Response('<html></html>')],
])('a revocation that meets %s is repeated after a minute', async (_description, buildReply) => {
  api.handlers['/auth/sign-out'] = buildReply;
  await launchAndSignOut();
  api.handlers['/auth/sign-out'] = buildSuccessReply;

  await advanceTime(MINUTE_MS);

  expect(sentAuthorizations).toEqual(['Bearer ended-token', 'Bearer ended-token']);
});
