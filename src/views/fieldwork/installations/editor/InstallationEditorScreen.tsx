import { type ReactElement, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecord } from '../../../../hooks/records/useRecord';
import type { ScreenProps } from '../../../navigation/types';
import { QueryContent } from '../../../shared/QueryContent';
import { InstallationForm } from './InstallationForm';

export function InstallationEditorScreen({
  route,
  navigation,
}: ScreenProps<'InstallationEditor'>): ReactElement {
  const { t } = useTranslation();
  const { siteId, installationId } = route.params;
  const query = useRecord('installation', installationId);
  const title = t(installationId ? 'installations.editTitle' : 'installations.newTitle');
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  if (!installationId) {
    return <InstallationForm siteId={siteId} />;
  }
  return (
    <QueryContent query={query}>
      {(installation) => <InstallationForm siteId={siteId} installation={installation} />}
    </QueryContent>
  );
}
