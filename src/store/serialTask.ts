import { createStore, type StoreApi } from 'zustand/vanilla';

export interface TaskState {
  isRunning: boolean;
  /** Why the last run failed. */
  error?: Error;
}

export interface SerialTask {
  store: StoreApi<TaskState>;
  /** Never rejects: a failure is stored in the state. */
  run(): Promise<void>;
}

/**
 * Runs `task` one call at a time. Calls made during a run share one further run, because the run
 * in progress may have missed the change that prompted them.
 */
export function createSerialTask(task: () => Promise<unknown>): SerialTask {
  const store = createStore<TaskState>(() => ({ isRunning: false }));
  let lastRun = Promise.resolve();
  let isRunQueued = false;

  async function runTask(): Promise<void> {
    isRunQueued = false;
    store.setState({ isRunning: true });
    await task().then(
      () => store.setState({ isRunning: isRunQueued, error: undefined }),
      (error: Error) => store.setState({ isRunning: isRunQueued, error }),
    );
  }

  return {
    store,
    run() {
      if (!isRunQueued) {
        isRunQueued = true;
        lastRun = lastRun.then(runTask);
      }
      return lastRun;
    },
  };
}
