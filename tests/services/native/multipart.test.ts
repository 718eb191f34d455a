import { sendMultipart, STALL_TIMEOUT_MS } from '../../../src/services/native/multipart';

let xhr;

beforeEach(() => {
  jest.useFakeTimers();
  xhr = {
    upload: {},
    open() {},
    setRequestHeader() {},
    send: jest.fn(),
    abort: () => xhr.onabort(),
  };
  global.XMLHttpRequest = jest.fn(() => xhr);
});

afterEach(() => jest.useRealTimers());

function startUpload(options = {}) {
  const request = { url: 'https://fulmara.example/photos', method: 'POST', headers: {} };
  return sendMultipart({ ...request, ...options }, new Blob(['photo']));
}

function finishUpload(status) {
  Object.assign(xhr, { status, responseText: '{}' }).onload();
}

test('sends the fields before the file', () => {
  startUpload({ fields: { id: '1' } });

  expect([...xhr.send.mock.lastCall[0].keys()]).toEqual(['id', 'file']);
});

test('resolves with the response when the server refuses', async () => {
  const upload = startUpload();

  finishUpload(413);

  await expect(upload).resolves.toEqual({ status: 413, body: '{}' });
});

test('reports progress as a fraction', () => {
  const onProgress = jest.fn();
  startUpload({ onProgress });

  xhr.upload.onprogress({ loaded: 25, total: 100 });

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

test('rejects when the connection fails', async () => {
  const upload = startUpload();

  xhr.onerror();

  await expect(upload).rejects.toThrow('failed');
});

test('rejects when no progress is made before the timeout', async () => {
  const upload = startUpload();

  jest.advanceTimersByTime(STALL_TIMEOUT_MS);

  await expect(upload).rejects.toThrow('stalled');
});

test('completes a slow upload that keeps making progress', async () => {
  const upload = startUpload();

  jest.advanceTimersByTime(STALL_TIMEOUT_MS - 1);
  xhr.upload.onprogress({ loaded: 1, total: 2 });
  jest.advanceTimersByTime(STALL_TIMEOUT_MS - 1);
  finishUpload(201);

  await expect(upload).resolves.toMatchObject({ status: 201 });
});

test('rejects when the signal aborts', async () => {
  const controller = new AbortController();
  const upload = startUpload({ signal: controller.signal });

  controller.abort();

  await expect(upload).rejects.toThrow('aborted');
});
