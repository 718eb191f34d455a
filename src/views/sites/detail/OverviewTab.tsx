import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Site } from '../../../api/types';
import { Button, Screen } from '../../../components';
import { useQueryCache } from '../../../hooks/useQuery';
import { DeleteSiteButton } from '../../accounts/DeleteSiteButton';
import { SiteInstallationsSection } from '../../fieldwork/SiteInstallationsSection';
import { StartInspectionButton } from '../../fieldwork/StartInspectionButton';
import { SiteContactSection } from '../../messaging/SiteContactSection';
import { SiteMonitoringSection } from '../../monitoring/SiteMonitoringSection';
import { SiteStudiesSection } from '../../studies/SiteStudiesSection';
import { SiteInfoSection } from './SiteInfoSection';
import { SiteNotices } from './SiteNotices';
import { SiteStatusCard } from './SiteStatusCard';

interface OverviewTabProps {
  site: Site;
  onRefresh: () => Promise<void>;
}

export function OverviewTab({ site, onRefresh }: OverviewTabProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { invalidate } = useQueryCache();
  const { id: siteId, permissions, isReadOnly } = site;

  function refreshOverview(): Promise<void> {
    // The empty prefix matches the queries of every section.
    invalidate([]);
    return onRefresh();
  }

  const actions = (
    <>
      <Button
        variant="secondary"
        label={t('sites.detail.newStudy')}
        onPress={() => navigation.navigate('NewStudy', { siteId })}
      />
      <StartInspectionButton siteId={siteId} />
    </>
  );

  return (
    <Screen actions={permissions.canWork && !isReadOnly && actions} onRefresh={refreshOverview}>
      <SiteNotices site={site} />
      <SiteStatusCard site={site} />
      <SiteInstallationsSection siteId={siteId} />
      <SiteStudiesSection siteId={siteId} />
      <SiteMonitoringSection siteId={siteId} />
      <SiteContactSection siteId={siteId} />
      <SiteInfoSection site={site} />
      {permissions.canManage && <DeleteSiteButton siteId={siteId} />}
    </Screen>
  );
}
