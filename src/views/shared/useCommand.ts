import { useOverlays } from '../../components';
import { useAction } from '../../hooks/useAction';

interface Command {
  confirmation?: Parameters<ReturnType<typeof useOverlays>['askConfirmation']>[0];
  execute(): Promise<unknown>;
  successMessage?: string;
}

/**
 * Returns a function that runs a write that has no form, and reports its result in a toast.
 * It resolves with whether the write was confirmed and succeeded.
 */
export function useCommand(): (command: Command) => Promise<boolean> {
  const { askConfirmation, showToast } = useOverlays();
  const { run } = useAction((command: Command) => command.execute(), {
    onError: (message) => showToast(message, 'alert'),
  });

  return async (command) => {
    if (command.confirmation && !(await askConfirmation(command.confirmation))) {
      return false;
    }
    const hasSucceeded = await run(command);
    if (hasSucceeded && command.successMessage) {
      showToast(command.successMessage);
    }
    return hasSucceeded;
  };
}
