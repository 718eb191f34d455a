import type { ReactElement } from 'react';

import { useInspectionRules } from '../../../../hooks/records/useInspectionRules';
import { useRecord } from '../../../../hooks/records/useRecord';
import type { ScreenProps } from '../../../navigation/types';
import { QueryContent } from '../../../shared/QueryContent';
import { InspectionForm } from './InspectionForm';

export function InspectionEditorScreen({ route }: ScreenProps<'InspectionEditor'>): ReactElement {
  const { installationId, inspectionId } = route.params;
  const installationQuery = useRecord('installation', installationId);
  const rulesQuery = useInspectionRules();
  const draftQuery = useRecord('inspection', inspectionId);

  return (
    <QueryContent query={installationQuery}>
      {(installation) => (
        <QueryContent query={rulesQuery}>
          {(rules) =>
            inspectionId ? (
              <QueryContent query={draftQuery}>
                {(draft) => (
                  <InspectionForm
                    key={draft.id}
                    installation={installation}
                    rules={rules}
                    draft={draft}
                  />
                )}
              </QueryContent>
            ) : (
              <InspectionForm key={installation.id} installation={installation} rules={rules} />
            )
          }
        </QueryContent>
      )}
    </QueryContent>
  );
}
