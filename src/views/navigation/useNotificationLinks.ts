import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../../hooks/useServices';
import { useUser } from '../../hooks/useSession';
import { useStableCallback } from '../../hooks/useStableCallback';
import { LINK_PREFIX } from './linking';

/** Registers the user for notifications, and opens the link of a pressed one. */
export function useNotificationLinks(): void {
  const { push } = useServices();
  const userId = useUser().id;
  const linkTo = useLinkTo();
  const openLink = useStableCallback((link: string) => linkTo(link.replace(LINK_PREFIX, '/')));

  useEffect(() => {
    const unsubscribe = push.onNotificationPress(openLink);
    push.register(userId).catch(console.warn);
    return unsubscribe;
  }, [push, userId, openLink]);
}
