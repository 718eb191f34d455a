import { useNavigation } from '@react-navigation/native';
import Gauge from 'lucide-react-native/icons/gauge';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { ListRow, useFormat } from '../../components';
import { joinDetails } from '../../utils/text';
import { DueLine } from '../fieldwork/tasks/DueLine';

export function StormCheckRow({ check }: { check: Schemas['StormCheck'] }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const navigation = useNavigation();
  const { siteId, hasCounterIncrease, nearestDistanceM, groundStrikeCount } = check;
  return (
    <ListRow
      icon={hasCounterIncrease ? Gauge : Zap}
      iconTone={hasCounterIncrease ? 'alert' : 'due'}
      title={check.siteName}
      subtitle={joinDetails([
        hasCounterIncrease && t('monitoring.checks.counterIncrease'),
        nearestDistanceM !== undefined &&
          t('alerts.strikes.nearest', { distance: formatDistance(nearestDistanceM) }),
        groundStrikeCount > 0 && t('alerts.strikes.count', { count: groundStrikeCount }),
        check.isSimulated && t('alerts.simulated'),
      ])}
      onPress={() => navigation.navigate('SiteDetail', { siteId })}
    >
      <DueLine dueOn={check.dueOn} />
    </ListRow>
  );
}
