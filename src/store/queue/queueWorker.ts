import { ApiError, NetworkError } from '../../api/errors';
import { computeRetryDelayMs } from '../../utils/backoff';
import { createSerialTask } from '../serialTask';
import { listReadyOperations, type Operation } from './operations';
import type { QueueStore } from './queueStore';
import { rejectOperation, updateOperation } from './transitions';

const TRANSIENT_STATUSES = [401, 408, 429];

/** Sends one operation, and resolves with the function that records its acknowledgement. */
export type OperationSender = (operation: Operation) => Promise<() => void>;

export interface QueueWorker {
  /** Resolves when every ready write has been attempted. Photos may still be uploading. */
  sendWrites(): Promise<void>;
  /** Resolves when every ready write and photo has been attempted. */
  drain(): Promise<void>;
  /** A reply that arrives afterwards is ignored; the next session repeats its request. */
  stop(): void;
}

function isRejection(error: unknown): error is ApiError {
  if (!(error instanceof ApiError)) {
    return false;
  }
  const { status = 0 } = error;
  return status < 500 && !TRANSIENT_STATUSES.includes(status);
}

export function createQueueWorker(queue: QueueStore, send: OperationSender): QueueWorker {
  let isStopped = false;
  let retryCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleRetry(): void {
    queue.store.setState({ hasBacklog: true });
    retryTimer ??= setTimeout(() => {
      retryTimer = undefined;
      void drain();
    }, computeRetryDelayMs(retryCount++));
  }

  /** Resolves with the error that the attempt failed with, if any. */
  async function attemptOperation(operation: Operation): Promise<unknown> {
    try {
      if (!operation.wasSent) {
        queue.setOperations(
          updateOperation(queue.getOperations(), operation.id, { wasSent: true }),
        );
      }
      const acknowledge = await send(operation);
      if (!isStopped) {
        acknowledge();
      }
      return undefined;
    } catch (error) {
      if (!isStopped) {
        recordFailure(operation, error);
      }
      return error;
    }
  }

  function recordFailure(operation: Operation, error: unknown): void {
    if (isRejection(error)) {
      const { status, code, message, fields } = error;
      const rejection = { status, code, message, fields };
      queue.setOperations(rejectOperation(queue.getOperations(), operation, rejection));
    } else {
      scheduleRetry();
    }
  }

  async function attemptReadyOperations(isUpload: boolean): Promise<void> {
    const failedIds = new Set<string>();
    while (!isStopped) {
      const readyOperations = listReadyOperations(queue.getOperations());
      if (readyOperations.length === 0) {
        retryCount = 0;
        queue.store.setState({ hasBacklog: false });
      }
      const operation = readyOperations.find(
        ({ id, type }) => (type === 'upload') === isUpload && !failedIds.has(id),
      );
      if (!operation) {
        return;
      }
      const error = await attemptOperation(operation);
      if (error) {
        failedIds.add(operation.id);
      }
      // Stopping keeps writes in order. Photos have no order, and a smaller one may get through.
      if (error instanceof NetworkError && !isUpload) {
        return;
      }
    }
  }

  // Separate tasks, so that a form never waits behind a day's photos.
  const uploads = createSerialTask(() => attemptReadyOperations(true));
  const writes = createSerialTask(() => attemptReadyOperations(false));

  async function drain(): Promise<void> {
    await writes.run();
    await uploads.run();
  }

  return {
    async sendWrites() {
      await writes.run();
      void uploads.run();
    },
    drain,
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}
