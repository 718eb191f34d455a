import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import Radio from 'lucide-react-native/icons/radio';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { Badge, ListRow, useFormat } from '../../components';
import { joinDetails } from '../../utils/text';
import { SourceCredit } from './SourceCredit';

interface SourceRowProps {
  source: Schemas['MonitoringSource'];
  /** False when the last refresh failed: a cached state is not shown as live. */
  isCurrent: boolean;
}

export function SourceRow({ source, isCurrent }: SourceRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatShortDateTime } = useFormat();
  const badge = source.isLive ? (
    <Badge tone="ok" icon={Radio} label={t('monitoring.sources.live')} />
  ) : (
    <Badge tone="alert" icon={TriangleAlert} label={t('monitoring.sources.down')} />
  );
  return (
    <ListRow
      icon={source.kind === 'lightning' ? Zap : CloudLightning}
      title={source.label}
      subtitle={joinDetails([
        t(`monitoring.sources.${source.kind}`, { distance: formatDistance(source.accuracyM) }),
        source.isSimulated && t('alerts.simulated'),
      ])}
      detail={
        source.lastSuccessAt
          ? t('monitoring.lastData', { time: formatShortDateTime(source.lastSuccessAt) })
          : t('monitoring.noData')
      }
      trailing={isCurrent && badge}
    >
      <SourceCredit source={source} />
    </ListRow>
  );
}
