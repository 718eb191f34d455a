import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Radio from 'lucide-react-native/icons/radio';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type ColorName, Icon, Row, Text } from '../../components';
import type { MonitoringSummary } from '../../utils/sites/monitoringSummary';

const APPEARANCES: Record<
  MonitoringSummary['state'] | 'offline',
  { icon: LucideIcon; color: ColorName }
> = {
  live: { icon: Radio, color: 'ok' },
  partial: { icon: Radio, color: 'due' },
  stale: { icon: TriangleAlert, color: 'alert' },
  unavailable: { icon: EyeOff, color: 'due' },
  offline: { icon: CloudOff, color: 'textSecondary' },
};

interface MonitoringIndicatorProps {
  summary: MonitoringSummary;
  /** An offline phone receives no alert, so a cached state is not shown as current. */
  isOffline: boolean;
}

export function MonitoringIndicator({
  summary,
  isOffline,
}: MonitoringIndicatorProps): ReactElement {
  const { t } = useTranslation();
  const state = isOffline ? 'offline' : summary.state;
  return (
    <Row>
      <Icon {...APPEARANCES[state]} size={16} />
      <Text variant="label" color={APPEARANCES[state].color}>
        {t(`sites.monitoring.${state}`)}
      </Text>
    </Row>
  );
}
