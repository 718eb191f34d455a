import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { ListRow, useFormat } from '../../components';
import { joinDetails } from '../../utils/text';
import { SourceCredit } from './SourceCredit';
import { SourceStateBadge } from './SourceStateBadge';

interface SourceRowProps {
  source: Schemas['MonitoringSource'];
  /** False when the last refresh failed: a cached state is not shown as live. */
  isCurrent: boolean;
}

export function SourceRow({ source, isCurrent }: SourceRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatShortDateTime } = useFormat();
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
    >
      <SourceCredit source={source} />
      {isCurrent && <SourceStateBadge isLive={source.isLive} />}
    </ListRow>
  );
}
