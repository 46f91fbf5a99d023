import { fireEvent, screen } from '@testing-library/react-native';
import { buildErrorReply } from '../../../__tests__/support/accountApi';
import { advanceTime, pressButton } from '../../../__tests__/support/interactions';
import { createFetch, renderApp } from '../../../__tests__/support/renderApp';

const PROMO_GUIDE = {
  id: 'promo',
  kind: 'promo',
  payload: { code: 'WELCOME', reward: { en: '10 Poké Balls' } },
  validTo: null,
  isSample: false,
  updatedAt: '2027-01-01T00:00:00.000Z',
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the guides load without the token after the server has refused it', async () => {
  const fetchContent = createFetch({ '/guides': [PROMO_GUIDE] });
  const fetch = async request =>
    request.url.endsWith('/guides') && request.headers.has('authorization')
      ? buildErrorReply(401, 'unauthorized')
      : fetchContent(request);
  await renderApp({ fetch, deviceState: { token: 'revoked' } });

  fireEvent.press(screen.getByRole('tab', { name: 'Guides' }));
  await advanceTime(100);

  expect(await screen.findByText('WELCOME')).toBeOnTheScreen();
});

test('Guides says so when the guides fail to load and none are saved', async () => {
  await renderApp({ fetch: createFetch({ '/guides': { unexpected: true } }) });

  fireEvent.press(screen.getByRole('tab', { name: 'Guides' }));

  expect(await screen.findByRole('button', { name: /Couldn’t load this/ })).toBeOnTheScreen();
});

test('pressing the failure notice loads the guides again', async () => {
  const repliesByPath = {};
  await renderApp({ fetch: createFetch(repliesByPath) });
  fireEvent.press(screen.getByRole('tab', { name: 'Guides' }));
  await screen.findByRole('button', { name: /Couldn’t load this/ });
  repliesByPath['/guides'] = [PROMO_GUIDE];

  await pressButton(/Couldn’t load this/);

  expect(await screen.findByText('WELCOME')).toBeOnTheScreen();
});
