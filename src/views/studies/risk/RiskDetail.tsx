import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/types';
import { useFormat } from '../../../components';
import {
  LINE_CATEGORIES,
  PROTECTION_CATEGORIES,
  ZONE_CATEGORIES,
} from '../../../utils/studies/categories';
import type { RiskCalculation } from '../../../utils/studies/types';
import { InputList } from '../shared/InputList';
import {
  formatDimensions,
  formatOptionalQuantity,
  type InputRow,
  listCategoryRows,
  listStructureRows,
} from '../shared/inputRows';
import { RiskBreakdown } from './RiskBreakdown';
import { RiskSolutions } from './RiskSolutions';
import { RiskVerdict } from './RiskVerdict';
import { RiskWorking } from './RiskWorking';

export function RiskDetail({ calculation }: { calculation: RiskCalculation }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { inputs } = calculation;

  function listLineRows(line: Schemas['RiskLine']): InputRow[] {
    return [
      { label: t('risk.lines.length'), value: format.formatQuantity(line.lengthM, 'm') },
      ...listCategoryRows(LINE_CATEGORIES, line, t),
      {
        label: t('risk.lines.withstandVoltage'),
        value: format.formatNumber(line.withstandVoltageKv),
      },
      {
        label: t('risk.lines.transformer'),
        value: line.hasTransformer ? t('common.yes') : undefined,
      },
      {
        label: t('risk.lines.adjacent'),
        value: line.adjacentStructure && formatDimensions(line.adjacentStructure, format),
      },
    ];
  }

  function listZoneRows(zone: Schemas['RiskZone']): InputRow[] {
    return [
      { label: t('risk.zones.personCount'), value: format.formatNumber(zone.personCount) },
      { label: t('risk.zones.hours'), value: format.formatQuantity(zone.hoursPerYear, 'h') },
      { label: t('risk.zones.outdoor'), value: zone.isOutdoor ? t('common.yes') : undefined },
      ...listCategoryRows([...ZONE_CATEGORIES, 'lineTouchProtection'], zone, t),
      {
        label: t('risk.shieldMesh'),
        value: formatOptionalQuantity(zone.shieldMeshWidthM, 'm', format),
      },
    ];
  }

  return (
    <>
      <RiskVerdict calculation={calculation} />
      <InputList
        title={t('risk.result.protection')}
        rows={listCategoryRows(PROTECTION_CATEGORIES, inputs, t)}
      />
      <RiskSolutions calculation={calculation} />
      <RiskBreakdown calculation={calculation} />
      <InputList
        title={t('risk.steps.structure')}
        rows={[
          ...listStructureRows(calculation, format, t),
          {
            label: t('risk.structure.protrusion'),
            value: formatOptionalQuantity(inputs.protrusionHeightM, 'm', format),
          },
          {
            label: t('risk.shieldMesh'),
            value: formatOptionalQuantity(inputs.shieldMeshWidthM, 'm', format),
          },
        ]}
      />
      {inputs.lines.map((line, index) => (
        <InputList key={index} title={line.name} rows={listLineRows(line)} />
      ))}
      {inputs.zones.map((zone, index) => (
        <InputList key={index} title={zone.name} rows={listZoneRows(zone)} />
      ))}
      <RiskWorking calculation={calculation} />
    </>
  );
}
