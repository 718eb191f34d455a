import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { photoService } from '../../../src/services/native/photos';
import { contentsByPath } from './memoryFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('./memoryFileSystem'));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

function createPickerResponse(type) {
  contentsByPath.set('/tmp/new photo', 'pixels');
  return { assets: [{ uri: 'file:///tmp/new%20photo', type }] };
}

test('moves a photo to durable storage', async () => {
  launchCamera.mockResolvedValue(createPickerResponse('image/jpg'));

  const { files } = await photoService.takePhoto();

  expect([...contentsByPath]).toEqual([[`/documents/files/${files[0].path}`, 'pixels']]);
});

test.each([
  ['image/jpeg', 'image/jpg'],
  ['image/jpeg', 'image/heic'],
  ['image/png', 'image/png'],
])('stores the type %s when the picker reports %s', async (expectedType, reportedType) => {
  launchImageLibrary.mockResolvedValue(createPickerResponse(reportedType));

  const { files } = await photoService.pickPhotos(1);

  expect(files[0].mimeType).toBe(expectedType);
});

test.each([
  ['cancelled', { didCancel: true }],
  ['refused', { errorCode: 'permission' }],
  ['unavailable', { errorCode: 'camera_unavailable' }],
])('returns %s for the response %j', async (expectedStatus, response) => {
  launchCamera.mockResolvedValue(response);

  expect(await photoService.takePhoto()).toEqual({ status: expectedStatus });
});

test('rejects when the picker fails', async () => {
  launchCamera.mockResolvedValue({ errorCode: 'others', errorMessage: 'Activity error' });

  await expect(photoService.takePhoto()).rejects.toThrow('Activity error');
});
