import createClient, {
  type Client,
  type ClientPathsWithMethod,
  type FetchResponse,
  type MaybeOptionalInit,
} from 'openapi-fetch';
import { ApiError, createResponseError, NetworkError, TimeoutError } from './errors';
import type { paths } from './schema.gen';
import type { Transport } from './transport';

export const REQUEST_TIMEOUT_MS = 15_000;

type HttpMethod = 'get' | 'post' | 'put' | 'delete';

interface TimeoutOption {
  /** Replaces `REQUEST_TIMEOUT_MS` for a long request, such as an import. */
  timeoutMs?: number;
}

type OptionsParameter<Options> = undefined extends Options
  ? [options?: NonNullable<Options> & TimeoutOption]
  : [options: Options & TimeoutOption];

type ApiMethod<Method extends HttpMethod> = <
  Path extends ClientPathsWithMethod<Client<paths>, Method>,
>(
  path: Path,
  ...options: OptionsParameter<MaybeOptionalInit<paths[Path], Method>>
) => Promise<
  NonNullable<FetchResponse<NonNullable<paths[Path][Method]>, object, 'application/json'>['data']>
>;

/** Each method resolves with the response body, or rejects with an ApiError or a NetworkError. */
export type ApiClient = { [Method in HttpMethod]: ApiMethod<Method> };

export interface ApiClientOptions {
  baseUrl: string;
  fetch: Transport['fetch'];
  getHeaders(): Record<string, string>;
  /** Called after every request, with its error when it failed. */
  onSettled?(error?: ApiError | NetworkError): void;
}

type UntypedRequest = (
  method: HttpMethod,
  path: string,
  options: object,
) => Promise<{ data?: unknown; error?: unknown; response: Response }>;

type RequestResult = { data: unknown; error?: undefined } | { error: ApiError | NetworkError };

export function createApiClient({
  baseUrl,
  fetch,
  getHeaders,
  onSettled,
}: ApiClientOptions): ApiClient {
  const client = createClient<paths>({ baseUrl, fetch });
  client.use({
    onRequest({ request }) {
      Object.entries(getHeaders()).forEach(([name, value]) => request.headers.set(name, value));
    },
  });
  // ApiMethod checks the path and options at each call site.
  const request = client.request as UntypedRequest;

  async function attemptRequest(
    method: HttpMethod,
    path: string,
    { timeoutMs = REQUEST_TIMEOUT_MS, ...options }: TimeoutOption,
  ): Promise<RequestResult> {
    const requestName = `${method.toUpperCase()} ${path}`;
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      const { data, error, response } = await request(method, path, {
        ...options,
        signal: controller.signal,
      });
      return response.ok ? { data } : { error: createResponseError(response.status, error) };
    } catch (cause) {
      return {
        error: controller.signal.aborted
          ? new TimeoutError(requestName, timeoutMs)
          : new NetworkError(`${requestName} failed`, { cause }),
      };
    } finally {
      clearTimeout(timer);
    }
  }

  function createMethod<Method extends HttpMethod>(method: Method): ApiMethod<Method> {
    async function sendRequest(path: string, options: TimeoutOption = {}): Promise<unknown> {
      let result = await attemptRequest(method, path, options);
      // Only a read is safe to repeat without an idempotency key.
      if (method === 'get' && result.error instanceof TimeoutError) {
        result = await attemptRequest(method, path, options);
      }
      onSettled?.(result.error);
      if (result.error) {
        throw result.error;
      }
      return result.data;
    }
    return sendRequest as unknown as ApiMethod<Method>;
  }

  return {
    get: createMethod('get'),
    post: createMethod('post'),
    put: createMethod('put'),
    delete: createMethod('delete'),
  };
}
