import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section, useFormat } from '../../../components';
import { createEseValues } from '../../../utils/studies/eseForm';
import { buildEseLayout } from '../../../utils/studies/eseLayout';
import type { EseCalculation } from '../../../utils/studies/types';
import { InputList } from '../shared/InputList';
import { formatOptionalQuantity } from '../shared/inputRows';
import { getLevelLabel } from '../shared/studyTexts';
import { EseOverview } from './EseOverview';
import { EseRules } from './EseRules';
import { EseVerdict } from './EseVerdict';
import { PointList } from './PointList';
import { RodList } from './RodList';

export function EseDetail({ calculation }: { calculation: EseCalculation }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { inputs } = calculation;
  const layout = buildEseLayout(createEseValues(inputs, format, t), calculation);
  return (
    <>
      <EseOverview layout={layout} calculation={calculation} />
      <EseVerdict calculation={calculation} />
      <InputList
        title={t('studies.detail.inputs')}
        rows={[
          { label: t('common.protectionLevel'), value: getLevelLabel(t, inputs.level) },
          {
            label: t('studies.ese.reduction'),
            value: t(inputs.isRadiusReduced ? 'common.yes' : 'common.no'),
          },
          {
            label: t('studies.ese.buildingHeight'),
            value: formatOptionalQuantity(inputs.buildingHeightM, 'm', format),
          },
        ]}
      />
      <RodList layout={layout} />
      {layout.points.length > 0 && (
        <Section title={t('studies.ese.points')}>
          <PointList layout={layout} />
        </Section>
      )}
      <EseRules calculation={calculation} />
    </>
  );
}
