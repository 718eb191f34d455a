import { fileService } from '../../../src/services/native/files';
import { contentsByPath, downloadFile } from './memoryFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('./memoryFileSystem'));

const destination = { area: 'durable', path: 'reports/audit.pdf' };
const destinationPath = '/documents/files/reports/audit.pdf';
const request = { url: 'https://fulmara.example/pdf', headers: {}, destination };

function mockDownload(finishDownload) {
  downloadFile.mockImplementation((options) => {
    contentsByPath.set(options.toFile, 'received');
    return { promise: finishDownload(options) };
  });
}

test('replaces the destination after a 200 response', async () => {
  contentsByPath.set(destinationPath, 'previous');
  mockDownload(async () => ({ statusCode: 200 }));

  await fileService.downloadFile(request);

  expect([...contentsByPath]).toEqual([[destinationPath, 'received']]);
});

test('returns the error body and stores nothing when the server refuses', async () => {
  mockDownload(async () => ({ statusCode: 404, body: '{"code":"not_found"}' }));

  const response = await fileService.downloadFile(request);

  expect(response).toEqual({ status: 404, body: '{"code":"not_found"}' });
  expect(contentsByPath.size).toBe(0);
});

test('keeps only the previous file when the connection fails', async () => {
  contentsByPath.set(destinationPath, 'previous');
  mockDownload(() => Promise.reject(new Error('connection reset')));

  await expect(fileService.downloadFile(request)).rejects.toThrow('connection reset');

  expect([...contentsByPath]).toEqual([[destinationPath, 'previous']]);
});

test('rejects when iOS suspends the download as resumable', async () => {
  mockDownload(({ resumable }) => new Promise(() => resumable()));

  await expect(fileService.downloadFile(request)).rejects.toThrow('interrupted');
});

test('resolves when the file to delete is missing', async () => {
  await expect(fileService.deleteFile(destination)).resolves.toBeUndefined();
});

test('encodes reserved characters of a file name in its URI', () => {
  const uri = fileService.getUri({ area: 'cache', path: 'exports/Dépôt #2.csv' });

  expect(uri).toBe('file:///cache/files/exports/D%C3%A9p%C3%B4t%20%232.csv');
});
