import { act, fireEvent, screen } from '@testing-library/react-native';

export const advanceTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs));

export async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  // The handler's promise is not awaited, because it can depend on a fake timer.
  await act(async () => void fireEvent.press(button));
}
