import { z } from 'zod';

import type { Schemas } from '../../api/types';
import { optionalNumber, requiredNumber, requiredText } from '../fieldSchemas';
import type { Formatter } from '../formatter';
import { CATEGORIES, WITHSTAND_VOLTAGES_KV } from './categories';
import {
  createFlashDensityValues,
  createStructureValues,
  flashDensitySchema,
  MAX_NAME_LENGTH,
  structureSchema,
} from './sharedFields';

export const MAX_LINE_COUNT = 20;
export const MAX_ZONE_COUNT = 20;

const lineSchema = z.object({
  name: requiredText(MAX_NAME_LENGTH),
  kind: z.enum(CATEGORIES.kind),
  lengthM: requiredNumber(),
  routing: z.enum(CATEGORIES.routing),
  environment: z.enum(CATEGORIES.environment),
  withstandVoltageKv: z.literal(WITHSTAND_VOLTAGES_KV),
  hasTransformer: z.boolean(),
  shielding: z.enum(CATEGORIES.shielding),
  internalWiring: z.enum(CATEGORIES.internalWiring),
});

/** Ignores the adjacent structure's fields while its switch is off. */
const adjacentSchema = z
  .discriminatedUnion('hasAdjacentStructure', [
    z.object({ hasAdjacentStructure: z.literal(true), adjacentStructure: structureSchema }),
    z.object({ hasAdjacentStructure: z.literal(false) }),
  ])
  .transform(({ hasAdjacentStructure: _isPresent, ...inputs }) => inputs);

const zoneSchema = z.object({
  name: requiredText(MAX_NAME_LENGTH),
  isOutdoor: z.boolean(),
  personCount: requiredNumber({ isInteger: true }),
  hoursPerYear: requiredNumber(),
  occupancyType: z.enum(CATEGORIES.occupancyType),
  fireRisk: z.enum(CATEGORIES.fireRisk),
  fireProtection: z.enum(CATEGORIES.fireProtection),
  panicLevel: z.enum(CATEGORIES.panicLevel),
  surfaceType: z.enum(CATEGORIES.surfaceType),
  touchProtection: z.enum(CATEGORIES.touchProtection),
  lineTouchProtection: z.enum(CATEGORIES.lineTouchProtection),
  shieldMeshWidthM: optionalNumber(),
});

export const riskSchema = structureSchema
  .extend({
    protrusionHeightM: optionalNumber(),
    shieldMeshWidthM: optionalNumber(),
    lpsClass: z.enum(CATEGORIES.lpsClass),
    entranceSpdLevel: z.enum(CATEGORIES.entranceSpdLevel),
    coordinatedSpdLevel: z.enum(CATEGORIES.coordinatedSpdLevel),
    lines: z.array(lineSchema.and(adjacentSchema)),
    zones: z.array(zoneSchema).min(1),
  })
  .and(flashDensitySchema);

export type RiskValues = z.input<typeof riskSchema>;
export type LineValues = RiskValues['lines'][number];
export type ZoneValues = RiskValues['zones'][number];

export function createLineValues(line: Schemas['RiskLine'], format: Formatter): LineValues {
  return {
    hasTransformer: false,
    shielding: 'unshielded',
    internalWiring: 'large_loops',
    ...line,
    lengthM: format.formatInput(line.lengthM),
    hasAdjacentStructure: line.adjacentStructure !== undefined,
    adjacentStructure: createStructureValues(line.adjacentStructure ?? {}, format),
  };
}

export function createZoneValues(
  zone: Schemas['RiskZone'],
  { formatInput }: Formatter,
): ZoneValues {
  return {
    lineTouchProtection: 'none',
    ...zone,
    personCount: formatInput(zone.personCount),
    hoursPerYear: formatInput(zone.hoursPerYear),
    shieldMeshWidthM: formatInput(zone.shieldMeshWidthM),
  };
}

export function createRiskValues(
  inputs: Partial<Schemas['RiskInputs']>,
  format: Formatter,
): RiskValues {
  return {
    ...createStructureValues(inputs, format),
    ...createFlashDensityValues(inputs, format),
    protrusionHeightM: format.formatInput(inputs.protrusionHeightM),
    shieldMeshWidthM: format.formatInput(inputs.shieldMeshWidthM),
    lpsClass: inputs.lpsClass ?? 'none',
    entranceSpdLevel: inputs.entranceSpdLevel ?? 'none',
    coordinatedSpdLevel: inputs.coordinatedSpdLevel ?? 'none',
    lines: (inputs.lines ?? []).map((line) => createLineValues(line, format)),
    zones: (inputs.zones ?? []).map((zone) => createZoneValues(zone, format)),
  };
}
