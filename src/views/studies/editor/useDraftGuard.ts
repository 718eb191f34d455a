import { useNavigation, usePreventRemove } from '@react-navigation/native';
import Save from 'lucide-react-native/icons/save';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '../../../components';
import type { StudyDraft } from '../../../store/studies/studyDraft';
import type { StudyValues } from '../../../utils/studies/studyForm';

/** Writes unsaved values to the draft, and asks whether to keep it when the user leaves. */
export function useDraftGuard(
  draft: StudyDraft,
  values: StudyValues,
  hasUnsavedChanges: boolean,
): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showActionSheet } = useOverlays();

  useEffect(() => {
    if (hasUnsavedChanges) {
      draft.write(values);
    } else {
      draft.remove();
    }
  }, [draft, values, hasUnsavedChanges]);

  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    const leaveScreen = (): void => navigation.dispatch(action);
    // Saving replaces the editor with the stored study.
    if (action.type === 'REPLACE') {
      leaveScreen();
      return;
    }
    showActionSheet({
      title: t('studies.draft.leaveTitle'),
      actions: [
        { label: t('studies.draft.keep'), icon: Save, onPress: leaveScreen },
        {
          label: t('studies.draft.discard'),
          icon: Trash2,
          isDestructive: true,
          onPress() {
            draft.remove();
            leaveScreen();
          },
        },
      ],
    });
  });
}
