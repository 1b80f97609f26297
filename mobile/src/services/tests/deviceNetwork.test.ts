import NetInfo from '@react-native-community/netinfo';
import { createDeviceNetwork } from '../device/deviceNetwork';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test('the reachability test, which polls a third party, is disabled', () => {
  createDeviceNetwork();

  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %s is reported as online %s', (isConnected, expectedIsOnline) => {
  const listener = jest.fn();
  createDeviceNetwork().subscribe(listener);

  const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  emitState({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});
