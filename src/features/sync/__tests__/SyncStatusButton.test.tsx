import { screen } from '@testing-library/react-native';
import { buildErrorReply, createAccountApi } from '../../../__tests__/support/accountApi';
import { advanceTime } from '../../../__tests__/support/interactions';
import { renderApp } from '../../../__tests__/support/renderApp';
import { pressControl } from '../../collection/__tests__/renderCollection';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a failure stays in view during the retry', async () => {
  const api = createAccountApi();
  api.handlers['/creatures'] = () => buildErrorReply(500, 'internal_error');
  await renderApp({ fetch: api.fetch, deviceState: { token: 'token' } });
  await pressControl('tab', 'My Collection');
  await screen.findByRole('button', { name: 'Sync: Couldn’t sync' });

  api.handlers['/creatures'] = () => new Promise(() => {});
  await advanceTime(9000);

  expect(screen.getByRole('button', { name: 'Sync: Couldn’t sync' })).toBeOnTheScreen();
});
