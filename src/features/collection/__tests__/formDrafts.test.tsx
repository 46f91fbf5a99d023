import { act, screen } from '@testing-library/react-native';
import { buildCreature } from '../../../../dev/samples/buildCreature';
import { createMemoryStorage } from '../../../../dev/fakes/storage';
import { advanceTime } from '../../../__tests__/support/interactions';
import { renderApp } from '../../../__tests__/support/renderApp';
import { getCollectionActions, getCollectionStore } from '../../../store/collection';
import { pressControl, typeText } from './renderCollection';

const CREATURE = buildCreature();
const NEW_FORM_PATH = '/creature-form';
const EDIT_FORM_PATH = `/creature-form?creatureId=${CREATURE.id}`;
let storage;
let app;

const saveCreature = changes =>
  act(() => getCollectionActions(app.services).saveCreatures([{ ...CREATURE, ...changes }]));

async function openPath(path) {
  act(() => app.device.setState({ tappedNotificationPath: path }));
  await advanceTime(100);
}

async function restartAt(path) {
  await advanceTime(100);
  screen.unmount();
  app = await renderApp({ storage });
  await openPath(path);
}

beforeEach(async () => {
  jest.useFakeTimers();
  storage = createMemoryStorage();
  app = await renderApp({ storage });
  await saveCreature({});
  await openPath(EDIT_FORM_PATH);
});
afterEach(() => jest.useRealTimers());

test('typed text is back after a restart', async () => {
  typeText('Nickname', 'Blaze');

  await restartAt(EDIT_FORM_PATH);

  expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Blaze');
});

test('a restored level fills in the CP again', async () => {
  typeText('Level', '20');

  await restartAt(EDIT_FORM_PATH);

  expect(screen.getByLabelText('CP')).toHaveDisplayValue('1651');
});

test('the draft of an edit does not open in the form of a new creature', async () => {
  typeText('Nickname', 'Blaze');

  await restartAt(NEW_FORM_PATH);

  expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('');
});

test('saving a restored draft keeps the fields that changed elsewhere', async () => {
  typeText('Nickname', 'Blaze');
  await saveCreature({ status: ['lucky'], level: 40.5, cp: 2907 });
  await restartAt(EDIT_FORM_PATH);

  await pressControl('button', 'Save');

  expect(getCollectionStore(app.services).getState().index.listCreatures()).toMatchObject([
    { nickname: 'Blaze', status: ['lucky'], level: 40.5, cp: 2907 },
  ]);
});

test('the draft of a deleted creature does not open', async () => {
  typeText('Nickname', 'Blaze');
  await act(() => getCollectionActions(app.services).deleteCreatures([CREATURE.id]));

  await restartAt(EDIT_FORM_PATH);

  expect(screen.getByText('This creature isn’t in your collection')).toBeOnTheScreen();
});

test.each([
  ['saving', () => pressControl('button', 'Save')],
  [
    'discarding',
    () => pressControl('button', 'Back').then(() => pressControl('button', 'Discard')),
  ],
  ['reverting the text', () => typeText('Nickname', '')],
])('%s removes the draft', async (_, finishEditing) => {
  typeText('Nickname', 'Blaze');
  await finishEditing();

  await restartAt(EDIT_FORM_PATH);

  expect(screen.getByLabelText('Nickname')).toBeOnTheScreen();
  expect(screen.queryByText('Your unsaved changes are back.')).toBeNull();
});
