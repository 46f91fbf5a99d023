import { act, fireEvent, screen } from '@testing-library/react-native';
import { MANAGEMENT_URL } from '../../../../dev/fakes/billing';
import { createMemoryStorage } from '../../../../dev/fakes/storage';
import { MINUTE_MS } from '../../../../domain/src';
import { buildErrorReply, createAccountApi } from '../../../__tests__/support/accountApi';
import { advanceTime, pressButton } from '../../../__tests__/support/interactions';
import { renderApp } from '../../../__tests__/support/renderApp';

const IN_ONE_MINUTE = '2027-01-16T12:01:00.000Z';
let api;

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-16T12:00:00Z') });
  api = createAccountApi();
});
afterEach(() => jest.useRealTimers());

async function openPaywall(deviceState = {}, storage = undefined) {
  const options = { fetch: api.fetch, storage, deviceState: { token: 'token', ...deviceState } };
  const app = await renderApp(options);
  fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  await pressButton(/^Dexday Plus/);
  await advanceTime(0);
  return app;
}

test("the selected plan is bought at the store's price", async () => {
  const { device } = await openPaywall();
  fireEvent.press(await screen.findByRole('radio', { name: '$2.99' }));

  await pressButton('Subscribe');

  await screen.findByText('You have Dexday Plus');
  expect(device.getState().storeSubscription.durationDays).toBe(30);
});

test.each(['Sign in to subscribe', 'Restore'])('%s asks for sign-in first', async buttonName => {
  await openPaywall({ token: null });
  await screen.findByText('$19.99');

  await pressButton(buttonName);

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});

test('an unavailable store can be tried again', async () => {
  const { device } = await openPaywall({ storeMode: 'unavailable' });
  await screen.findByText('The store isn’t available right now.');
  device.setState({ storeMode: 'available' });

  await pressButton('Try again');

  expect(await screen.findByText('$19.99')).toBeOnTheScreen();
});

test('a pending purchase unlocks when the store approves it', async () => {
  const { device } = await openPaywall({ storeMode: 'pending' });
  await screen.findByText('$19.99');
  await pressButton('Subscribe');
  await screen.findByText(/Waiting for approval/);

  const { storeSubscription } = device.getState();
  await act(async () =>
    device.setState({ storeSubscription: { ...storeSubscription, status: 'active' } }),
  );

  expect(await screen.findByText(/Welcome to Dexday Plus/)).toBeOnTheScreen();
});

test('a purchase that finished while the app was closed is picked up at start', async () => {
  await openPaywall({ storeSubscription: { id: 'id', status: 'active' } });

  expect(await screen.findByText('You have Dexday Plus')).toBeOnTheScreen();
});

test('a purchase that the server could not confirm is sent again', async () => {
  const acceptPurchase = api.handlers['/purchases'];
  api.handlers['/purchases'] = () => buildErrorReply(503, 'unavailable');
  await openPaywall();
  await screen.findByText('$19.99');
  await pressButton('Subscribe');
  await screen.findByText(/Your purchase is safe/);
  api.handlers['/purchases'] = acceptPurchase;

  await advanceTime(MINUTE_MS);

  expect(await screen.findByText('You have Dexday Plus')).toBeOnTheScreen();
});

test("Manage opens the store's subscriptions", async () => {
  api.account.plusExpiresAt = IN_ONE_MINUTE;
  const { device } = await openPaywall();

  await pressButton('Manage subscription');

  expect(device.getState().openedUrls).toEqual([MANAGEMENT_URL]);
});

test('a renewal is loaded when the known expiry passes', async () => {
  api.account.plusExpiresAt = IN_ONE_MINUTE;
  await openPaywall();
  await screen.findByText('You have Dexday Plus');
  api.account.plusExpiresAt = '2027-02-16T12:01:00.000Z';

  await advanceTime(MINUTE_MS);

  expect(await screen.findByText(/Active until Feb/)).toBeOnTheScreen();
});

describe('after a restart without a connection', () => {
  beforeEach(async () => {
    const storage = createMemoryStorage();
    api.account.plusExpiresAt = IN_ONE_MINUTE;
    await openPaywall({}, storage);
    await screen.findByText('You have Dexday Plus');
    screen.unmount();
    await openPaywall({ isOnline: false }, storage);
  });

  test('the entitlement lasts', () => {
    expect(screen.getByText('You have Dexday Plus')).toBeOnTheScreen();
  });

  test('the entitlement ends at its expiry', async () => {
    await advanceTime(MINUTE_MS);

    expect(screen.getByText(/^Ended on/)).toBeOnTheScreen();
  });
});
