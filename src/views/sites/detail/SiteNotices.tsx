import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Site } from '../../../api/types';
import { Notice } from '../../../components';
import { summarizeMonitoring } from '../../../utils/sites/monitoringSummary';
import { isLocated } from '../../map/siteShapes';
import { StaleMonitoringNotice } from '../StaleMonitoringNotice';

export function SiteNotices({ site }: { site: Site }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { permissions, isReadOnly } = site;
  const plansAction = {
    label: t('sites.detail.seePlans'),
    onPress: () => navigation.navigate('Subscription'),
  };
  const locationAction = {
    label: t('sites.location.set'),
    onPress: () => navigation.navigate('SiteEditor', { siteId: site.id }),
  };

  return (
    <>
      {isReadOnly && (
        <Notice
          tone="due"
          icon={Lock}
          title={t('sites.detail.readOnlyTitle')}
          message={t('sites.detail.readOnlyMessage')}
          action={permissions.canManage ? plansAction : undefined}
        />
      )}
      <StaleMonitoringNotice summary={summarizeMonitoring([site])} />
      {!isLocated(site) && (
        <Notice
          tone="due"
          icon={MapPinOff}
          title={t('sites.location.missing')}
          message={t('sites.location.notFoundMessage')}
          action={permissions.canEdit && !isReadOnly ? locationAction : undefined}
        />
      )}
    </>
  );
}
