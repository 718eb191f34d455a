import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useUser } from '../../../hooks/useSession';

interface StudyPlanGate {
  hasStudies: boolean;
  openSubscription: () => void;
}

export function useStudyPlanGate(): StudyPlanGate {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    hasStudies: useUser().plan.studies,
    openSubscription: () =>
      navigation.navigate('Subscription', { reason: t('studies.new.planRequired') }),
  };
}
