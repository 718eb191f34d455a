import { keepLocalCopy, pick } from '@react-native-documents/picker';

import { documentPickerService } from '../../../src/services/native/documentPicker';
import { contentsByPath } from './memoryFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('./memoryFileSystem'));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error) => 'code' in error,
  types: { csv: ['text/csv', 'text/comma-separated-values'], plainText: 'text/plain' },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

function mockPickedDocument(name) {
  contentsByPath.set('/cache/copy', 'name;address');
  pick.mockResolvedValue([{ uri: 'content://documents/7', name, type: 'text/csv', size: 12 }]);
  keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: 'file:///cache/copy' }]);
}

test('stores a copy of the document in the cache', async () => {
  mockPickedDocument('sites.csv');

  const { file } = await documentPickerService.pickDocument(['csv']);

  expect(contentsByPath.get(`/cache/files/${file.path}`)).toBe('name;address');
});

test('offers plain text files as CSV', async () => {
  mockPickedDocument('sites.txt');

  await documentPickerService.pickDocument(['csv']);

  expect(pick).toHaveBeenLastCalledWith({
    type: expect.arrayContaining(['text/csv', 'text/plain']),
  });
});

test('drops the directories of a name that contains a path', async () => {
  mockPickedDocument('../../sites.csv');

  const { file } = await documentPickerService.pickDocument(['csv']);

  expect(file.path).toMatch(/^documents\/[\w-]+\/sites\.csv$/);
});

test('returns cancelled when the picker is closed', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await documentPickerService.pickDocument(['csv'])).toEqual({ status: 'cancelled' });
});

test('rejects when the document cannot be copied', async () => {
  mockPickedDocument('sites.csv');
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'permission denied' }]);

  await expect(documentPickerService.pickDocument(['csv'])).rejects.toThrow('permission denied');
});
