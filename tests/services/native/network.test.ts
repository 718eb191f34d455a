import NetInfo from '@react-native-community/netinfo';

import { createNetworkService } from '../../../src/services/native/network';

jest.mock('@react-native-community/netinfo', () => ({
  configure() {},
  addEventListener: jest.fn(),
}));

test.each([
  [true, true],
  [false, false],
  [true, null],
])('reports %s when isConnected is %s', (expected, isConnected) => {
  NetInfo.addEventListener.mockImplementation((listener) => listener({ isConnected }));
  const handler = jest.fn();

  createNetworkService().onConnectionChange(handler);

  expect(handler).toHaveBeenCalledWith(expected);
});
