import type { ReactElement } from 'react';

export function MapScreen(): ReactElement | null {
  return null;
}
