import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, useFormat } from '../../components';
import type { MonitoringSummary } from '../../utils/sites/monitoringSummary';

export function StaleMonitoringNotice({
  summary,
}: {
  summary: MonitoringSummary | undefined;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatShortDateTime } = useFormat();
  if (summary?.state !== 'stale') {
    return null;
  }
  const title = summary.staleSince
    ? t('sites.monitoring.staleSinceTitle', { time: formatShortDateTime(summary.staleSince) })
    : t('sites.monitoring.staleTitle');
  return (
    <Notice
      tone="alert"
      title={title}
      message={t('sites.monitoring.staleMessage', { count: summary.staleSiteCount })}
    />
  );
}
