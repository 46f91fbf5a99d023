import NetInfo from '@react-native-community/netinfo';
import { createNetwork } from '../network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

const API_URL = 'https://api.dexday.example';

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %s gives isOnline %s', (isConnected, expected) => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementationOnce(handleState => handleState({ isConnected }));

  createNetwork(API_URL).subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});

test('the library’s reachability probe is turned off', () => {
  createNetwork(API_URL);

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
