import { act, fireEvent, screen } from '@testing-library/react-native';
import { createEvidence } from '../../../../domain/src/appraisal/__tests__/fixtures';
import { advanceTime, pressButton } from '../../../__tests__/support/interactions';
import { renderApp } from '../../../__tests__/support/renderApp';
import { getBatchStore } from '../store/batchStore';

const REGION = { left: 0, top: 0, width: 100, height: 100 };
const DRAFT_WITHOUT_SPECIES = {
  id: 'draft',
  imageUri: 'file:///screenshot.png',
  result: {
    status: 'scanned',
    evidence: createEvidence({}, { species: { speciesIds: [], isExact: false } }),
    imageSize: REGION,
    fieldRegions: { species: REGION },
  },
  answers: {},
  isDeferred: false,
  edits: {},
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the species picker answers an unread species', async () => {
  const { device, services } = await renderApp();
  await act(async () => {
    getBatchStore(services).setState({ drafts: [DRAFT_WITHOUT_SPECIES] });
    device.setState({ tappedNotificationPath: '/import' });
  });
  await advanceTime(100);
  await pressButton(/^Species/);
  fireEvent.changeText(screen.getByRole('searchbox'), 'snorlax');

  await pressButton(/^Snorlax/);
  await pressButton('Save and next');

  expect(await screen.findByRole('button', { name: 'Save 1 creature' })).toBeOnTheScreen();
});
