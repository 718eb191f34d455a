import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Inspection, Installation } from '../../../api/types';
import { ListGroup, Section, Text } from '../../../components';
import { useFixedDefects } from '../../../hooks/fieldwork/useInstallationRecords';
import type { QueryResult } from '../../../hooks/useQuery';
import { QueryContent } from '../../shared/QueryContent';
import { DefectRow } from '../defects/DefectRow';
import { InspectionRow } from '../inspections/InspectionRow';

const PREVIEW_ROW_COUNT = 3;

interface InspectionsSectionProps {
  installationId: string;
  query: QueryResult<Inspection[]>;
}

export function InspectionsSection({
  installationId,
  query,
}: InspectionsSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasMore = (query.data?.length ?? 0) > PREVIEW_ROW_COUNT;
  const showAll = {
    label: t('common.actions.seeAll'),
    onPress: () => navigation.navigate('InspectionHistory', { installationId }),
  };
  return (
    <Section title={t('inspections.historyTitle')} action={hasMore ? showAll : undefined}>
      <QueryContent query={query}>
        {(inspections) =>
          inspections.length === 0 ? (
            <Text color="textSecondary">{t('inspections.historyEmpty')}</Text>
          ) : (
            <ListGroup>
              {inspections.slice(0, PREVIEW_ROW_COUNT).map((inspection) => (
                <InspectionRow key={inspection.id} inspection={inspection} />
              ))}
            </ListGroup>
          )
        }
      </QueryContent>
    </Section>
  );
}

export function FixedDefectsSection({
  installation,
}: {
  installation: Installation;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: defects = [] } = useFixedDefects(installation);
  if (defects.length === 0) {
    return null;
  }
  const showAll = {
    label: t('common.actions.seeAll'),
    onPress: () => navigation.navigate('FixedDefects', { installationId: installation.id }),
  };
  return (
    <Section
      title={t('tasks.defect.fixedTitle')}
      action={defects.length > PREVIEW_ROW_COUNT ? showAll : undefined}
    >
      <ListGroup>
        {defects.slice(0, PREVIEW_ROW_COUNT).map((defect) => (
          <DefectRow key={defect.id} defect={defect} />
        ))}
      </ListGroup>
    </Section>
  );
}
