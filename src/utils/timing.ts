export interface Throttle {
  schedule(): void;
  cancel(): void;
}

/** Calls `callback` once, `delayMs` after the first `schedule` of a burst. */
export function createThrottle(callback: () => unknown, delayMs: number): Throttle {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function cancel(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  return {
    schedule() {
      timer ??= setTimeout(() => {
        cancel();
        callback();
      }, delayMs);
    },
    cancel,
  };
}

/** Resolves when `promise` does, or after `timeoutMs`. The work behind `promise` continues. */
export function waitAtMost(promise: Promise<void>, timeoutMs: number): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
