import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  createEvidence,
  createSaved,
  OTHER_IVS,
} from '../../../../domain/src/appraisal/__tests__/fixtures';
import { advanceTime, pressButton } from '../../../__tests__/support/interactions';
import { renderApp } from '../../../__tests__/support/renderApp';
import { getCollectionActions, getCollectionStore } from '../../../store/collection';
import { getBatchStore } from '../store/batchStore';

const SAVED_SNORLAX = createSaved('saved', {
  ...OTHER_IVS,
  status: ['shadow'],
  charged: ['body_slam'],
});

const DRAFT = {
  id: 'draft',
  imageUri: 'file:///screenshot.png',
  result: { status: 'scanned', evidence: createEvidence() },
  answers: { caughtDate: SAVED_SNORLAX.caughtDate },
  isDeferred: false,
  edits: {},
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Opens the card of a scan whose IVs differ from those of SAVED_SNORLAX. */
async function renderExpandedCard() {
  const { device, services } = await renderApp();
  await act(async () => {
    await getCollectionActions(services).saveCreatures([SAVED_SNORLAX]);
    getBatchStore(services).setState({ drafts: [DRAFT] });
    device.setState({ tappedNotificationPath: '/import' });
  });
  await advanceTime(100);
  await pressButton(/^Snorlax/);
  return services;
}

test('status and moves cannot be edited until Update or Keep both is chosen', async () => {
  await renderExpandedCard();

  expect(screen.queryByText('Shiny')).toBeNull();
});

test('edits made for Keep both do not replace the tags and moves of an updated record', async () => {
  const services = await renderExpandedCard();
  fireEvent.press(screen.getByRole('radio', { name: /Keep both/ }));
  fireEvent.press(screen.getByText('Shiny'));

  fireEvent.press(screen.getByRole('radio', { name: /Update/ }));
  await pressButton(/^Save 1/);
  await advanceTime(100);

  expect(getCollectionStore(services).getState().index.listCreatures()).toMatchObject([
    { id: 'saved', ivAtk: 12, status: ['shadow'], charged: ['body_slam'] },
  ]);
});
