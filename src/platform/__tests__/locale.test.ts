import { getTimeZone } from 'react-native-localize';
import { createLocale } from '../locale';

jest.mock('react-native-localize', () => ({
  getCountry: () => 'BR',
  getLocales: () => [{ languageTag: 'pt-BR' }, { languageTag: 'en-US' }],
  getTimeZone: jest.fn(),
  uses24HourClock: () => true,
}));

beforeEach(() => {
  jest.useFakeTimers();
  getTimeZone.mockReturnValue('America/Sao_Paulo');
});
afterEach(() => jest.useRealTimers());

test('the settings list the languages in order of preference', () => {
  expect(createLocale().getSettings()).toEqual({
    languageTags: ['pt-BR', 'en-US'],
    region: 'BR',
    timeZone: 'America/Sao_Paulo',
    uses24HourClock: true,
  });
});

test('unchanged settings stay the same object', () => {
  const locale = createLocale();
  const settings = locale.getSettings();
  locale.subscribe(() => {});

  jest.runOnlyPendingTimers();

  expect(locale.getSettings()).toBe(settings);
});

test('a new time zone reaches the listener in the foreground', () => {
  const locale = createLocale();
  const timeZones = [];
  locale.subscribe(() => timeZones.push(locale.getSettings().timeZone));

  getTimeZone.mockReturnValue('Asia/Tokyo');
  jest.runOnlyPendingTimers();

  expect(timeZones).toEqual(['Asia/Tokyo']);
});
