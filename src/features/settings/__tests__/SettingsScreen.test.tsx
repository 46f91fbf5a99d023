import { fireEvent, screen } from '@testing-library/react-native';
import { createMemoryStorage } from '../../../../dev/fakes/storage';
import { advanceTime, pressButton } from '../../../__tests__/support/interactions';
import { renderApp } from '../../../__tests__/support/renderApp';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function renderSettings(options) {
  const app = await renderApp(options);
  fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  await advanceTime(0);
  return app;
}

test('Import CSV opens the import screen', async () => {
  await renderSettings();

  await pressButton(/Import a CSV/);

  expect(await screen.findByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
});

test('Export CSV shares a file', async () => {
  const { services } = await renderSettings();
  const shareFile = jest.spyOn(services.sharing, 'shareFile');

  await pressButton(/Export a CSV/);
  await advanceTime(100);

  expect(shareFile).toHaveBeenCalledWith(expect.objectContaining({ mimeType: 'text/csv' }));
});

test('a stored theme and language that this build lacks fall back to the system ones', async () => {
  const settings = { state: { theme: 'neon', language: 'fr' }, version: 1 };
  const storage = createMemoryStorage(new Map([['settings', JSON.stringify(settings)]]));

  await renderSettings({ storage });

  expect(await screen.findByText('System')).toBeOnTheScreen();
  expect(screen.getByText('Same as phone')).toBeOnTheScreen();
});

test('a locked theme opens the paywall', async () => {
  await renderSettings();
  await pressButton(/^Theme/);

  fireEvent.press(await screen.findByRole('radio', { name: /Retro/ }));
  await advanceTime(100);

  expect(await screen.findByRole('heading', { name: 'Dexday Plus' })).toBeOnTheScreen();
});
