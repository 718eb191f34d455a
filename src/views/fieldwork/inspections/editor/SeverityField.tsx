import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedField } from '../../../../components';
import { SEVERITIES } from '../../../../utils/fieldwork/inspectionForm';
import type { InspectionFormProps } from './types';

interface SeverityFieldProps extends Pick<InspectionFormProps, 'form'> {
  name: `${'items' | 'defects'}.${number}.severity`;
}

export function SeverityField({ form, name }: SeverityFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SegmentedField
      form={form}
      name={name}
      label={t('tasks.defect.severityLabel')}
      options={SEVERITIES.map((value) => ({
        value,
        label: t(`tasks.defect.severityOption.${value}`),
        tone: 'defect',
      }))}
    />
  );
}
