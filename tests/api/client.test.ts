import { createApiClient, REQUEST_TIMEOUT_MS } from '../../src/api/client';
import { NetworkError, TimeoutError } from '../../src/api/errors';
import { fetchAllPages } from '../../src/api/pages';
import { installFakeClock } from '../support/async';
import { buildPage } from '../support/builders';
import { buildErrorResponse } from '../support/fakeServer';

function createClient(fetch) {
  return createApiClient({
    baseUrl: 'http://127.0.0.1:0',
    fetch,
    getHeaders: () => ({ 'Accept-Language': 'fr' }),
  });
}

function waitForAbort(request) {
  return new Promise((_resolve, reject) => request.signal.addEventListener('abort', reject));
}

beforeEach(installFakeClock);

it('sends the configured headers', async () => {
  const api = createClient(async (request) =>
    Response.json(request.headers.get('Accept-Language')),
  );

  expect(await api.get('/me')).toBe('fr');
});

it('rejects with the status, code, message and fields of a refusal', async () => {
  const fields = { name: 'Required.' };
  const api = createClient(async () => buildErrorResponse(422, 'invalid', 'Check it.', fields));

  await expect(api.post('/sites')).rejects.toMatchObject({
    status: 422,
    code: 'invalid',
    message: 'Check it.',
    fields,
  });
});

it.each([200, 401, 403, 502])(
  'treats an HTML page with status %i as a network error',
  async (status) => {
    const api = createClient(async () => new Response('<html>Wi-Fi login</html>', { status }));

    await expect(api.get('/me')).rejects.toBeInstanceOf(NetworkError);
  },
);

it('repeats a read after a timeout', async () => {
  const fetch = jest
    .fn()
    .mockImplementationOnce(waitForAbort)
    .mockResolvedValue(Response.json('reply'));

  const result = createClient(fetch).get('/me');
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await result).toBe('reply');
});

it('does not repeat a write after a timeout', async () => {
  const fetch = jest.fn(waitForAbort);

  const result = createClient(fetch)
    .post('/sites')
    .catch((error) => error);
  await jest.advanceTimersByTimeAsync(2 * REQUEST_TIMEOUT_MS);

  expect(await result).toBeInstanceOf(TimeoutError);
  expect(fetch).toHaveBeenCalledTimes(1);
});

it('follows the cursor to the last page', async () => {
  const items = await fetchAllPages(async ({ cursor }) =>
    cursor === 'next' ? buildPage([3]) : buildPage([1, 2], 'next'),
  );

  expect(items).toEqual([1, 2, 3]);
});
