import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type Action, Button, Row, Stack, useOverlays } from '../../components';
import type { SyncItemDetails } from '../../hooks/sync/useSyncItems';
import { useWriteQueue } from '../../hooks/sync/useWriteQueue';
import type { SaveOperation } from '../../store/queue/operations';
import type { SyncItem } from '../../store/queue/syncItems';

interface RejectionActionsProps {
  item: SyncItem;
  /** Names the item in the confirmation. */
  name: string;
  details: SyncItemDetails;
}

/** Returns the step most likely to get a rejected save accepted. */
function useRemedy(
  { write, state }: SyncItem,
  { installation }: SyncItemDetails,
): Action | undefined {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { saveAsNew, resetRecord } = useWriteQueue();

  function openEditor({ kind, siteId, recordId, parentId }: SaveOperation): void {
    resetRecord(recordId);
    if (parentId) {
      navigation.navigate('InspectionEditor', { installationId: parentId, inspectionId: recordId });
    } else if (kind === 'installation') {
      navigation.navigate('InstallationEditor', { siteId, installationId: recordId });
    } else if (kind === 'defect') {
      navigation.navigate('DefectFix', { defectId: recordId });
    } else {
      navigation.navigate('SiteEditor', { siteId });
    }
  }

  if (write?.type !== 'save' || !write.rejection) {
    return undefined;
  }
  const { kind, recordId, rejection } = write;
  if (state === 'conflict') {
    return {
      label: t('sync.conflict.compare'),
      onPress: () => navigation.navigate('SyncConflict', { recordId }),
    };
  }
  if (rejection.code === 'plan_limit') {
    return {
      label: t('sync.seePlans'),
      onPress: () => navigation.navigate('Subscription', { reason: rejection.message }),
    };
  }
  if (kind === 'inspection' && !installation) {
    return {
      label: t('sync.viewAnswers'),
      onPress: () => navigation.navigate('InspectionDetail', { inspectionId: recordId }),
    };
  }
  const isDraftGone =
    rejection.code === 'inspection_final' || (rejection.status === 404 && write.baseVersion > 0);
  if (kind === 'inspection' && isDraftGone) {
    return { label: t('sync.saveAsNew'), onPress: () => saveAsNew(write) };
  }
  return { label: t('common.actions.edit'), onPress: () => openEditor(write) };
}

export function RejectionActions({ item, name, details }: RejectionActionsProps): ReactElement {
  const { t } = useTranslation();
  const { askConfirmation } = useOverlays();
  const { retry, discard } = useWriteQueue();
  const remedy = useRemedy(item, details);
  const { dependentCount } = details;
  const isWriteRejected = item.write?.rejection !== undefined;
  const rejectedPhotos = item.photos.filter((photo) => photo.rejection);

  async function confirmDiscard(): Promise<void> {
    const consequences = [
      name,
      isWriteRejected
        ? t('sync.discard.record')
        : t('sync.discard.photos', { count: rejectedPhotos.length }),
      ...(dependentCount > 0 ? [t('sync.discard.dependents', { count: dependentCount })] : []),
    ];
    const isConfirmed = await askConfirmation({
      title: t('sync.discard.title'),
      message: consequences.join('\n\n'),
      confirmLabel: t('sync.discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      rejectedPhotos.forEach((photo) => discard(photo.recordId));
      if (isWriteRejected) {
        discard(item.recordId);
      }
    }
  }

  return (
    <Stack gap="xs">
      {remedy && <Button variant="secondary" {...remedy} />}
      <Row gap="xl" isWrapping>
        {item.state !== 'conflict' && (
          <Button
            variant="text"
            label={t('common.actions.retry')}
            onPress={() => retry(item.recordId)}
          />
        )}
        <Button
          variant="text"
          label={t('sync.discard.action')}
          onPress={() => void confirmDiscard()}
        />
      </Row>
    </Stack>
  );
}
