import type { ApiClient } from '../../api/client';
import type { Schemas } from '../../api/types';
import { useApi } from '../useApi';
import { useDebouncedValue } from '../useDebouncedValue';
import { useIsOnline } from '../useIsOnline';
import { useQuery } from '../useQuery';

export type Town = Schemas['Locality'];

export interface TownSearch {
  status: 'idle' | 'searching' | 'failed' | 'done';
  /** Several towns mean that the address is ambiguous. */
  towns: Town[];
}

const SEARCH_DELAY_MS = 500;
const SEARCH_TIMEOUT_MS = 4000;

async function fetchTowns(api: ApiClient, address: string): Promise<Town[]> {
  const { items } = await api.get('/geocode', {
    params: { query: { address } },
    timeoutMs: SEARCH_TIMEOUT_MS,
  });
  return items;
}

/** Geocodes `address` when the user pauses in typing it. An empty `address` is not searched. */
export function useTownSearch(address: string): TownSearch {
  const debouncedAddress = useDebouncedValue(address, SEARCH_DELAY_MS);
  const { data, error, isOffline } = useQuery({
    key: ['geocode', debouncedAddress],
    fetch: (api) => fetchTowns(api, debouncedAddress),
    isEnabled: debouncedAddress !== '',
    isPersisted: false,
  });

  if (address === '') {
    return { status: 'idle', towns: [] };
  }
  if (data && address === debouncedAddress) {
    return { status: 'done', towns: data };
  }
  return { status: error || isOffline ? 'failed' : 'searching', towns: [] };
}

/** The check resolves to false when it fails, because it must not prevent a save. */
export function useAmbiguousAddressCheck(): (address: string) => Promise<boolean> {
  const api = useApi();
  const isOnline = useIsOnline();
  return async (address) => {
    const towns = isOnline ? await fetchTowns(api, address).catch(() => []) : [];
    return towns.length > 1;
  };
}
