import type { ApiClient } from '../api/client';
import type { TransferClient } from '../api/transfers';
import { useStores, useUserStores } from './useStores';

export function useApi(): ApiClient {
  return useUserStores().api;
}

/** For the routes that need no session. */
export function usePublicApi(): ApiClient {
  return useStores().publicApi;
}

export function useTransfers(): TransferClient {
  return useUserStores().transfers;
}
