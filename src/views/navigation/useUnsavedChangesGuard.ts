import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../components';

/** Only the app dispatches these, once it has dealt with the form's values. */
const UNGUARDED_ACTIONS = ['REPLACE', 'RESET'];

/**
 * Asks before the user leaves a changed form, by the header, a gesture or Android's back button.
 * Call the returned function after a successful save, before leaving the screen.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { askConfirmation } = useOverlays();
  const isLeaveAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data: { action } }) => {
    const canLeave =
      isLeaveAllowedRef.current ||
      UNGUARDED_ACTIONS.includes(action.type) ||
      (await askConfirmation({
        title: t('navigation.unsavedChanges.title'),
        message: t('navigation.unsavedChanges.message'),
        confirmLabel: t('navigation.unsavedChanges.discard'),
        cancelLabel: t('navigation.unsavedChanges.keepEditing'),
        isDestructive: true,
      }));
    if (canLeave) {
      navigation.dispatch(action);
    }
  });

  return useCallback(() => {
    isLeaveAllowedRef.current = true;
  }, []);
}
