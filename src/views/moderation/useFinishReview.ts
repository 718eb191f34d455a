import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../components';

/** Returns the function that confirms a recorded decision and goes back to the queue. */
export function useFinishReview(): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useOverlays();
  return () => {
    showToast(t('messaging.moderation.decided'));
    navigation.goBack();
  };
}
