import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { Installation } from '../../../api/types';
import { Button, Screen, Section } from '../../../components';
import { useInstallationInspections } from '../../../hooks/fieldwork/useInstallationRecords';
import { useWritePermissions } from '../../../hooks/fieldwork/useWritePermissions';
import { useCachedRecord, useRecord } from '../../../hooks/records/useRecord';
import { useWriteQueue } from '../../../hooks/sync/useWriteQueue';
import { useQueryCache } from '../../../hooks/useQuery';
import { getInstallationName } from '../../../utils/fieldwork/names';
import { InstallationSensorSection } from '../../monitoring/InstallationSensorSection';
import type { ScreenProps } from '../../navigation/types';
import { PhotoStrip } from '../../photos/PhotoStrip';
import { DeleteRecordButton } from '../../shared/DeleteRecordButton';
import { QueryContent } from '../../shared/QueryContent';
import { OpenDefectsSection } from '../defects/OpenDefectsSection';
import { StartInspectionButton } from '../StartInspectionButton';
import { DescriptionSections } from './DescriptionSections';
import { FixedDefectsSection, InspectionsSection } from './HistorySections';
import { ReadingSections } from './ReadingSections';
import { ScheduleCard } from './ScheduleCard';
import { RadioactiveNotice } from './RadioactiveNotice';

export function InstallationDetailScreen({
  route,
}: ScreenProps<'InstallationDetail'>): ReactElement {
  const { installationId } = route.params;
  const query = useRecord('installation', installationId);
  const { invalidate } = useQueryCache();
  const refresh = (): Promise<unknown> =>
    Promise.all([query.refresh(), invalidate(['installations', installationId])]);
  return (
    <QueryContent query={query}>
      {(installation) => <InstallationDetail installation={installation} onRefresh={refresh} />}
    </QueryContent>
  );
}

interface InstallationDetailProps {
  installation: Installation;
  onRefresh: () => unknown;
}

function InstallationDetail({ installation, onRefresh }: InstallationDetailProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deleteRecord } = useWriteQueue();
  const { id: installationId, siteId } = installation;
  const site = useCachedRecord('site', siteId);
  const { canEdit } = useWritePermissions(siteId);
  const inspections = useInstallationInspections(installation);
  const isInspected = inspections.data?.some(({ state }) => state === 'final');
  const isShared = site?.ownerId !== undefined && site.companyId !== undefined;
  const canDelete = isInspected
    ? site?.permissions.canManage && !isShared
    : site?.permissions.canEdit;
  const name = getInstallationName(installation, t);
  useLayoutEffect(() => navigation.setOptions({ title: name }), [navigation, name]);

  async function deleteInstallation(): Promise<void> {
    navigation.goBack();
    await deleteRecord('installation', installation);
  }

  return (
    <Screen
      onRefresh={onRefresh}
      actions={
        canEdit && (
          <>
            <Button
              variant="secondary"
              label={t('common.actions.edit')}
              onPress={() => navigation.navigate('InstallationEditor', { siteId, installationId })}
            />
            <StartInspectionButton siteId={siteId} installationId={installationId} />
          </>
        )
      }
    >
      {installation.hasRadioactiveHead && <RadioactiveNotice />}
      <ScheduleCard installation={installation} />
      <OpenDefectsSection siteId={siteId} installationId={installationId} />
      <ReadingSections installation={installation} />
      <InspectionsSection installationId={installationId} query={inspections} />
      <FixedDefectsSection installation={installation} />
      <InstallationSensorSection installationId={installationId} />
      {installation.photos.length > 0 && (
        <Section title={t('photos.title')}>
          <PhotoStrip photos={installation.photos} />
        </Section>
      )}
      <DescriptionSections installation={installation} />
      {canDelete && (
        <DeleteRecordButton
          label={t('installations.deletion.action')}
          confirmationTitle={t('installations.deletion.title', { name })}
          confirmationMessage={t('installations.deletion.message')}
          onDelete={deleteInstallation}
        />
      )}
    </Screen>
  );
}
