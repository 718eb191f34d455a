import type { StudyValues } from '../../utils/studies/studyForm';
import type { StudyTarget } from '../../utils/studies/types';
import type { CacheStorage } from '../cache/cacheStorage';

/** The form values of an unsaved study, kept on the phone across restarts and sign-outs. */
export interface StudyDraft {
  read(): StudyValues | undefined;
  write(values: StudyValues): void;
  remove(): void;
}

export function openStudyDraft(
  storage: CacheStorage,
  { siteId, kind, sourceStudyId }: StudyTarget,
): StudyDraft {
  const key = `studies/${siteId}/${sourceStudyId ?? kind}`;
  return {
    read: () => storage.read(key),
    write: (values) => storage.write(key, values),
    remove: () => storage.remove(key),
  };
}
