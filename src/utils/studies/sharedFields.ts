import { z } from 'zod';

import type { Schemas } from '../../api/types';
import { optionalChoice, optionalText, requiredNumber } from '../fieldSchemas';
import type { Formatter } from '../formatter';
import { LOCATION_FACTORS } from '../sites/siteForm';

// The study schemas only convert text. The ranges are the server's, and each preview checks them.

type StructureInputs = Partial<Schemas['LevelInputs']>;

export const MAX_NAME_LENGTH = 200;

export const dimensionsSchema = z.object({
  lengthM: requiredNumber(),
  widthM: requiredNumber(),
  heightM: requiredNumber(),
});

export const structureSchema = dimensionsSchema.extend({
  locationFactor: optionalChoice(LOCATION_FACTORS).pipe(z.literal(LOCATION_FACTORS)),
});

/** Keeps only the field that `flashDensityOrigin` selects. */
export const flashDensitySchema = z
  .discriminatedUnion('flashDensityOrigin', [
    z.object({
      flashDensityOrigin: z.literal('typed'),
      flashDensity: requiredNumber(),
      flashDensitySource: optionalText(MAX_NAME_LENGTH),
    }),
    z.object({
      flashDensityOrigin: z.literal('thunderstorm_days'),
      thunderstormDays: requiredNumber(),
      flashDensitySource: optionalText(MAX_NAME_LENGTH),
    }),
  ])
  .transform(({ flashDensityOrigin: _origin, ...inputs }) => inputs);

export type DimensionValues = z.input<typeof dimensionsSchema>;
export type StructureValues = z.input<typeof structureSchema>;

export interface FlashDensityValues {
  flashDensityOrigin: Schemas['FlashDensityOrigin'];
  flashDensity: string;
  thunderstormDays: string;
  flashDensitySource: string;
}

export function createDimensionValues(
  inputs: StructureInputs,
  { formatInput }: Formatter,
): DimensionValues {
  return {
    lengthM: formatInput(inputs.lengthM),
    widthM: formatInput(inputs.widthM),
    heightM: formatInput(inputs.heightM),
  };
}

export function createStructureValues(inputs: StructureInputs, format: Formatter): StructureValues {
  return { ...createDimensionValues(inputs, format), locationFactor: inputs.locationFactor ?? '' };
}

export function createFlashDensityValues(
  inputs: StructureInputs,
  { formatInput }: Formatter,
): FlashDensityValues {
  return {
    flashDensityOrigin: inputs.thunderstormDays === undefined ? 'typed' : 'thunderstorm_days',
    flashDensity: formatInput(inputs.flashDensity),
    thunderstormDays: formatInput(inputs.thunderstormDays),
    flashDensitySource: inputs.flashDensitySource ?? '',
  };
}

/** Returns the first of `formatName(1)`, `formatName(2)`, … that no item has. */
export function findUnusedName(
  items: readonly { name: string }[],
  formatName: (number: number) => string,
): string {
  const usedNames = new Set(items.map(({ name }) => name));
  let number = 1;
  while (usedNames.has(formatName(number))) {
    number++;
  }
  return formatName(number);
}
