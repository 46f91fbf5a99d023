import { fireEvent, screen } from '@testing-library/react-native';
import { createAccountApi } from '../../../__tests__/support/accountApi';
import { advanceTime, pressButton } from '../../../__tests__/support/interactions';
import { renderApp } from '../../../__tests__/support/renderApp';

const SLOT = {
  options: [{ speciesId: 'vulpix', form: 'normal', shinyAvailable: false }],
  isCatchable: true,
};
const LINEUP_WITHOUT_TEAM = {
  id: 'lineup',
  kind: 'rocket',
  payload: {
    rank: 'leader',
    name: { en: 'Arlo' },
    quote: null,
    type: null,
    slots: [SLOT, SLOT, SLOT],
  },
  validTo: null,
  isSample: false,
  updatedAt: '2027-01-01T00:00:00.000Z',
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a subscriber's missing team can be requested again", async () => {
  const api = createAccountApi();
  api.account.plusExpiresAt = '2100-01-01T00:00:00.000Z';
  api.handlers['/guides'] = () => Response.json([LINEUP_WITHOUT_TEAM]);
  await renderApp({ fetch: api.fetch, deviceState: { token: 'token' } });
  fireEvent.press(screen.getByRole('tab', { name: 'Guides' }));
  await pressButton(/Villain lineups/);
  await pressButton(/Arlo/);
  await advanceTime(100);
  const requestCount = api.listBodies('/guides').length;

  await pressButton('Try again');
  await advanceTime(100);

  expect(api.listBodies('/guides')).toHaveLength(requestCount + 1);
});
