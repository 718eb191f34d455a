import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/types';
import { Card, ListGroup, Metric, Notice, Section, Text, useFormat } from '../../../components';
import type { LevelCalculation } from '../../../utils/studies/types';
import { FormulaRow } from '../shared/FormulaRow';
import { getLevelLabel } from '../shared/studyTexts';

export function LevelResult({ calculation }: { calculation: LevelCalculation }): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity, formatSignificant } = useFormat();
  const { coefficientMethod } = calculation;
  return (
    <>
      <Card>
        <Metric
          isLarge
          label={t('studies.level.required')}
          value={getLevelLabel(t, calculation.level)}
        />
        <Text variant="caption" color="textSecondary">
          {t(
            coefficientMethod ? 'studies.level.stricterGoverns' : 'studies.level.ordinaryBuilding',
          )}
        </Text>
        {coefficientMethod?.needsAdditionalMeasures && (
          <Notice tone="due" message={t('studies.level.additionalMeasures')} />
        )}
      </Card>
      <Section title={t('studies.method.simplified.name')}>
        <ListGroup>
          <FormulaRow
            label={t('studies.level.ae')}
            formula="Ae = LW + 6H(L + W) + 9πH²"
            value={formatQuantity(calculation.ae, 'm²', 0)}
          />
          <FormulaRow
            label={t('studies.level.nd')}
            formula="Nd = Ng × Ae × Cd × 10⁻⁶"
            value={formatSignificant(calculation.nd)}
          />
          <FormulaRow
            label={t('studies.level.nc')}
            formula={`Nc = ${formatSignificant(0.0058)} / Ng, Ng = ${formatSignificant(calculation.flashDensity, 5)}`}
            value={formatSignificant(calculation.nc)}
          />
          <EfficiencyRow efficiency={calculation.efficiency} level={calculation.simplifiedLevel} />
        </ListGroup>
      </Section>
      {coefficientMethod && <CoefficientSection result={coefficientMethod} />}
    </>
  );
}

function CoefficientSection({
  result,
}: {
  result: Schemas['CoefficientMethodResult'];
}): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatSignificant } = useFormat();
  const factors = [result.c2, result.c3, result.c4, result.c5].map((factor) =>
    formatNumber(factor),
  );
  return (
    <Section title={t('studies.level.coefficientMethod')}>
      <ListGroup>
        <FormulaRow
          label={t('studies.level.c')}
          formula={`C = C2 × C3 × C4 × C5 = ${factors.join(' × ')}`}
          value={formatNumber(result.c, 3)}
        />
        <FormulaRow
          label={t('studies.level.nc')}
          formula={`Nc = ${formatSignificant(0.0055)} / C`}
          value={formatSignificant(result.nc)}
        />
        <EfficiencyRow efficiency={result.efficiency} level={result.level} />
      </ListGroup>
    </Section>
  );
}

function EfficiencyRow({
  efficiency,
  level,
}: Pick<LevelCalculation, 'efficiency' | 'level'>): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  return (
    <FormulaRow
      label={t('studies.level.conclusion')}
      formula={
        efficiency === undefined
          ? 'Nd ≤ Nc'
          : t('studies.level.efficiency', { value: formatPercent(efficiency, 2) })
      }
      value={getLevelLabel(t, level)}
    />
  );
}
