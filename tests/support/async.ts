import { setImmediate } from 'node:timers/promises';

/** A promise that the test settles, to control the order of replies. */
export function createDeferred<Value>() {
  let resolve!: (value: Value) => void;
  const promise = new Promise<Value>((resolvePromise) => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}

/** Lets pending promise callbacks run. It works under fake timers too. */
export function flushPromises() {
  return setImmediate();
}

/** Fakes the clock, but not the task queues through which a Response reads its body. */
export function installFakeClock() {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
}
