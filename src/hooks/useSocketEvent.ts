import { useEffect } from 'react';
import { useStableCallback } from './useStableCallback';
import { useUserStores } from './useStores';

export function useSocketEvent<Payload>(
  eventName: string,
  listener: (payload: Payload) => void,
): void {
  const { socket } = useUserStores();
  const stableListener = useStableCallback(listener);
  useEffect(() => socket.subscribe(eventName, stableListener), [socket, eventName, stableListener]);
}
