import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Clock from 'lucide-react-native/icons/clock';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Card,
  Notice,
  ProgressBar,
  Row,
  Stack,
  Text,
  type Tone,
  useFormat,
} from '../../components';
import { type SyncItemDetails, useSyncItemDetails } from '../../hooks/sync/useSyncItems';
import type { SyncItem, SyncItemState } from '../../store/queue/syncItems';
import { joinDetails } from '../../utils/text';
import { RejectionActions } from './RejectionActions';

const STATE_BADGES: Record<SyncItemState, { tone: Tone; icon: LucideIcon }> = {
  pending: { tone: 'primary', icon: Clock },
  blocked: { tone: 'neutral', icon: CirclePause },
  rejected: { tone: 'alert', icon: TriangleAlert },
  conflict: { tone: 'due', icon: GitCompareArrows },
};

function getTitle({ write }: SyncItem, details: SyncItemDetails, t: TFunction): string {
  if (write?.type === 'delete') {
    return t(
      write.kind === 'installation' ? 'sync.items.deletedInstallation' : 'sync.items.deletedDraft',
    );
  }
  if (details.inspection) {
    return t(`sync.items.${details.inspection.state}Inspection`);
  }
  if (details.installation) {
    return t('sync.items.installation');
  }
  if (details.defect) {
    return t('sync.items.defect');
  }
  return t(write ? 'sync.items.site' : 'sync.items.photos');
}

export function SyncItemCard({ item }: { item: SyncItem }): ReactElement {
  const { t } = useTranslation();
  const { formatShortDateTime } = useFormat();
  const details = useSyncItemDetails(item);
  const { site, installation, defect, reason, uploadProgress } = details;
  const title = getTitle(item, details, t);
  const subject = joinDetails([
    site?.name,
    installation && (installation.name ?? t(`installations.type.${installation.type}`)),
    defect?.text,
  ]);

  return (
    <Card>
      <Stack gap="xs">
        <Text variant="bodyStrong" role="heading">
          {title}
        </Text>
        {subject ? <Text variant="caption">{subject}</Text> : null}
      </Stack>
      <Row isWrapping>
        <Badge label={t(`sync.states.${item.state}`)} {...STATE_BADGES[item.state]} />
        <Text variant="caption" color="textSecondary">
          {joinDetails([
            formatShortDateTime(item.queuedAt),
            item.photos.length > 0 && t('sync.photoCount', { count: item.photos.length }),
          ])}
        </Text>
      </Row>
      {uploadProgress !== undefined && (
        <ProgressBar label={t('photos.uploading')} ratio={uploadProgress} />
      )}
      {item.state === 'blocked' && (
        <Text variant="caption" color="textSecondary">
          {t('sync.blockedNotice')}
        </Text>
      )}
      {item.state === 'conflict' && <Notice tone="due" message={t('sync.conflict.summary')} />}
      {item.state === 'rejected' && <Notice tone="alert" message={reason} />}
      {item.rejection && (
        <RejectionActions item={item} name={joinDetails([title, subject])} details={details} />
      )}
    </Card>
  );
}
