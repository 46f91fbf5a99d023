import { fireEvent, screen } from '@testing-library/react-native';
import { buildErrorReply, createAccountApi } from '../../../__tests__/support/accountApi';
import { advanceTime, pressButton } from '../../../__tests__/support/interactions';
import { renderApp } from '../../../__tests__/support/renderApp';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function openAssistant(handlers) {
  const api = createAccountApi();
  Object.assign(api.handlers, handlers);
  await renderApp({ fetch: api.fetch, deviceState: { token: 'token' } });
  fireEvent.press(screen.getByRole('tab', { name: 'Guides' }));
  await pressButton(/Ask the assistant/);
  await advanceTime(100);
}

test('the assistant reports a failure when the account cannot be loaded', async () => {
  await openAssistant({ '/account': () => buildErrorReply(500, 'internal') });

  expect(await screen.findByRole('heading', { name: 'Couldn’t load this' })).toBeOnTheScreen();
});

test('a question stays on screen with a retry when its reply is malformed', async () => {
  await openAssistant({ '/assistant': () => Response.json({ answer: 7 }) });

  await pressButton('What beats Rayquaza?');

  expect(await screen.findByText('No answer arrived.')).toBeOnTheScreen();
  expect(screen.getByText('What beats Rayquaza?')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
});
