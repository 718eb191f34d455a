import { act, fireEvent } from '@testing-library/react-native';

import { App } from '../../src/App';
import { renderRoot } from './render';
import type { TestPhone } from './testPhone';

/** Renders the whole app. With two apps on screen, query each through its own `view`. */
export async function renderApp(phone: TestPhone) {
  const { services, transport } = phone;
  const startApp = () => renderRoot(<App services={services} transport={transport} />);
  // The header is a native view, so it has no text or button to query.
  const findTopNativeView = (type: string) => app.view.UNSAFE_getAllByType(type).at(-1)!;

  const app = {
    services,
    view: await startApp(),
    /** Kills the app and starts it again with the same storage. */
    async restart() {
      app.view.unmount();
      app.view = await startApp();
    },
    setAirplaneMode: (isEnabled: boolean) => act(() => phone.setAirplaneMode(isEnabled)),
    /** Opens a `fulmara://` link as a pressed notification does. */
    openLink: (link: string) => act(() => services.push.pressNotification({ link })),
    getHeaderTitle: () => findTopNativeView('RNSScreenStackHeaderConfig').props.title,
    goBack: () =>
      fireEvent(findTopNativeView('RNSScreenStackHeaderConfig'), 'headerBackButtonClicked'),
  };
  return app;
}
