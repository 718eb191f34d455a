import type { TFunction } from 'i18next';
import { ApiError, NetworkError } from '../api/errors';

/** Words any thrown value for the user. Only the server's own message is shown verbatim. */
export function describeError(error: unknown, t: TFunction): string {
  if (error instanceof ApiError) {
    return error.message;
  }
  return t(error instanceof NetworkError ? 'sync.errors.network' : 'sync.errors.unexpected');
}
