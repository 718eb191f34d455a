import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components';
import { useAlertSettingsActions, useIsPushRefused } from '../../hooks/alerts/useAlertSettings';

/** Says what keeps alerts from reaching the user outside the app. */
export function DeliveryNotices({ isIncludedInPlan }: { isIncludedInPlan: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPushRefused = useIsPushRefused();
  const { requestPushPermission } = useAlertSettingsActions();
  const reason = t('alerts.channels.planReason');

  return (
    <>
      {!isIncludedInPlan && (
        <Notice
          tone="due"
          title={t('alerts.channels.planTitle')}
          message={reason}
          action={{
            label: t('alerts.channels.seePlans'),
            onPress: () => navigation.navigate('Subscription', { reason }),
          }}
        />
      )}
      {isPushRefused && (
        <Notice
          tone="due"
          icon={BellOff}
          title={t('alerts.channels.refusedTitle')}
          action={{ label: t('alerts.channels.allow'), onPress: requestPushPermission }}
        />
      )}
    </>
  );
}
