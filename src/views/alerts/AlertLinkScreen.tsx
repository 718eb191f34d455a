import BellOff from 'lucide-react-native/icons/bell-off';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ErrorState, LoadingState, Screen } from '../../components';
import { useAlert } from '../../hooks/alerts/useAlerts';
import { useAlertReadActions } from '../../hooks/alerts/useUnreadAlerts';
import type { ScreenProps } from '../navigation/types';

/** The target of a notification or e-mail: marks the alert as read and gives way to its site. */
export function AlertLinkScreen({ route, navigation }: ScreenProps<'AlertLink'>): ReactElement {
  const { t } = useTranslation();
  const { alertId } = route.params;
  const { data: alert, errorMessage, isNotFound, refresh } = useAlert(alertId);
  const { markRead } = useAlertReadActions();
  const siteId = alert?.siteId;

  useEffect(() => {
    if (siteId !== undefined) {
      markRead(alertId);
      navigation.replace('SiteDetail', { siteId });
    }
  }, [alertId, siteId, markRead, navigation]);

  if (isNotFound) {
    return (
      <Screen>
        <EmptyState
          icon={BellOff}
          title={t('alerts.link.notFoundTitle')}
          message={t('alerts.link.notFoundMessage')}
          action={{
            label: t('alerts.link.openList'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Alerts' }, { pop: true }),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      {errorMessage ? <ErrorState message={errorMessage} onRetry={refresh} /> : <LoadingState />}
    </Screen>
  );
}
