import { useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Inspection } from '../../../api/types';
import {
  Button,
  Card,
  ListGroup,
  ListRow,
  Notice,
  Screen,
  Text,
  useFormat,
  ValueRow,
} from '../../../components';
import { useCachedRecord, useRecord } from '../../../hooks/records/useRecord';
import { useSyncState } from '../../../hooks/sync/useWriteQueue';
import { getInspectionResult } from '../../../utils/fieldwork/inspectionLists';
import type { ScreenProps } from '../../navigation/types';
import { QueryContent } from '../../shared/QueryContent';
import { InstallationRow } from '../installations/InstallationRow';
import { Findings } from './Findings';
import { InspectionResultBadge } from './InspectionResultBadge';

export function InspectionDetailScreen({ route }: ScreenProps<'InspectionDetail'>): ReactElement {
  const query = useRecord('inspection', route.params.inspectionId);
  return (
    <QueryContent query={query}>
      {(inspection) => <InspectionDetail inspection={inspection} onRefresh={query.refresh} />}
    </QueryContent>
  );
}

interface InspectionDetailProps {
  inspection: Inspection;
  onRefresh: () => unknown;
}

function InspectionDetail({ inspection, onRefresh }: InspectionDetailProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const { id, siteId, instrument, accompaniedBy, note } = inspection;
  const site = useCachedRecord('site', siteId);
  const installation = useCachedRecord('installation', inspection.installationId);
  const canCreateReport = site?.permissions.canWork && inspection.verdict !== undefined;

  return (
    <Screen
      onRefresh={onRefresh}
      actions={
        canCreateReport && (
          <Button
            label={t('inspections.createReport')}
            onPress={() => navigation.navigate('ReportBuilder', { siteId, sourceId: id })}
          />
        )
      }
    >
      <ListGroup>
        <ListRow
          title={formatDate(inspection.date)}
          subtitle={t(`inspections.kind.${inspection.kind}`)}
          trailing={<InspectionResultBadge inspection={inspection} />}
        />
        {installation && <InstallationRow installation={installation} subtitle={site?.name} />}
      </ListGroup>
      <StateNotices inspection={inspection} />
      {/* The key retries the download of a photo that has just been uploaded. */}
      <Findings
        key={inspection.missingPhotoIds.length}
        items={inspection.items}
        defects={inspection.defects}
        installationType={installation?.type}
      />
      {note ? (
        <Card title={t('inspections.fields.generalNote')}>
          <Text selectable>{note}</Text>
        </Card>
      ) : null}
      <ListGroup>
        <ValueRow label={t('inspections.fields.author')} value={inspection.authorName} />
        {accompaniedBy ? (
          <ValueRow label={t('inspections.fields.accompaniedBy')} value={accompaniedBy} />
        ) : null}
        {instrument ? (
          <ValueRow label={t('inspections.fields.instrument')} value={instrument} />
        ) : null}
      </ListGroup>
    </Screen>
  );
}

function StateNotices({ inspection }: { inspection: Inspection }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: inspectionId, installationId, missingPhotoIds } = inspection;
  const { rejection } = useSyncState(inspectionId);
  if (rejection) {
    const edit = (): void =>
      navigation.navigate('InspectionEditor', { installationId, inspectionId });
    return (
      <Notice
        tone="alert"
        message={rejection.message}
        action={{ label: t('common.actions.edit'), onPress: edit }}
      />
    );
  }
  return (
    <>
      {getInspectionResult(inspection) === 'pending' && (
        <Notice icon={CloudUpload} message={t('inspections.pendingNotice')} />
      )}
      {inspection.isPartial && <Notice tone="due" message={t('inspections.partialNotice')} />}
      {missingPhotoIds.length > 0 && (
        <Notice
          icon={CloudUpload}
          message={t('inspections.missingPhotos', { count: missingPhotoIds.length })}
        />
      )}
    </>
  );
}
