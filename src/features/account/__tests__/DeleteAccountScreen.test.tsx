import { fireEvent, screen } from '@testing-library/react-native';
import { buildErrorReply, createAccountApi } from '../../../__tests__/support/accountApi';
import { advanceTime, pressButton } from '../../../__tests__/support/interactions';
import { renderApp } from '../../../__tests__/support/renderApp';

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-16T12:00:00Z') }));
afterEach(() => jest.useRealTimers());

test.each([
  ['a server error', () => buildErrorReply(500, 'internal_error'), /Something went wrong/],
  ['a captive portal', () => new Response('<html></html>'), 'Needs connection'],
])('a deletion that meets %s keeps the session', async (_description, buildReply, expectedText) => {
  const api = createAccountApi();
  const { device } = await renderApp({ fetch: api.fetch, deviceState: { token: 'token' } });
  fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  await pressButton('Delete account');
  await pressButton('Delete my account');
  api.handlers['/account'] = buildReply;

  await pressButton('Delete for good');
  await advanceTime(0);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(device.getState().token).toBe('token');
});
