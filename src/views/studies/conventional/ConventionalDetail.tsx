import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../components';
import type { ConventionalCalculation } from '../../../utils/studies/types';
import { InputList } from '../shared/InputList';
import { formatDimensions, formatOptionalQuantity, listCategoryRows } from '../shared/inputRows';
import { getLevelLabel } from '../shared/studyTexts';
import { AirTerminationResult } from './AirTerminationResult';
import { ConductorResult } from './ConductorResult';

export function ConventionalDetail({
  calculation,
}: {
  calculation: ConventionalCalculation;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { inputs } = calculation;
  return (
    <>
      <AirTerminationResult calculation={calculation} />
      <ConductorResult calculation={calculation} />
      <InputList
        title={t('studies.detail.inputs')}
        rows={[
          { label: t('common.protectionLevel'), value: getLevelLabel(t, inputs.level) },
          { label: t('studies.dimensions'), value: formatDimensions(inputs, format) },
          {
            label: t('studies.conventional.rodHeight'),
            value: format.formatQuantity(inputs.rodHeightM, 'm'),
          },
          {
            label: t('studies.conventional.soilResistivity'),
            value: formatOptionalQuantity(inputs.soilResistivityOhmM, 'Ω·m', format),
          },
          {
            label: t('studies.conventional.conductorLength'),
            value: format.formatQuantity(calculation.separation.conductorLengthM, 'm'),
          },
          ...listCategoryRows(['separationMaterial'], inputs, t),
          {
            label: t('studies.conventional.unevenEarth'),
            value: t(inputs.hasUnevenEarthResistance ? 'common.yes' : 'common.no'),
          },
        ]}
      />
    </>
  );
}
