import type { Schemas } from '../../api/types';
import { type QueryResult, useQuery } from '../useQuery';
import { useUserStores } from '../useStores';

const KEY = ['directory', 'companyListings'];

export function useCompanyListings(): QueryResult<Schemas['CompanyListings']> {
  return useQuery({ key: KEY, fetch: (api) => api.get('/company/listing'), isPersisted: false });
}

interface ListingActions {
  submitListing(input: Schemas['ListingInput']): Promise<void>;
  withdrawListing(): Promise<void>;
}

export function useListingActions(): ListingActions {
  const { api, queries } = useUserStores();
  return {
    async submitListing(body) {
      queries.setData(KEY, await api.put('/company/listing', { body }));
    },
    async withdrawListing() {
      await api.delete('/company/listing');
      queries.setData(KEY, {});
    },
  };
}
