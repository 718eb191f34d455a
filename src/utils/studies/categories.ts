export const PROTECTION_LEVELS = ['I', 'II', 'III', 'IV'] as const;
export const WITHSTAND_VOLTAGES_KV = [1, 1.5, 2.5, 4, 6] as const;

const MATERIALS = ['metal', 'ordinary', 'combustible'] as const;
const SPD_LEVELS = ['none', 'III_IV', 'II', 'I', 'I_enhanced', 'I_maximum'] as const;

/** The choices of each categorical input, by the input's name. The server holds their factors. */
export const CATEGORIES = {
  structureMaterial: MATERIALS,
  roofMaterial: MATERIALS,
  contents: ['low_value', 'ordinary', 'high_value', 'irreplaceable'],
  occupancy: ['unoccupied', 'ordinary', 'difficult_evacuation'],
  consequences: ['ordinary', 'service_continuity', 'environmental'],
  separationMaterial: ['air', 'masonry'],
  lpsClass: ['none', 'IV', 'III', 'II', 'I', 'I_framework', 'I_metal_roof'],
  entranceSpdLevel: SPD_LEVELS,
  coordinatedSpdLevel: SPD_LEVELS,
  kind: ['power', 'telecom'],
  routing: ['overhead', 'buried', 'buried_in_mesh'],
  environment: ['rural', 'suburban', 'urban', 'urban_tall'],
  shielding: [
    'unshielded',
    'multi_grounded_neutral',
    'unbonded',
    'bonded_high_resistance',
    'bonded_medium_resistance',
    'bonded_low_resistance',
    'isolated',
  ],
  internalWiring: ['large_loops', 'medium_loops', 'small_loops', 'shielded'],
  occupancyType: [
    'residential',
    'commercial',
    'industrial',
    'public',
    'entertainment',
    'hospital',
    'intensive_care',
    'other',
  ],
  fireRisk: [
    'none',
    'low',
    'ordinary',
    'high',
    'explosion_zone_2',
    'explosion_zone_1',
    'explosion_zone_0',
  ],
  fireProtection: ['none', 'manual', 'automatic'],
  panicLevel: ['none', 'low', 'average', 'difficult_evacuation', 'high'],
  surfaceType: ['concrete', 'ceramic', 'gravel', 'asphalt'],
  touchProtection: ['none', 'warning_signs', 'insulation', 'equipotential_ground', 'barrier'],
  lineTouchProtection: ['none', 'warning_signs', 'insulation', 'barrier'],
} as const;

export type CategoryName = keyof typeof CATEGORIES;

export const BUILDING_CATEGORIES = [
  'structureMaterial',
  'roofMaterial',
  'contents',
  'occupancy',
  'consequences',
] as const;
export const PROTECTION_CATEGORIES = [
  'lpsClass',
  'entranceSpdLevel',
  'coordinatedSpdLevel',
] as const;
export const LINE_CATEGORIES = [
  'kind',
  'routing',
  'environment',
  'shielding',
  'internalWiring',
] as const;
export const ZONE_CATEGORIES = [
  'occupancyType',
  'fireRisk',
  'fireProtection',
  'panicLevel',
  'surfaceType',
  'touchProtection',
] as const;
