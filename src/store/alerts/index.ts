import type { UserContext } from '../userContext';

export type AlertStore = object;

export function createAlertStore(_context: UserContext): AlertStore {
  return {};
}
