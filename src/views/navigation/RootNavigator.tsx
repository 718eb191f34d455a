import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { TFunction } from 'i18next';
import { type ComponentType, type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { fonts, typography, useTheme } from '../../components';
import { useIsSignedIn } from '../../hooks/useSession';
import { LinkHandler } from './LinkHandler';
import { linking } from './linking';
import { MainTabs } from './MainTabs';
import { signedInRoutes, signedOutRoutes } from './routes';
import { SignedInScreenLayout } from './SignedInScreenLayout';
import type { RootParams, RouteDefinitions } from './types';

const Stack = createNativeStackNavigator<RootParams>();

function useNavigationTheme(): Theme {
  const { isDark, colors } = useTheme();
  return useMemo(
    () => ({
      ...(isDark ? DarkTheme : DefaultTheme),
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.border,
        notification: colors.alert,
      },
    }),
    [isDark, colors],
  );
}

function renderScreens(
  routes: Partial<RouteDefinitions<RootParams>>,
  t: TFunction,
): ReactElement[] {
  return Object.entries(routes).map(([name, { component, titleKey, options }]) => (
    <Stack.Screen
      key={name}
      name={name as keyof RootParams}
      component={component as ComponentType}
      options={{ title: t(titleKey), ...options }}
    />
  ));
}

export function RootNavigator(): ReactElement {
  const { t } = useTranslation();
  const theme = useNavigationTheme();
  const isSignedIn = useIsSignedIn();
  return (
    <NavigationContainer theme={theme} linking={linking}>
      <Stack.Navigator
        screenOptions={{
          headerShadowVisible: false,
          headerTintColor: theme.colors.text,
          headerTitleStyle: { fontFamily: fonts.semiBold, fontSize: typography.heading.fontSize },
          headerBackButtonDisplayMode: 'minimal',
          // The iOS back menu can skip a form without asking about its unsaved changes.
          headerBackButtonMenuEnabled: false,
        }}
      >
        {isSignedIn ? (
          <>
            <Stack.Screen
              name="Tabs"
              component={MainTabs}
              options={{ headerShown: false, title: 'Fulmara' }}
            />
            <Stack.Group screenLayout={(props) => <SignedInScreenLayout {...props} />}>
              {renderScreens(signedInRoutes, t)}
            </Stack.Group>
          </>
        ) : (
          renderScreens(signedOutRoutes, t)
        )}
      </Stack.Navigator>
      <LinkHandler />
    </NavigationContainer>
  );
}
