import type { UserContext } from '../userContext';

export type MessagingStore = object;

export function createMessagingStore(_context: UserContext): MessagingStore {
  return {};
}
