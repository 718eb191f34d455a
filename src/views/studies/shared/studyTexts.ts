import type { ParseKeys, TFunction } from 'i18next';

import type { Schemas } from '../../../api/types';
import type { Formatter } from '../../../utils/formatter';
import type { CategoryName } from '../../../utils/studies/categories';
import type { StudyCalculation } from '../../../utils/studies/types';
import { joinDetails } from '../../../utils/text';

/** Stands for a result that is not available. */
export const NO_VALUE = '–';

/** `value` must be one of `CATEGORIES[category]`. */
export function getOptionLabel(t: TFunction, category: CategoryName, value: string): string {
  return t(`studies.categories.${category}.options.${value}` as ParseKeys);
}

export function getLevelLabel(t: TFunction, level: Schemas['RequiredLevel']): string {
  return level === 'none' ? t('studies.level.noneRequired') : t('common.level', { level });
}

/** Returns the main result in a few words. */
export function summarizeCalculation(
  calculation: StudyCalculation,
  format: Formatter,
  t: TFunction,
): string {
  switch (calculation.kind) {
    case 'level':
      return getLevelLabel(t, calculation.level);
    case 'ese': {
      const uncoveredCount = calculation.points.length - calculation.coveredPointCount;
      return joinDetails([
        getLevelLabel(t, calculation.level),
        calculation.masts.length > 1
          ? t('studies.ese.rodCount', { count: calculation.masts.length })
          : t('studies.ese.rodRadius', { radius: format.formatQuantity(calculation.rpM, 'm', 1) }),
        uncoveredCount > 0 && t('studies.ese.uncoveredCount', { count: uncoveredCount }),
      ]);
    }
    case 'conventional':
      return joinDetails([
        getLevelLabel(t, calculation.level),
        t('studies.downConductorCount', { count: calculation.downConductorCount }),
      ]);
    case 'risk':
      return joinDetails([
        `R1 = ${format.formatScientific(calculation.r1)}`,
        t(calculation.isTolerable ? 'risk.result.tolerable' : 'risk.result.tooHigh'),
      ]);
  }
}
