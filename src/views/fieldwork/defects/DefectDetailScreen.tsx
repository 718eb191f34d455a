import { useNavigation } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Defect } from '../../../api/types';
import {
  Badge,
  Button,
  Card,
  ListGroup,
  ListRow,
  Notice,
  Row,
  Screen,
  STATUS_ICONS,
  Text,
  useFormat,
} from '../../../components';
import { useWritePermissions } from '../../../hooks/fieldwork/useWritePermissions';
import { useCachedRecord, useRecord } from '../../../hooks/records/useRecord';
import { useSyncState } from '../../../hooks/sync/useWriteQueue';
import { getDefectTitle } from '../../../utils/fieldwork/names';
import { joinDetails } from '../../../utils/text';
import type { ScreenProps } from '../../navigation/types';
import { PhotoStrip } from '../../photos/PhotoStrip';
import { QueryContent } from '../../shared/QueryContent';
import { InstallationRow } from '../installations/InstallationRow';
import { DueLine } from '../tasks/DueLine';
import { DefectAssignment } from './DefectAssignment';
import { SeverityBadge } from './SeverityBadge';

export function DefectDetailScreen({ route }: ScreenProps<'DefectDetail'>): ReactElement {
  const query = useRecord('defect', route.params.defectId);
  return (
    <QueryContent query={query}>
      {(defect) => <DefectDetail defect={defect} onRefresh={query.refresh} />}
    </QueryContent>
  );
}

interface DefectDetailProps {
  defect: Defect;
  onRefresh: () => unknown;
}

function DefectDetail({ defect, onRefresh }: DefectDetailProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const { id: defectId, siteId, inspectionId, fixedOn } = defect;
  const site = useCachedRecord('site', siteId);
  const installation = useCachedRecord('installation', defect.installationId);
  const { isPending, rejection } = useSyncState(defectId);
  const isOpen = defect.state === 'open';
  const { canWork } = useWritePermissions(siteId);
  const mainAction = canWork
    ? {
        label: t('tasks.fix.action'),
        onPress: () => navigation.navigate('DefectFix', { defectId }),
      }
    : {
        label: t('tasks.defect.findProfessional'),
        onPress: () => navigation.navigate('Directory', { siteId }),
      };
  const hasMainAction =
    (isOpen || rejection !== undefined) && (canWork || site?.role === 'customer');

  return (
    <Screen onRefresh={onRefresh} actions={hasMainAction && <Button {...mainAction} />}>
      {rejection && <Notice tone="alert" message={rejection.message} />}
      <Card>
        <Row isWrapping>
          {!isOpen && !rejection && (
            <Badge tone="ok" icon={STATUS_ICONS.ok} label={t('tasks.defect.fixed')} />
          )}
          <SeverityBadge severity={defect.severity} />
        </Row>
        <Text variant="heading" role="heading" selectable>
          {getDefectTitle(defect, installation?.type, t)}
        </Text>
        {defect.itemKey && defect.note ? <Text selectable>{defect.note}</Text> : null}
        {isOpen && <DueLine dueOn={defect.dueOn} assigneeName={defect.assigneeName} />}
        <PhotoStrip photos={defect.photos} />
      </Card>
      {isOpen && canWork && <DefectAssignment defect={defect} />}
      {fixedOn ? (
        <Card title={t('tasks.fix.title')}>
          <Text variant="caption" color="textSecondary">
            {joinDetails([
              formatDate(fixedOn),
              defect.fixedByName,
              isPending && t('inspections.result.pending'),
            ])}
          </Text>
          {defect.fixNote ? <Text selectable>{defect.fixNote}</Text> : null}
          <PhotoStrip photos={defect.fixPhotos} />
        </Card>
      ) : null}
      <ListGroup>
        {installation && <InstallationRow installation={installation} subtitle={site?.name} />}
        <ListRow
          icon={ClipboardCheck}
          title={t('inspections.title')}
          subtitle={t('tasks.defect.foundOn', { date: formatDate(defect.openedOn) })}
          onPress={() => navigation.navigate('InspectionDetail', { inspectionId })}
        />
      </ListGroup>
    </Screen>
  );
}
