import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Notice, PagedList, Screen, Text, useFormat } from '../../components';
import { useSites } from '../../hooks/records/useSites';
import { useSyncItems } from '../../hooks/sync/useSyncItems';
import { useOfflineCopyTime } from '../../hooks/sync/useSyncSummary';
import { useWriteQueue } from '../../hooks/sync/useWriteQueue';
import { SyncItemCard } from './SyncItemCard';

export function SyncScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatShortDateTime } = useFormat();
  const items = useSyncItems();
  const sites = useSites();
  const copyTime = useOfflineCopyTime();
  const { drain } = useWriteQueue();
  const syncNow = (): Promise<unknown> => Promise.all([drain(), sites.refresh()]);

  return (
    <Screen
      isScrollable={false}
      footer={
        <Text variant="caption" color="textSecondary" isCentered>
          {copyTime === undefined
            ? t('sync.copy.missing')
            : t('sync.copy.ready', {
                count: sites.data?.length ?? 0,
                time: formatShortDateTime(copyTime),
              })}
        </Text>
      }
      actions={<Button icon={RefreshCw} label={t('sync.syncNow')} onPress={syncNow} />}
    >
      <PagedList
        items={items}
        isGrouped={false}
        getKey={(item) => item.recordId}
        renderItem={(item) => <SyncItemCard item={item} />}
        onRefresh={syncNow}
        header={
          sites.isOffline && (
            <Notice tone="neutral" icon={CloudOff} message={t('sync.offlineNotice')} />
          )
        }
        empty={
          <EmptyState
            icon={CloudCheck}
            tone="ok"
            title={t('sync.emptyTitle')}
            message={t('sync.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
