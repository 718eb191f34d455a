import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Installation } from '../../../api/types';
import { useFixedDefects } from '../../../hooks/fieldwork/useInstallationRecords';
import { useRecord } from '../../../hooks/records/useRecord';
import type { ScreenProps } from '../../navigation/types';
import { QueryContent } from '../../shared/QueryContent';
import { HistoryList } from '../HistoryList';
import { DefectRow } from './DefectRow';

export function FixedDefectsScreen({ route }: ScreenProps<'FixedDefects'>): ReactElement {
  const query = useRecord('installation', route.params.installationId);
  return (
    <QueryContent query={query}>
      {(installation) => <FixedDefects installation={installation} />}
    </QueryContent>
  );
}

function FixedDefects({ installation }: { installation: Installation }): ReactElement {
  const { t } = useTranslation();
  return (
    <HistoryList
      query={useFixedDefects(installation)}
      emptyTitle={t('tasks.defect.fixedEmpty')}
      renderItem={(defect) => <DefectRow defect={defect} />}
    />
  );
}
