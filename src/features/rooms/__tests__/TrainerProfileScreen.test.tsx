import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, pressButton } from '../../../__tests__/support/interactions';
import { NOW_MS, renderRaid } from './renderRaid';

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));
afterEach(() => jest.useRealTimers());

async function fillProfile(trainerName, trainerCode) {
  const app = await renderRaid(null);
  fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  await pressButton(/Trainer profile/);
  fireEvent.changeText(screen.getByLabelText('Trainer name'), trainerName);
  fireEvent.changeText(screen.getByLabelText('Trainer code'), trainerCode);
  return app;
}

test('remembers a profile typed with spaces and full-width digits', async () => {
  const { storage } = await fillProfile(' TidePool９ ', '００００ 3333 4444');

  await pressButton('Save');
  await advanceTime(1000);

  expect(JSON.parse(await storage.getItem('trainerProfile')).state.profile).toEqual({
    trainerName: 'TidePool9',
    trainerCode: '000033334444',
  });
});

test('refuses a short code beside its field', async () => {
  await fillProfile('TidePool9', '1234');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter the 12 digits of your trainer code.');
});

test('asks before discarding typed text', async () => {
  await fillProfile('TidePool9', '');

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /Discard/ })).toBeOnTheScreen();
});
