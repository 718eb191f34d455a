import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text, useFormat } from '../../components';
import { useRecentStrikes } from '../../hooks/alerts/useSiteHistory';
import { useCachedRecord } from '../../hooks/records/useRecord';
import { describeStrikes, type EventDescription } from '../../utils/alerts/describeEvent';
import { joinDetails } from '../../utils/text';
import { SimulatedBadge } from './SimulatedBadge';

export function SiteStrikeSummary({ siteId }: { siteId: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isMonitored = useCachedRecord('site', siteId)?.monitoringState === 'live';
  const { data, error, isLoading, isOffline } = useRecentStrikes(siteId);
  const summary = data?.summary;
  const radius = data ? format.formatQuantity(data.radiusKm, 'km') : '';

  function describeRecentStrikes(): EventDescription {
    if (summary) {
      const { title, detail } = describeStrikes(summary, t, format);
      const time = format.formatShortDateTime(summary.lastStrikeAt);
      return {
        title: t('alerts.recent.withinRadius', { strikes: title, radius }),
        detail: joinDetails([detail, t('alerts.recent.latest', { time })]),
      };
    }
    if (isLoading) {
      return { title: t('alerts.recent.period'), detail: t('common.states.loading') };
    }
    // Missing data must never read as an absence of lightning.
    if (error || isOffline) {
      return { title: t('alerts.recent.noData'), detail: t('alerts.recent.notLoaded') };
    }
    const period = data?.completeSince
      ? t('alerts.recent.partialPeriod', { time: format.formatShortDateTime(data.completeSince) })
      : t('alerts.recent.period');
    return isMonitored
      ? { title: t('alerts.recent.none', { radius }), detail: period }
      : { title: t('alerts.recent.noData'), detail: t('alerts.recent.notMonitored') };
  }

  const { title, detail } = describeRecentStrikes();
  return (
    <View>
      <Text variant="bodyStrong">{title}</Text>
      <Text variant="caption" color="textSecondary">
        {detail}
      </Text>
      {summary && summary.simulatedCount === summary.strikeCount && <SimulatedBadge />}
    </View>
  );
}
