import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

const POLL_INTERVAL_MS = 30_000;

/** Most strikes cause no socket event, so what shows them is refreshed while its screen is focused. */
export function useStrikePolling(refresh: () => Promise<void>): void {
  useFocusEffect(
    useCallback(() => {
      const timer = setInterval(refresh, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [refresh]),
  );
}
