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

/** Opens the card of `draft`, by default a scan whose IVs differ from those of SAVED_SNORLAX. */
async function renderExpandedCard(saved = SAVED_SNORLAX, draft = DRAFT) {
  const { device, services } = await renderApp();
  await act(async () => {
    await getCollectionActions(services).saveCreatures([saved]);
    getBatchStore(services).setState({ drafts: [draft] });
    device.setState({ tappedNotificationPath: '/import' });
  });
  await advanceTime(100);
  await pressButton(new RegExp(`^${saved.speciesId}`, 'i'));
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

test('confirming the form keeps the moves of an updated record', async () => {
  const moves = { fast: 'scratch', charged: ['night_slash'] };
  const services = await renderExpandedCard(
    createSaved('saved', { speciesId: 'meowth', ...moves }),
    {
      ...DRAFT,
      result: { status: 'scanned', evidence: createEvidence({ speciesId: 'meowth' }) },
    },
  );
  await pressButton(/^Form/);

  fireEvent.press(await screen.findByRole('radio', { name: 'Normal' }));
  await pressButton(/^Save 1/);
  await advanceTime(100);

  expect(getCollectionStore(services).getState().index.listCreatures()).toMatchObject([moves]);
});
