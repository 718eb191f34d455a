import Geolocation from '@react-native-community/geolocation';

import { locationService } from '../../../src/services/native/location';

jest.mock('@react-native-community/geolocation', () => ({ getCurrentPosition: jest.fn() }));

const errorCodes = { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 };
const reportPosition = (onSuccess) =>
  onSuccess({ coords: { latitude: 45.76, longitude: 4.84, accuracy: 8 } });
const createFailure = (codeName) => (_onSuccess, onError) =>
  onError({ ...errorCodes, code: errorCodes[codeName] });

test('returns the position and its accuracy', async () => {
  Geolocation.getCurrentPosition.mockImplementation(reportPosition);

  expect(await locationService.getCurrentLocation()).toEqual({
    status: 'located',
    coordinate: { lat: 45.76, lng: 4.84 },
    accuracyM: 8,
  });
});

test('returns the network position when GPS times out', async () => {
  Geolocation.getCurrentPosition.mockImplementation((onSuccess, onError, { enableHighAccuracy }) =>
    enableHighAccuracy ? createFailure('TIMEOUT')(onSuccess, onError) : reportPosition(onSuccess),
  );

  expect(await locationService.getCurrentLocation()).toMatchObject({ status: 'located' });
});

test.each([
  ['refused', 'PERMISSION_DENIED'],
  ['unavailable', 'POSITION_UNAVAILABLE'],
  ['unavailable', 'TIMEOUT'],
])('returns %s on %s', async (expectedStatus, codeName) => {
  Geolocation.getCurrentPosition.mockImplementation(createFailure(codeName));

  expect(await locationService.getCurrentLocation()).toEqual({ status: expectedStatus });
});
