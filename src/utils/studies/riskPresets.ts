import type { TFunction } from 'i18next';

import type { Schemas } from '../../api/types';

type Line = Schemas['RiskLine'];
type Zone = Schemas['RiskZone'];

// A preset credits no protection measure: that would lower R1 on an assumption.

export const RISK_PRESETS = ['house', 'flats', 'office', 'industrial', 'hospital'] as const;
export type RiskPreset = (typeof RISK_PRESETS)[number];

/** The standard takes 1,000 m for a line of unknown length. */
export const DEFAULT_LINE: Omit<Line, 'name'> = {
  kind: 'power',
  lengthM: 1000,
  routing: 'overhead',
  environment: 'rural',
  withstandVoltageKv: 2.5,
};

export const DEFAULT_ZONE: Omit<Zone, 'name'> = {
  isOutdoor: false,
  personCount: 1,
  hoursPerYear: 8760,
  occupancyType: 'residential',
  fireRisk: 'ordinary',
  fireProtection: 'none',
  panicLevel: 'none',
  surfaceType: 'concrete',
  touchProtection: 'none',
};

const LINE_CHANGES: Record<RiskPreset, Partial<Line>> = {
  house: {},
  flats: { routing: 'buried', environment: 'suburban' },
  office: { routing: 'buried', environment: 'suburban' },
  industrial: { routing: 'buried' },
  hospital: { routing: 'buried', environment: 'suburban' },
};

const ZONE_CHANGES = {
  house: [{ nameKey: 'livingArea', personCount: 5 }],
  flats: [{ nameKey: 'flats', personCount: 120, panicLevel: 'average' }],
  office: [
    { nameKey: 'offices', personCount: 90, occupancyType: 'commercial', panicLevel: 'low' },
    {
      nameKey: 'archive',
      personCount: 5,
      occupancyType: 'commercial',
      panicLevel: 'low',
      fireRisk: 'high',
    },
  ],
  industrial: [
    { nameKey: 'workshop', personCount: 40, occupancyType: 'industrial', panicLevel: 'low' },
    {
      nameKey: 'storage',
      personCount: 10,
      occupancyType: 'industrial',
      panicLevel: 'low',
      fireRisk: 'high',
    },
  ],
  hospital: [
    {
      nameKey: 'wards',
      personCount: 300,
      occupancyType: 'hospital',
      panicLevel: 'difficult_evacuation',
    },
    {
      nameKey: 'intensiveCare',
      personCount: 20,
      occupancyType: 'intensive_care',
      panicLevel: 'difficult_evacuation',
    },
    {
      nameKey: 'entrance',
      personCount: 10,
      occupancyType: 'hospital',
      isOutdoor: true,
      fireRisk: 'none',
    },
  ],
} as const satisfies Record<RiskPreset, (Partial<Zone> & { nameKey: string })[]>;

export function createPresetInputs(
  preset: RiskPreset,
  t: TFunction,
): { lines: Line[]; zones: Zone[] } {
  const line = { ...DEFAULT_LINE, ...LINE_CHANGES[preset] };
  return {
    lines: [
      { ...line, name: t('risk.presetNames.powerLine') },
      {
        ...line,
        name: t('risk.presetNames.telecomLine'),
        kind: 'telecom',
        withstandVoltageKv: 1.5,
      },
    ],
    zones: ZONE_CHANGES[preset].map(({ nameKey, ...changes }) => ({
      ...DEFAULT_ZONE,
      ...changes,
      name: t(`risk.presetNames.${nameKey}`),
    })),
  };
}
