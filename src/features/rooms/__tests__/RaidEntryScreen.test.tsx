import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, pressButton } from '../../../__tests__/support/interactions';
import { NOW_MS, renderRaid } from './renderRaid';

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));
afterEach(() => jest.useRealTimers());

async function submitJoinForm(joinReply) {
  const { api } = await renderRaid(null);
  api.joinReply = joinReply;
  await pressButton(/Rayquaza/);
  await pressButton('Join queue');
  fireEvent.changeText(screen.getByLabelText('Trainer name'), 'TidePool9');
  fireEvent.changeText(screen.getByLabelText('Trainer code'), '0000 3333 4444');
  await pressButton('Join queue');
  await advanceTime(100);
}

test('a malformed reply to a join shows "Needs connection"', async () => {
  await submitJoinForm('malformed');

  expect(screen.getByText(/^Needs connection/)).toBeOnTheScreen();
});

test('a failed join keeps the typed code', async () => {
  await submitJoinForm('malformed');

  expect(screen.getByLabelText('Trainer code')).toHaveDisplayValue('0000 3333 4444');
});
