import { useNavigation } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Site } from '../../api/types';
import {
  AsyncContent,
  Button,
  EmptyState,
  FloatingButton,
  Notice,
  Screen,
  TabScreen,
} from '../../components';
import { useSites } from '../../hooks/records/useSites';
import { useUser } from '../../hooks/useSession';
import { isSynced } from '../../utils/records';
import { summarizeMonitoring } from '../../utils/sites/monitoringSummary';
import { UnreadAlertsCard } from '../alerts/UnreadAlertsCard';
import { MonitoringIndicator } from './MonitoringIndicator';
import { SiteList } from './SiteList';
import { StaleMonitoringNotice } from './StaleMonitoringNotice';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const { data, errorMessage, isOffline, refresh } = useSites();
  const monitoring = summarizeMonitoring(data ?? []);

  function addSite(): void {
    // The server has not yet counted the sites that were created offline.
    const unsentSiteCount = data?.filter((site) => !isSynced(site)).length ?? 0;
    if ((user.remainingSiteCount ?? Infinity) <= unsentSiteCount) {
      navigation.navigate('Subscription', { reason: t('sites.home.siteLimitReason') });
    } else {
      navigation.navigate('SiteEditor');
    }
  }

  const addAction = { label: t('sites.home.add'), icon: Plus, onPress: addSite };
  const importAction = {
    label: t('sites.home.import'),
    icon: FileSpreadsheet,
    onPress: () => navigation.navigate('SiteImport'),
  };
  const invitationAction = {
    label: t('sites.home.enterCode'),
    icon: KeyRound,
    onPress: () => navigation.navigate('AcceptInvitation'),
  };
  const isProfessional = user.companyId !== undefined;

  const emptyState = (
    <Screen onRefresh={refresh}>
      <EmptyState
        icon={Building}
        title={t('sites.home.emptyTitle')}
        message={t('sites.home.emptyMessage')}
        action={addAction}
        secondaryAction={isProfessional ? importAction : invitationAction}
      />
    </Screen>
  );

  function renderSites(sites: Site[]): ReactElement {
    const notices = (
      <>
        {errorMessage && !isOffline ? (
          <Notice
            tone="due"
            title={t('sites.home.refreshFailed')}
            message={errorMessage}
            action={{ label: t('common.actions.retry'), onPress: refresh }}
          />
        ) : null}
        <StaleMonitoringNotice summary={monitoring} />
        <UnreadAlertsCard />
      </>
    );
    return (
      <>
        <SiteList
          sites={sites}
          notices={notices}
          footer={isProfessional && <Button variant="text" {...importAction} />}
          onRefresh={refresh}
        />
        <FloatingButton {...addAction} />
      </>
    );
  }

  return (
    <TabScreen
      title={t('sites.home.title')}
      accessory={monitoring && <MonitoringIndicator summary={monitoring} isOffline={isOffline} />}
    >
      <AsyncContent data={data} errorMessage={errorMessage} onRetry={refresh} empty={emptyState}>
        {renderSites}
      </AsyncContent>
    </TabScreen>
  );
}
