import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Installation } from '../../../api/types';
import { useInstallationInspections } from '../../../hooks/fieldwork/useInstallationRecords';
import { useRecord } from '../../../hooks/records/useRecord';
import type { ScreenProps } from '../../navigation/types';
import { QueryContent } from '../../shared/QueryContent';
import { HistoryList } from '../HistoryList';
import { InspectionRow } from './InspectionRow';

export function InspectionHistoryScreen({ route }: ScreenProps<'InspectionHistory'>): ReactElement {
  const query = useRecord('installation', route.params.installationId);
  return (
    <QueryContent query={query}>
      {(installation) => <InspectionHistory installation={installation} />}
    </QueryContent>
  );
}

function InspectionHistory({ installation }: { installation: Installation }): ReactElement {
  const { t } = useTranslation();
  return (
    <HistoryList
      query={useInstallationInspections(installation)}
      emptyTitle={t('inspections.historyEmpty')}
      renderItem={(inspection) => <InspectionRow inspection={inspection} />}
    />
  );
}
