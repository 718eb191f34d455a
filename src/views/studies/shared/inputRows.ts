import type { TFunction } from 'i18next';

import type { Formatter } from '../../../utils/formatter';
import type { CategoryName } from '../../../utils/studies/categories';
import type { LevelCalculation, RiskCalculation } from '../../../utils/studies/types';
import { joinDetails } from '../../../utils/text';
import { getLocationFactorLabel } from '../../sites/locationFactors';
import { getOptionLabel } from './studyTexts';

export interface InputRow {
  label: string;
  value: string | undefined;
}

export function formatOptionalQuantity(
  value: number | undefined,
  unit: string,
  format: Formatter,
): string | undefined {
  return value === undefined ? undefined : format.formatQuantity(value, unit);
}

export function formatDimensions(
  { lengthM, widthM, heightM }: Record<'lengthM' | 'widthM' | 'heightM', number>,
  { formatNumber, formatQuantity }: Formatter,
): string {
  return [formatNumber(lengthM), formatNumber(widthM), formatQuantity(heightM, 'm')].join(' × ');
}

export function listCategoryRows<Name extends CategoryName>(
  categories: readonly Name[],
  inputs: Partial<Record<NoInfer<Name>, string>>,
  t: TFunction,
): InputRow[] {
  return categories.map((name) => {
    const category: CategoryName = name;
    const value = inputs[name];
    return {
      label: t(`studies.categories.${category}.label`),
      value: value && getOptionLabel(t, category, value),
    };
  });
}

export function listStructureRows(
  { inputs, flashDensity }: LevelCalculation | RiskCalculation,
  format: Formatter,
  t: TFunction,
): InputRow[] {
  const { thunderstormDays, locationFactor } = inputs;
  const source = joinDetails([
    thunderstormDays !== undefined &&
      t('studies.flashDensity.fromDays', { count: thunderstormDays }),
    inputs.flashDensitySource,
  ]);
  return [
    { label: t('studies.dimensions'), value: formatDimensions(inputs, format) },
    {
      label: t('sites.fields.locationFactor'),
      value: joinDetails([
        getLocationFactorLabel(t, locationFactor),
        t('sites.locationFactor.coefficient', { value: locationFactor }),
      ]),
    },
    {
      label: t('sites.fields.flashDensity'),
      value: format.formatQuantity(flashDensity, t('sites.fields.flashDensityUnit'), 4),
    },
    { label: t('studies.flashDensity.source'), value: source || t('common.notRecorded') },
  ];
}
