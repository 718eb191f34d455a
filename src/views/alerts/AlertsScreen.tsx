import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import {
  ChipRow,
  EmptyState,
  IconButton,
  type Option,
  QueryList,
  Row,
  TabScreen,
  useFormat,
  useOverlays,
} from '../../components';
import { useAlerts } from '../../hooks/alerts/useAlerts';
import { useAlertReadActions, useUnreadAlerts } from '../../hooks/alerts/useUnreadAlerts';
import { useAction } from '../../hooks/useAction';
import { formatDayTitle } from '../../utils/dayTitle';
import { SourceCredits } from '../monitoring/SourceCredit';
import { AlertRow } from './AlertRow';
import { ALERT_KINDS } from './eventKinds';

type KindFilter = Schemas['AlertKind'] | 'all';

export function AlertsScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { showToast } = useOverlays();
  const [filter, setFilter] = useState<KindFilter>('all');
  const alerts = useAlerts(filter === 'all' ? undefined : filter);
  const unread = useUnreadAlerts();
  const { markRead, markAllRead } = useAlertReadActions();
  const markAllAction = useAction(markAllRead, {
    onError: (message) => showToast(message, 'alert'),
  });

  const filterOptions: Option<KindFilter>[] = [
    { value: 'all', label: t('alerts.list.all') },
    ...ALERT_KINDS.map((kind) => ({ value: kind, label: t(`alerts.kinds.${kind}`) })),
  ];
  const settingsAction = {
    label: t('alerts.settings.title'),
    icon: SlidersHorizontal,
    onPress: () => navigation.navigate('AlertSettings'),
  };

  function openAlert({ id, siteId, readAt }: Schemas['Alert']): void {
    if (readAt === undefined) {
      markRead(id);
    }
    navigation.navigate('SiteDetail', { siteId });
  }

  return (
    <TabScreen
      title={t('alerts.list.title')}
      accessory={
        <Row gap="xs">
          {unread && unread.count > 0 && (
            <IconButton
              icon={CheckCheck}
              label={t('alerts.list.markAllRead')}
              color="primary"
              onPress={() => markAllAction.run(unread.lastSequence)}
            />
          )}
          <IconButton {...settingsAction} />
        </Row>
      }
    >
      <QueryList
        query={alerts}
        getKey={(alert) => alert.id}
        getSectionTitle={(alert) => formatDayTitle(alert.occurredAt, t, format)}
        renderItem={(alert) => <AlertRow alert={alert} onPress={() => openAlert(alert)} />}
        header={
          <ChipRow
            label={t('alerts.list.filter')}
            options={filterOptions}
            value={filter}
            onChange={setFilter}
          />
        }
        footer={<SourceCredits />}
        empty={
          <EmptyState
            icon={Bell}
            title={t(filter === 'all' ? 'alerts.list.emptyTitle' : 'alerts.list.emptyKindTitle')}
            message={t(filter === 'all' ? 'alerts.list.emptyMessage' : `alerts.rules.${filter}`)}
          />
        }
      />
    </TabScreen>
  );
}
