import type { ReactElement } from 'react';

export function ConversationsScreen(): ReactElement | null {
  return null;
}
