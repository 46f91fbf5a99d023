import { act, screen } from '@testing-library/react-native';
import { getCollectionActions } from '../../../store/collection';
import { pressControl, renderCollection, renderDetail, typeText } from './renderCollection';

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-16T12:00:00Z') }));
afterEach(() => jest.useRealTimers());

async function renderEditForm(deviceState = {}) {
  const result = await renderDetail([{}], deviceState);
  await pressControl('button', 'Edit');
  return result;
}

test('a creature without a species is not saved', async () => {
  await renderCollection();
  await pressControl('button', 'Add a creature');

  await pressControl('button', 'Save');

  expect(screen.getByRole('alert', { name: 'Choose a species' })).toBeOnTheScreen();
});

test('the level stepper fills in the CP', async () => {
  await renderEditForm();

  await pressControl('button', 'Half a level up');

  expect(screen.getByLabelText('CP')).toHaveDisplayValue('2907');
});

test('a CP more than 1 off saves with "Check values"', async () => {
  await renderEditForm();
  typeText('CP', '2880');

  await pressControl('button', 'Save');

  expect(await screen.findByRole('button', { name: /Check values/ })).toBeOnTheScreen();
});

test('a cleared IV is stored as unknown and needs details', async () => {
  const { listCreatures } = await renderEditForm();
  typeText('Attack IV', '');

  await pressControl('button', 'Save');

  expect(listCreatures()).toMatchObject([{ ivAtk: null, needsDetails: true }]);
});

test('a date dialog sets the caught date', async () => {
  await renderEditForm({ pickedDate: '2024-05-01' });

  await pressControl('button', /^Date caught/);

  expect(screen.getByText('May 1, 2024')).toBeOnTheScreen();
});

test('a failed save says so and keeps the typed text', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { device } = await renderEditForm();
  typeText('Nickname', 'Blaze');
  act(() => device.setState({ isStorageFull: true }));

  await pressControl('button', 'Save');

  expect(await screen.findByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Blaze');
});

test('saving keeps a field that changed elsewhere while the form was open', async () => {
  const { services, listCreatures } = await renderEditForm();
  typeText('Nickname', 'Blaze');
  await act(() =>
    getCollectionActions(services).saveCreatures([{ ...listCreatures()[0], status: ['lucky'] }]),
  );

  await pressControl('button', 'Save');

  expect(listCreatures()).toMatchObject([{ nickname: 'Blaze', status: ['lucky'] }]);
});

test('typing a nickname does not render the CP field', async () => {
  await renderEditForm();
  const cpProps = screen.getByLabelText('CP').props;

  typeText('Nickname', 'Blaze');

  expect(screen.getByLabelText('CP').props).toBe(cpProps);
});
