import { CommonActions, StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { ApiError } from '../../api/errors';
import { isConflict } from '../../store/queue/operations';
import type { WriteOutcome } from '../../store/queue/writeQueue';
import type { InputOf, RecordKind, RecordOf } from '../../store/records/kinds';
import { useStableCallback } from '../useStableCallback';
import { useUserStores } from '../useStores';

export interface RecordEditor<Kind extends RecordKind> {
  /** Generated at once for a new record. */
  recordId: string;
  /**
   * Queues `input` and awaits the first attempt. Rejects with the server's ApiError; after a
   * version conflict, it also replaces the form with the screen that resolves it.
   */
  save(input: InputOf<Kind>): Promise<WriteOutcome>;
  /** Persists a draft before it returns. Throws when the phone's storage fails. */
  autosave(input: InputOf<Kind>): void;
}

/**
 * Writes one record through the queue. `record` is the one that the form was filled from, or
 * undefined for a new one. Only its first value is read: a change that arrives while the form is
 * open must cause a conflict, not be overwritten.
 */
export function useRecordEditor<Kind extends RecordKind>(
  kind: Kind,
  record: RecordOf<Kind> | undefined,
): RecordEditor<Kind> {
  const { queue } = useUserStores();
  const navigation = useNavigation();
  const [target] = useState(() => ({
    kind,
    recordId: record?.id ?? createUuid(),
    baseRecord: record,
  }));

  const save = useStableCallback(async (input: InputOf<Kind>) => {
    try {
      return await queue.save({ ...target, input });
    } catch (error) {
      if (error instanceof ApiError && isConflict(error)) {
        navigation.dispatch(StackActions.replace('SyncConflict', { recordId: target.recordId }));
      }
      throw error;
    }
  });
  const autosave = useStableCallback((input: InputOf<Kind>) =>
    queue.autosave({ ...target, input }),
  );

  // A form left open under the Sync screen would write the discarded values again.
  const closeStaleForm = useCloseScreen();
  useEffect(
    () =>
      queue.onRecordReset((recordId) => {
        if (recordId === target.recordId && !navigation.isFocused()) {
          closeStaleForm();
        }
      }),
    [queue, target, navigation, closeStaleForm],
  );

  return { recordId: target.recordId, save, autosave };
}

/** Removes the current screen from the stack, even when it is not on top. */
function useCloseScreen(): () => void {
  const navigation = useNavigation();
  const { key } = useRoute();
  return useStableCallback(() =>
    navigation.dispatch((state) => {
      const routes = state.routes.filter((route) => route.key !== key);
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    }),
  );
}
