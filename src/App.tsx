import { type ReactElement, useState } from 'react';
import type { Transport } from './api/transport';
import type { Services } from './services';
import { createStores } from './store/createStores';
import { AppProviders } from './views/navigation/AppProviders';
import { RootNavigator } from './views/navigation/RootNavigator';

interface AppProps {
  services: Services;
  /** The real network when absent. */
  transport?: Transport;
}

export function App({ services, transport }: AppProps): ReactElement {
  const [stores] = useState(() => createStores(services, transport));
  return (
    <AppProviders stores={stores}>
      <RootNavigator />
    </AppProviders>
  );
}
