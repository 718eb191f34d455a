import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { type FieldPath, type FieldValues, get, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ApiError, NetworkError } from '../api/errors';
import { describeError } from './describeError';
import { useIsSignedIn } from './useSession';
import { useStableCallback } from './useStableCallback';

type FormErrorTarget<Values extends FieldValues> = Pick<
  UseFormReturn<Values>,
  'getValues' | 'setError'
>;

export interface ActionOptions<Values extends FieldValues = FieldValues> {
  /** Receives the server's error for each field that it has under the same name. */
  form?: FormErrorTarget<Values>;
  /** Receives the text of `errorMessage`, for a toast. */
  onError?(message: string): void;
}

export interface AsyncAction<Args extends unknown[]> {
  /** Resolves with whether the action succeeded. A call during another one is ignored. */
  run(...args: Args): Promise<boolean>;
  isPending: boolean;
  error?: unknown;
  errorMessage?: string;
  clearError(): void;
}

/** Returns the messages of the fields that `form` lacks. */
function applyFieldErrors<Values extends FieldValues>(
  fields: Record<string, string>,
  form: FormErrorTarget<Values> | undefined,
): string[] {
  const hasField = (name: string): boolean => get(form?.getValues(), name) !== undefined;
  const names = Object.keys(fields);
  names.filter(hasField).forEach((name, index) => {
    const error = { type: 'server', message: fields[name] };
    form?.setError(name as FieldPath<Values>, error, { shouldFocus: index === 0 });
  });
  return names.filter((name) => !hasField(name)).map((name) => fields[name]);
}

/** Runs a write and keeps its state. A `plan_limit` refusal opens Subscription with the reason. */
export function useAction<Args extends unknown[], Values extends FieldValues = FieldValues>(
  action: (...args: Args) => Promise<unknown>,
  { form, onError }: ActionOptions<Values> = {},
): AsyncAction<Args> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const [isPending, setIsPending] = useState(false);
  const [failure, setFailure] = useState<{ error: unknown; errorMessage: string }>();
  // A second call can arrive before the render that `setIsPending` schedules.
  const isPendingRef = useRef(false);

  function reportError(error: unknown): void {
    const messages = [describeError(error, t)];
    if (error instanceof ApiError) {
      if (error.code === 'plan_limit' && isSignedIn) {
        navigation.navigate('Subscription', { reason: error.message });
        return;
      }
      messages.push(...applyFieldErrors(error.fields, form));
    } else if (!(error instanceof NetworkError)) {
      console.error(error);
    }
    const errorMessage = [...new Set(messages)].join(' ');
    setFailure({ error, errorMessage });
    onError?.(errorMessage);
  }

  const run = useStableCallback(async (...args: Args) => {
    if (isPendingRef.current) {
      return false;
    }
    isPendingRef.current = true;
    setIsPending(true);
    setFailure(undefined);
    try {
      await action(...args);
      return true;
    } catch (error) {
      reportError(error);
      return false;
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  });
  const clearError = useStableCallback(() => setFailure(undefined));

  return { run, isPending, ...failure, clearError };
}
