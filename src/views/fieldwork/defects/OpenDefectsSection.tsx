import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, Section } from '../../../components';
import { useOpenDefects } from '../../../hooks/fieldwork/useInstallationRecords';
import { DefectRow } from './DefectRow';

interface OpenDefectsSectionProps {
  siteId: string;
  installationId?: string;
}

export function OpenDefectsSection({
  siteId,
  installationId,
}: OpenDefectsSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const defects = useOpenDefects(siteId, installationId);
  if (defects.length === 0) {
    return null;
  }
  return (
    <Section title={t('tasks.defect.openTitle')}>
      <ListGroup>
        {defects.map((defect) => (
          <DefectRow key={defect.id} defect={defect} />
        ))}
      </ListGroup>
    </Section>
  );
}
