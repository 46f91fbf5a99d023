import { fireEvent, screen } from '@testing-library/react-native';
import { createMemoryStorage } from '../../../../dev/fakes/storage';
import { ACCOUNT, createAccountApi } from '../../../__tests__/support/accountApi';
import { advanceTime, pressButton } from '../../../__tests__/support/interactions';
import { renderApp } from '../../../__tests__/support/renderApp';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Renders Settings, signed in as ACCOUNT, with a stored profile of `ownerId`. */
async function renderWithProfile(ownerId) {
  const state = { profile: { trainerName: 'TidePool9', trainerCode: '000033334444' }, ownerId };
  const values = new Map([['trainerProfile', JSON.stringify({ state, version: 1 })]]);
  const api = createAccountApi();
  const fetch = async request =>
    request.method === 'DELETE' ? new Response(null, { status: 204 }) : api.fetch(request);
  await renderApp({ fetch, storage: createMemoryStorage(values), deviceState: { token: 'token' } });
  fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  await screen.findByText(ACCOUNT.email);
  return { readStoredState: () => JSON.parse(values.get('trainerProfile')).state };
}

test('an account sees its own profile', async () => {
  await renderWithProfile(ACCOUNT.id);

  expect(screen.getByText('TidePool9')).toBeOnTheScreen();
});

test("an account does not see another account's profile", async () => {
  await renderWithProfile('another-account');

  expect(screen.queryByText('TidePool9')).toBeNull();
});

test('a profile that was saved signed out is assigned to the first account', async () => {
  const { readStoredState } = await renderWithProfile(null);

  expect(readStoredState().ownerId).toBe(ACCOUNT.id);
});

test('deleting the account deletes its profile', async () => {
  const { readStoredState } = await renderWithProfile(ACCOUNT.id);

  await pressButton('Delete account');
  await pressButton('Delete my account');
  await pressButton('Delete for good');
  await advanceTime(1000);

  expect(readStoredState().profile).toBeNull();
});
