import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import type { ComponentType, ReactElement } from 'react';

import { useIsSignedIn } from '../../src/hooks/useSession';
import { createStores } from '../../src/store/createStores';
import { AppProviders } from '../../src/views/navigation/AppProviders';
import { createPhoneWithFakeServer, type FakeServerPhoneOptions } from './testPhone';

const Stack = createNativeStackNavigator();

interface ScreenOptions extends FakeServerPhoneOptions {
  params?: object;
}

/** Renders `element` and lets it restore its session. */
export async function renderRoot(element: ReactElement) {
  const view = render(element);
  await act(async () => {});
  return view;
}

/** Renders one screen on top of an empty one, with the real stores over a FakeServer. */
export async function renderScreen(
  Screen: ComponentType<never>,
  { params, ...options }: ScreenOptions = {},
) {
  const { phone, server, services } = await createPhoneWithFakeServer(options);
  const stores = createStores(services, phone.transport);
  const navigationRef = createNavigationContainerRef();
  const navigations: { name: string; params?: object }[] = [];

  function Navigator() {
    if (useIsSignedIn() !== (options.isSignedIn ?? true)) {
      return null;
    }
    return (
      <NavigationContainer
        ref={navigationRef}
        initialState={{ routes: [{ name: 'Previous' }, { name: 'Tested', params }] }}
        onUnhandledAction={({ payload }) =>
          navigations.push({ name: payload?.name, params: payload?.params })
        }
      >
        <Stack.Navigator screenOptions={{ headerBackButtonMenuEnabled: false }}>
          <Stack.Screen name="Previous">{() => null}</Stack.Screen>
          <Stack.Screen name="Tested" component={Screen} />
        </Stack.Navigator>
      </NavigationContainer>
    );
  }

  await renderRoot(
    <AppProviders stores={stores}>
      <Navigator />
    </AppProviders>,
  );

  return {
    server,
    services,
    stores: stores.session.store.getState().userStores!,
    /** The other screens that the tested one tried to open. */
    navigations,
    isScreenOpen: () => navigationRef.isReady() && navigationRef.getRootState().routes.length > 1,
    goBack: () => act(() => navigationRef.goBack()),
    emitEvent: (eventName: string, payload?: unknown) =>
      act(() => void server.socket?.emit(eventName, payload)),
    setAirplaneMode: (isEnabled: boolean) => act(() => phone.setAirplaneMode(isEnabled)),
  };
}

/** Like `renderScreen`, for a hook. `result.current` is its latest return value. */
export async function renderScreenHook<Result>(useHook: () => Result, options?: ScreenOptions) {
  const result = {} as { current: Result };
  function HookScreen() {
    result.current = useHook();
    return null;
  }
  return { result, ...(await renderScreen(HookScreen, options)) };
}
