import { useNavigation } from '@react-navigation/native';
import Radar from 'lucide-react-native/icons/radar';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Site } from '../../api/types';
import { ListGroup, ListRow, Notice, SegmentedControl, useFormat } from '../../components';
import { useCachedRecord } from '../../hooks/records/useRecord';
import { canChangeRadius } from '../../utils/alerts/radiusForm';
import { SiteTimeline } from './SiteTimeline';
import { StrikeDayList } from './StrikeDayList';

const VIEWS = ['timeline', 'days'] as const;

export function SiteEventsTab({ siteId }: { siteId: string }): ReactElement {
  const { t } = useTranslation();
  const site = useCachedRecord('site', siteId);
  const [view, setView] = useState<(typeof VIEWS)[number]>('timeline');
  const List = view === 'timeline' ? SiteTimeline : StrikeDayList;

  return (
    <List
      siteId={siteId}
      header={
        <>
          {site && <MonitoredArea site={site} />}
          <SegmentedControl
            label={t('alerts.history.view')}
            options={VIEWS.map((value) => ({ value, label: t(`alerts.history.${value}`) }))}
            value={view}
            onChange={setView}
          />
        </>
      }
    />
  );
}

function MonitoredArea({ site }: { site: Site }): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  const navigation = useNavigation();
  const openSettings = (): void => navigation.navigate('AlertSettings', { siteId: site.id });
  const { alertRadiusKm, inspectionRadiusKm = alertRadiusKm } = site;

  return (
    <>
      <ListGroup>
        <ListRow
          icon={Radar}
          title={t('alerts.history.alertRadius', { radius: formatQuantity(alertRadiusKm, 'km') })}
          subtitle={t('alerts.history.inspectionRadius', {
            radius: formatQuantity(inspectionRadiusKm, 'km'),
          })}
          onPress={canChangeRadius(site) ? openSettings : undefined}
        />
      </ListGroup>
      {site.monitoringState !== 'live' && (
        <Notice
          tone="due"
          title={t('alerts.recent.noData')}
          message={t('alerts.recent.notMonitored')}
        />
      )}
    </>
  );
}
