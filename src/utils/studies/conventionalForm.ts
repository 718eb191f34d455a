import { z } from 'zod';

import type { Schemas } from '../../api/types';
import { optionalNumber, requiredNumber } from '../fieldSchemas';
import type { Formatter } from '../formatter';
import { CATEGORIES, PROTECTION_LEVELS } from './categories';
import { createDimensionValues, dimensionsSchema } from './sharedFields';
import type { ProtectionLevel } from './types';

const INITIAL_ROD_HEIGHT_M = 3;

export const conventionalSchema = dimensionsSchema.extend({
  level: z.enum(PROTECTION_LEVELS),
  rodHeightM: requiredNumber(),
  conductorLengthM: optionalNumber(),
  separationMaterial: z.enum(CATEGORIES.separationMaterial),
  hasUnevenEarthResistance: z.boolean(),
  soilResistivityOhmM: optionalNumber(),
});

export type ConventionalValues = z.input<typeof conventionalSchema>;

export function createConventionalValues(
  inputs: Partial<Schemas['ConventionalInputs']> & { level: ProtectionLevel },
  format: Formatter,
): ConventionalValues {
  return {
    ...createDimensionValues(inputs, format),
    level: inputs.level,
    rodHeightM: format.formatInput(inputs.rodHeightM ?? INITIAL_ROD_HEIGHT_M),
    conductorLengthM: format.formatInput(inputs.conductorLengthM),
    separationMaterial: inputs.separationMaterial ?? 'air',
    hasUnevenEarthResistance: inputs.hasUnevenEarthResistance ?? false,
    soilResistivityOhmM: format.formatInput(inputs.soilResistivityOhmM),
  };
}
