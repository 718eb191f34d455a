import type { ApiClient } from '../api/client';
import type { TransferClient } from '../api/transfers';
import { useUserStores } from './useStores';

export function useApi(): ApiClient {
  return useUserStores().api;
}

export function useTransfers(): TransferClient {
  return useUserStores().transfers;
}
