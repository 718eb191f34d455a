import { setTimeout } from 'node:timers/promises';
import type { Page, Request } from 'playwright-core';

// Longer than the app's debounce intervals and transitions.
const IDLE_DURATION_MS = 700;
const TIMEOUT_MS = 15_000;
const POLL_INTERVAL_MS = 100;

/** Tracks the requests of `page`, and returns a function that waits until they have stopped. */
export function trackRequests(page: Page): () => Promise<void> {
  const pendingRequests = new Set<Request>();
  let lastActivityTime = 0;

  function finishRequest(request: Request): void {
    pendingRequests.delete(request);
    lastActivityTime = Date.now();
  }

  page.on('request', (request) => pendingRequests.add(request));
  page.on('requestfinished', finishRequest);
  page.on('requestfailed', finishRequest);

  return async function waitUntilIdle() {
    lastActivityTime = Date.now();
    const deadline = Date.now() + TIMEOUT_MS;
    while (pendingRequests.size > 0 || Date.now() - lastActivityTime < IDLE_DURATION_MS) {
      if (Date.now() > deadline) {
        throw new Error(`the page still sends requests after ${TIMEOUT_MS} ms`);
      }
      await setTimeout(POLL_INTERVAL_MS);
    }
  };
}
