import { z } from 'zod';

import type { Schemas } from '../../api/types';
import type { Formatter } from '../formatter';
import { CATEGORIES } from './categories';
import {
  createFlashDensityValues,
  createStructureValues,
  flashDensitySchema,
  structureSchema,
} from './sharedFields';

export const levelSchema = structureSchema
  .extend({
    structureMaterial: z.enum(CATEGORIES.structureMaterial),
    roofMaterial: z.enum(CATEGORIES.roofMaterial),
    contents: z.enum(CATEGORIES.contents),
    occupancy: z.enum(CATEGORIES.occupancy),
    consequences: z.enum(CATEGORIES.consequences),
  })
  .and(flashDensitySchema);

export function createLevelValues(
  inputs: Partial<Schemas['LevelInputs']>,
  format: Formatter,
): z.input<typeof levelSchema> {
  return {
    ...createStructureValues(inputs, format),
    ...createFlashDensityValues(inputs, format),
    structureMaterial: inputs.structureMaterial ?? 'ordinary',
    roofMaterial: inputs.roofMaterial ?? 'ordinary',
    contents: inputs.contents ?? 'ordinary',
    occupancy: inputs.occupancy ?? 'ordinary',
    consequences: inputs.consequences ?? 'ordinary',
  };
}
