import type { Services } from '../services';
import { useStores } from './useStores';

export function useServices(): Services {
  return useStores().services;
}
