import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AsyncContent, TabScreen } from '../../components';
import { useSites } from '../../hooks/records/useSites';
import { summarizeMonitoring } from '../../utils/sites/monitoringSummary';
import { MonitoringIndicator } from '../sites/MonitoringIndicator';
import { isLocated } from './siteShapes';
import { SitesMap } from './SitesMap';

export function MapScreen(): ReactElement {
  const { t } = useTranslation();
  const { data, errorMessage, isOffline, refresh } = useSites();
  const monitoring = summarizeMonitoring(data ?? []);
  return (
    <TabScreen
      title={t('map.title')}
      accessory={monitoring && <MonitoringIndicator summary={monitoring} isOffline={isOffline} />}
    >
      <AsyncContent data={data} errorMessage={errorMessage} onRetry={refresh}>
        {/* The key centers the map again when the account gets its first located site. */}
        {(sites) => (
          <SitesMap key={String(sites.some(isLocated))} sites={sites} monitoring={monitoring} />
        )}
      </AsyncContent>
    </TabScreen>
  );
}
