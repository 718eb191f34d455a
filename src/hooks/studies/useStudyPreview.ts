import { ApiError } from '../../api/errors';
import type { StudyCalculation, StudyDefinition } from '../../utils/studies/types';
import { useDebouncedValue } from '../useDebouncedValue';
import { useQuery } from '../useQuery';

const DEBOUNCE_DELAY_MS = 200;

export interface StudyPreview {
  /** Absent when the inputs are incomplete or their request failed. */
  calculation?: StudyCalculation;
  /** `calculation`, if any, may belong to earlier inputs. */
  isUpdating: boolean;
  isIncomplete: boolean;
  /** The server refused the inputs. */
  isInvalid: boolean;
  isOffline: boolean;
  errorMessage?: string;
  /** The server's messages for the current inputs, by field path. */
  fieldErrors?: Record<string, string>;
  retry(): Promise<void>;
}

/**
 * Computes a study on the server as its inputs change. The inputs are the query's key, so a late
 * reply is stored under its own inputs and never replaces a newer one.
 */
export function useStudyPreview(definition: StudyDefinition | undefined): StudyPreview {
  const currentJson = definition ? JSON.stringify(definition) : '';
  const requestJson = useDebouncedValue(currentJson, DEBOUNCE_DELAY_MS);
  const { data, error, errorMessage, isFetching, isOffline, refresh } = useQuery({
    key: ['studyPreview', requestJson],
    fetch: (api) => api.post('/studies/preview', { body: JSON.parse(requestJson) }),
    isEnabled: requestJson !== '',
    isPersisted: false,
    keepsPreviousData: true,
  });
  const isCurrent = requestJson === currentJson;
  const isInvalid = error instanceof ApiError && error.status === 422;

  return {
    calculation: definition && !error ? data : undefined,
    isUpdating: definition !== undefined && (!isCurrent || isFetching),
    isIncomplete: definition === undefined,
    isInvalid,
    isOffline,
    errorMessage,
    fieldErrors: isCurrent && isInvalid ? error.fields : undefined,
    retry: refresh,
  };
}
