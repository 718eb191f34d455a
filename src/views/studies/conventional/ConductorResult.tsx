import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, Section, useFormat } from '../../../components';
import type { ConventionalCalculation } from '../../../utils/studies/types';
import { FormulaRow } from '../shared/FormulaRow';

export function ConductorResult({
  calculation,
}: {
  calculation: ConventionalCalculation;
}): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatQuantity } = useFormat();
  const formatLength = (lengthM: number): string => formatQuantity(lengthM, 'm', 1);
  // A required length is rounded up to the centimeter. The millimeter step drops float noise.
  const formatMinimum = (lengthM: number): string =>
    formatQuantity(Math.ceil(Math.round(lengthM * 1000) / 10) / 100, 'm');
  const { separation, electrode } = calculation;
  const factors = [separation.ki, separation.kc, separation.conductorLengthM].map((factor) =>
    formatNumber(factor),
  );
  return (
    <>
      <Section title={t('studies.downConductors')}>
        <ListGroup>
          <FormulaRow
            label={t('studies.conventional.conductorCount')}
            formula={t('studies.conventional.perimeter', {
              length: formatLength(calculation.perimeterM),
            })}
            value={formatNumber(calculation.downConductorCount)}
          />
          <FormulaRow
            label={t('studies.conventional.spacing')}
            formula={t('studies.conventional.maxSpacing', {
              length: formatLength(calculation.maxDownConductorSpacingM),
            })}
            value={formatLength(calculation.downConductorSpacingM)}
          />
          <FormulaRow
            label={t('studies.conventional.separation')}
            formula={`s = ki × kc × ℓ / km = ${factors.join(' × ')} / ${formatNumber(separation.km)}`}
            value={formatMinimum(separation.distanceM)}
          />
        </ListGroup>
      </Section>
      <Section title={t('studies.conventional.earthTermination')}>
        <ListGroup>
          <FormulaRow
            label={t('studies.conventional.electrode')}
            formula={
              electrode
                ? t('studies.conventional.electrodeVertical', {
                    length: formatMinimum(electrode.verticalLengthM),
                  })
                : t('studies.conventional.resistivityNeeded')
            }
            value={
              electrode
                ? formatMinimum(electrode.horizontalLengthM)
                : t('studies.conventional.notComputed')
            }
          />
          {electrode && (
            <FormulaRow
              label={t('studies.conventional.ring')}
              formula={
                electrode.ringExtensionM > 0
                  ? t('studies.conventional.ringExtension', {
                      length: formatMinimum(electrode.ringExtensionM),
                    })
                  : t('studies.conventional.ringSufficient')
              }
              value={formatLength(electrode.ringRadiusM)}
            />
          )}
          <FormulaRow
            label={t('studies.earthResistance')}
            value={`≤ ${formatQuantity(calculation.maxEarthResistanceOhm, 'Ω')}`}
          />
        </ListGroup>
      </Section>
    </>
  );
}
