/** The body of an HTTP error response or of a socket error acknowledgement. */
export interface ErrorBody {
  code: string;
  /** In the user's language. */
  message: string;
  /** Messages by field path. */
  fields?: Record<string, string>;
}

/** The server received the request and refused it. */
export class ApiError extends Error {
  /** The HTTP status; absent for a socket acknowledgement. */
  readonly status?: number;
  readonly code: string;
  readonly fields: Record<string, string>;

  constructor(body: ErrorBody, status?: number) {
    super(body.message);
    this.name = 'ApiError';
    this.status = status;
    this.code = body.code;
    this.fields = body.fields ?? {};
  }
}

/** No reply came from the server, so a write may or may not have been applied. */
export class NetworkError extends Error {
  readonly cause?: unknown;

  constructor(message: string, options?: { cause: unknown }) {
    super(message);
    this.name = 'NetworkError';
    this.cause = options?.cause;
  }
}

export class TimeoutError extends NetworkError {
  constructor(requestName: string, timeoutMs: number) {
    super(`${requestName} got no reply within ${timeoutMs} ms`);
    this.name = 'TimeoutError';
  }
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

function isErrorBody(body: unknown): body is ErrorBody {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}

/**
 * A response without the API's error body comes from a proxy or a captive portal. Its status says
 * nothing about the request, so it must neither sign the user out nor reject a queued write.
 */
export function createResponseError(status: number, body: unknown): ApiError | NetworkError {
  return isErrorBody(body)
    ? new ApiError(body, status)
    : new NetworkError(`response with status ${status} has no API error body`);
}
