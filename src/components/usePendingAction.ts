import { useRef, useState } from 'react';

interface PendingAction {
  isPending: boolean;
  runAction: () => void;
}

/** Tracks the promise that `action` may return, and ignores calls until it settles. */
export function usePendingAction(action: (() => unknown) | undefined): PendingAction {
  const [isPending, setIsPending] = useState(false);
  // A second tap can arrive before the render that `setIsPending` schedules.
  const isPendingRef = useRef(false);

  function updatePending(nextIsPending: boolean): void {
    isPendingRef.current = nextIsPending;
    setIsPending(nextIsPending);
  }

  function runAction(): void {
    if (isPendingRef.current) {
      return;
    }
    const result = action?.();
    if (result instanceof Promise) {
      updatePending(true);
      void result.finally(() => updatePending(false));
    }
  }

  return { isPending, runAction };
}
