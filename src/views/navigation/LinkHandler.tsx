import { getStateFromPath, useLinkTo } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useIsSignedIn, useUser } from '../../hooks/useSession';
import { useStableCallback } from '../../hooks/useStableCallback';
import { LINK_PREFIX, linking } from './linking';

function NotificationListener({ onLink }: { onLink: (link: string) => void }): null {
  const { push } = useServices();
  const userId = useUser().id;
  useEffect(() => {
    const unsubscribe = push.onNotificationPress(onLink);
    push.register(userId).catch(console.warn);
    return unsubscribe;
  }, [push, userId, onLink]);
  return null;
}

/**
 * Opens the links that NavigationContainer does not: that of a pressed notification, and one that
 * arrived before the user had signed in.
 */
export function LinkHandler(): ReactElement | null {
  const isSignedIn = useIsSignedIn();
  const linkTo = useLinkTo();
  const [pendingLink, setPendingLink] = useState<string>();

  const deferLink = useStableCallback((link: string | null) => {
    if (!isSignedIn && link?.startsWith(LINK_PREFIX)) {
      setPendingLink(link);
    }
  });

  useEffect(() => {
    Linking.getInitialURL().then(deferLink, console.warn);
    const subscription = Linking.addEventListener('url', ({ url }) => deferLink(url));
    return () => subscription.remove();
  }, [deferLink]);

  useEffect(() => {
    if (isSignedIn && pendingLink) {
      setPendingLink(undefined);
      const path = pendingLink.replace(LINK_PREFIX, '/');
      // `linkTo` throws for a path that this release does not know.
      if (getStateFromPath(path, linking.config)) {
        linkTo(path);
      }
    }
  }, [isSignedIn, pendingLink, linkTo]);

  return isSignedIn ? <NotificationListener onLink={setPendingLink} /> : null;
}
