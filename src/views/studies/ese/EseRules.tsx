import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ListGroup, Section, Text, useFormat } from '../../../components';
import type { EseCalculation } from '../../../utils/studies/types';
import { FormulaRow } from '../shared/FormulaRow';

export function EseRules({ calculation }: { calculation: EseCalculation }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatQuantity } = useFormat();
  const lowBuildingText = t(
    calculation.inputs.buildingHeightM === undefined ? 'common.notRecorded' : 'common.no',
  );
  return (
    <>
      <Section title={t('studies.ese.requirements')}>
        <ListGroup>
          <FormulaRow
            label={t('studies.downConductors')}
            formula={t('studies.ese.downConductorRule')}
            value={`≥ ${formatNumber(calculation.downConductorCount)}`}
          />
          <FormulaRow
            label={t('studies.earthResistance')}
            formula={t('studies.ese.earthRule')}
            value={`≤ ${formatQuantity(calculation.maxEarthResistanceOhm, 'Ω')}`}
          />
          <FormulaRow
            label={t('studies.ese.tallBuilding')}
            formula={t('studies.ese.tallBuildingRule')}
            value={calculation.needsSideProtection ? t('common.yes') : lowBuildingText}
          />
        </ListGroup>
      </Section>
      <Section title={t('studies.working')}>
        <Card>
          <Text variant="label">Rp = √(h(2r − h) + Δ(2r + Δ)), h ≥ 5 m</Text>
          <Text variant="label">{'Rp = h × Rp(5) / 5, 2 m ≤ h < 5 m'}</Text>
          <Text variant="caption" color="textSecondary">
            {t('studies.ese.symbols', {
              radius: formatQuantity(calculation.sphereRadiusM, 'm'),
              level: calculation.level,
            })}
          </Text>
          {calculation.reductionFactor < 1 && (
            <Text variant="captionStrong">
              {t('studies.ese.reductionApplied', { factor: calculation.reductionFactor })}
            </Text>
          )}
        </Card>
      </Section>
    </>
  );
}
