import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, useOverlays } from '../../components';
import { useWritePermissions } from '../../hooks/fieldwork/useWritePermissions';
import { useRecords } from '../../hooks/records/useRecords';
import { useUser } from '../../hooks/useSession';
import { findOwnDraft } from '../../utils/fieldwork/inspectionLists';
import { getInstallationName } from '../../utils/fieldwork/names';
import { INSTALLATION_ICONS } from './installations/InstallationRow';

interface StartInspectionButtonProps {
  siteId: string;
  /** When absent, the user chooses among the site's installations. */
  installationId?: string;
}

/** Opens the user's own draft when there is one, so that a visit is never started twice. */
export function StartInspectionButton({
  siteId,
  installationId,
}: StartInspectionButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showActionSheet } = useOverlays();
  const user = useUser();
  const { canWork } = useWritePermissions(siteId);
  const { data: installations = [] } = useRecords('installation', siteId);
  const { data: inspections = [] } = useRecords('inspection', siteId);

  const choices = installations
    .filter(({ id }) => !installationId || id === installationId)
    .map((installation) => {
      const draft = findOwnDraft(inspections, installation.id, user.id);
      return {
        draft,
        label: getInstallationName(installation, t),
        description: draft && t('inspections.result.draft'),
        icon: INSTALLATION_ICONS[installation.type],
        onPress: () =>
          navigation.navigate('InspectionEditor', {
            installationId: installation.id,
            inspectionId: draft?.id,
          }),
      };
    });

  if (!canWork || choices.length === 0) {
    return null;
  }
  if (choices.length === 1) {
    const [{ draft, onPress }] = choices;
    return (
      <Button label={t(draft ? 'inspections.resume' : 'inspections.start')} onPress={onPress} />
    );
  }
  return (
    <Button
      label={t('inspections.start')}
      onPress={() =>
        showActionSheet({ title: t('inspections.chooseInstallation'), actions: choices })
      }
    />
  );
}
