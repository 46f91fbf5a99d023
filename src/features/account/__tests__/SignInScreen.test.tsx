import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { createMemoryStorage } from '../../../../dev/fakes/storage';
import { MINUTE_MS } from '../../../../domain/src';
import { ACCOUNT, buildErrorReply, createAccountApi } from '../../../__tests__/support/accountApi';
import { advanceTime, pressButton } from '../../../__tests__/support/interactions';
import { renderApp } from '../../../__tests__/support/renderApp';

let api;

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-16T12:00:00Z') });
  api = createAccountApi();
});
afterEach(() => jest.useRealTimers());

const enterCode = async code =>
  fireEventAsync.changeText(await screen.findByLabelText('6-digit code'), code);

async function openSignIn(options) {
  const app = await renderApp({ fetch: api.fetch, ...options });
  fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  await pressButton(/^Sign in/);
  return app;
}

async function submitEmail(email, options = {}) {
  const app = await openSignIn(options);
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  await pressButton('Send code');
  await advanceTime(0);
  return app;
}

test('an invalid email is explained and not sent', async () => {
  await submitEmail('trainer');

  expect(screen.getByText('Enter an email like name@example.com')).toBeOnTheScreen();
  expect(api.listBodies('/auth/request')).toEqual([]);
});

test("the request has the normalized email and the app's language", async () => {
  await submitEmail(' Trainer@Example.com');

  expect(api.listBodies('/auth/request')).toEqual([{ email: ACCOUNT.email, language: 'en' }]);
});

test.each([
  [502, 'mail_failed', /couldn’t send the email/],
  [429, 'rate_limited', /Try again in 25 min/],
  [500, 'internal_error', /Something went wrong/],
])('the error %i %s is explained', async (status, code, expectedText) => {
  api.handlers['/auth/request'] = () => buildErrorReply(status, code, { retryAfterSeconds: 1500 });

  await submitEmail(ACCOUNT.email);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a failed request closes the keyboard, which would cover its explanation', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  api.handlers['/auth/request'] = () => buildErrorReply(502, 'mail_failed');
  dismissKeyboard.mockClear();

  await submitEmail(ACCOUNT.email);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('a server that is silent for 10 s shows "Needs connection"', async () => {
  api.handlers['/auth/request'] = ({ signal }) =>
    new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
  await submitEmail(ACCOUNT.email);

  await advanceTime(10_000);

  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
});

test('the token goes to the keystore and not to the storage', async () => {
  const storedValues = new Map();
  const { device } = await submitEmail(ACCOUNT.email, {
    storage: createMemoryStorage(storedValues),
  });

  await enterCode('123456');
  await screen.findByText(ACCOUNT.email);

  expect(device.getState().token).toBe('new-token');
  expect(JSON.stringify([...storedValues])).not.toContain('new-token');
});

test('a wrong code is explained and cleared', async () => {
  api.handlers['/auth/verify'] = () => buildErrorReply(401, 'invalid_code');
  await submitEmail(ACCOUNT.email);

  await enterCode('123456');

  expect(await screen.findByText(/That code is wrong or has expired/)).toBeOnTheScreen();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

test('a code that could not be checked stays in the field', async () => {
  const { device } = await submitEmail(ACCOUNT.email);
  await act(async () => device.setState({ isOnline: false }));

  await enterCode('123456');

  await screen.findByText('Needs connection');
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('123456');
});

test('a reply without a token starts no session', async () => {
  api.handlers['/auth/verify'] = () => Response.json({ token: null });
  const { device } = await submitEmail(ACCOUNT.email);

  await enterCode('123456');

  await screen.findByText('Needs connection');
  expect(device.getState().token).toBeNull();
});

test('a new code cannot be requested for 30 s', async () => {
  await submitEmail(ACCOUNT.email);

  await advanceTime(28_000);

  expect(screen.getByText(/^New code in \d s$/)).toBeOnTheScreen();
});

test('a new code can be requested after 30 s', async () => {
  await submitEmail(ACCOUNT.email);
  await advanceTime(30_000);

  await pressButton('Send a new code');

  await screen.findByText('New code sent');
  expect(api.listBodies('/auth/request')).toHaveLength(2);
});

describe('after a restart during the code step', () => {
  let storage;

  beforeEach(async () => {
    storage = createMemoryStorage();
    await submitEmail(ACCOUNT.email, { storage });
  });

  async function restartApp(delayMs = 0) {
    screen.unmount();
    jest.setSystemTime(Date.now() + delayMs);
    await openSignIn({ storage });
  }

  test('the code is verified for the same email', async () => {
    await restartApp();

    await enterCode('123456');

    expect(api.listBodies('/auth/verify')).toEqual([{ email: ACCOUNT.email, code: '123456' }]);
  });

  test('the resend delay counts from the request', async () => {
    await restartApp(MINUTE_MS);

    expect(await screen.findByRole('button', { name: 'Send a new code' })).toBeOnTheScreen();
  });

  test('an expired code leads to the email step with the same email', async () => {
    await restartApp(10 * MINUTE_MS);

    expect(await screen.findByLabelText('Email')).toHaveDisplayValue(ACCOUNT.email);
  });

  test('a code that the player discarded leads to the email step', async () => {
    await pressButton('Use another email');

    await restartApp();

    expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
  });

  test('a completed sign-in leaves no email behind', async () => {
    await enterCode('123456');

    await restartApp();

    expect(await screen.findByLabelText('Email')).toHaveDisplayValue('');
  });
});

test('a signed-in player is not asked for an email', async () => {
  const { device } = await renderApp({ fetch: api.fetch, deviceState: { token: 'token' } });

  await act(async () => device.setState({ tappedNotificationPath: '/sign-in' }));

  expect(await screen.findByRole('heading', { name: 'Signed in' })).toBeOnTheScreen();
});

test('a revoked token signs the app out and keeps its stored data', async () => {
  api.handlers['/account'] = () => buildErrorReply(401, 'unauthorized');
  const storage = createMemoryStorage(new Map([['local-data', 'value']]));

  const { device } = await renderApp({ fetch: api.fetch, storage, deviceState: { token: 'old' } });

  await screen.findByText(/Your session ended/);
  expect([device.getState().token, await storage.getItem('local-data')]).toEqual([null, 'value']);
});
