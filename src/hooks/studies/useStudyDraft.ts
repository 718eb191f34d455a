import { useMemo } from 'react';

import { openStudyDraft, type StudyDraft } from '../../store/studies/studyDraft';
import type { StudyTarget } from '../../utils/studies/types';
import { useUserStores } from '../useStores';

export function useStudyDraft({ siteId, kind, sourceStudyId }: StudyTarget): StudyDraft {
  const { draftStorage } = useUserStores();
  return useMemo(
    () => openStudyDraft(draftStorage, { siteId, kind, sourceStudyId }),
    [draftStorage, siteId, kind, sourceStudyId],
  );
}
