import { useMemo } from 'react';

import { openStudyDraft, type StudyDraft } from '../../store/studies/studyDraft';
import type { StudyTarget } from '../../utils/studies/types';
import { useUserStores } from '../useStores';

export function useStudyDraft({ siteId, kind, sourceStudyId }: StudyTarget): StudyDraft {
  const { storage } = useUserStores();
  return useMemo(
    () => openStudyDraft(storage, { siteId, kind, sourceStudyId }),
    [storage, siteId, kind, sourceStudyId],
  );
}
