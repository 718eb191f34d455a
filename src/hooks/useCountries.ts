import type { Schemas } from '../api/types';
import { useQuery } from './useQuery';
import { useUser } from './useSession';

interface Countries {
  /** Sorted by name in the user's language; empty until the first load. */
  countries: Schemas['Country'][];
  getCountryName(code: string): string;
}

/** Hermes has no `Intl.DisplayNames`, so the server names the countries. */
export function useCountries(): Countries {
  const { language } = useUser();
  const { data } = useQuery({
    key: ['countries', language],
    fetch: (api) => api.get('/countries', { params: { query: { language } } }),
  });
  const countries = data?.items ?? [];
  return {
    countries,
    getCountryName: (code) => countries.find((country) => country.code === code)?.name ?? code,
  };
}
