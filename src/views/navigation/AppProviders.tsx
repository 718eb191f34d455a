import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createStyles, OverlayProvider, useTheme } from '../../components';
import { useRestoredSession } from '../../hooks/useRestoredSession';
import { StoresContext, UserStoresContext } from '../../hooks/useStores';
import { createI18n } from '../../locales/createI18n';
import type { Stores } from '../../store/createStores';
import { UnreadableWorkScreen } from '../sync/UnreadableWorkScreen';
import { ErrorBoundary } from './ErrorBoundary';

interface AppProvidersProps {
  stores: Stores;
  children: ReactNode;
}

function SessionProvider({ stores, children }: AppProvidersProps): ReactElement {
  const { isRestored, userStores, unreadableWork } = useRestoredSession(stores);
  const content = unreadableWork ? <UnreadableWorkScreen work={unreadableWork} /> : children;
  return (
    <StoresContext value={stores}>
      <UserStoresContext value={userStores}>
        <OverlayProvider>{isRestored && content}</OverlayProvider>
      </UserStoresContext>
    </StoresContext>
  );
}

export function AppProviders({ stores, children }: AppProvidersProps): ReactElement {
  const styles = useStyles();
  const { isDark } = useTheme();
  const sessionStore = stores.session.store;
  const [i18n] = useState(() => createI18n(sessionStore.getState().language));

  useEffect(
    () =>
      sessionStore.subscribe(({ language }, previous) => {
        if (language !== previous.language) {
          void i18n.changeLanguage(language);
        }
      }),
    [sessionStore, i18n],
  );

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <ErrorBoundary onSignOut={stores.session.signOut}>
            <SessionProvider stores={stores}>{children}</SessionProvider>
          </ErrorBoundary>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
