import type { Schemas, Site } from '../../src/api/types';
import { applyOffset } from '../../src/utils/geo';
import type { DemoContext } from './context';

function getDimensions(site: Site): Record<'lengthM' | 'widthM' | 'heightM', number> {
  return { lengthM: site.lengthM!, widthM: site.widthM!, heightM: site.heightM! };
}

function createLevelInputs(site: Site): Schemas['LevelInputs'] {
  return {
    ...getDimensions(site),
    locationFactor: site.locationFactor!,
    flashDensity: site.flashDensity,
    flashDensitySource: 'Customer’s technical specification',
  };
}

function createEseInputs(warehouse: Site): Schemas['EseInputs'] {
  const origin = { lat: warehouse.lat!, lng: warehouse.lng!, isGeoreferenced: true };
  const createPoint = (
    name: string,
    eastM: number,
    northM: number,
    elevationM: number,
  ): Schemas['EsePoint'] => ({
    name,
    elevationM,
    ...applyOffset(origin, { eastM, northM }),
  });
  const corners = [
    createPoint('North-west corner', -48, 24, 0),
    createPoint('North-east corner', 48, 24, 0),
    createPoint('Dock, north', 48, -4, -4),
    createPoint('Dock office', 55, -4, -4),
    createPoint('Loading bay', 55, -24, -4),
    createPoint('South-west corner', -48, -24, 0),
  ];
  return {
    level: 'II',
    origin,
    buildingHeightM: warehouse.heightM,
    masts: [{ name: 'Central rod', lat: origin.lat, lng: origin.lng, heightM: 5, deltaTUs: 30 }],
    points: [
      ...corners.map((corner) => ({ ...corner, isCorner: true })),
      createPoint('Smoke vent', -22, -8, 1.5),
    ],
  };
}

function createRiskInputs(clinic: Site): Schemas['RiskInputs'] {
  const line = { routing: 'buried', environment: 'suburban' } as const;
  const zone = {
    isOutdoor: false,
    hoursPerYear: 8760,
    surfaceType: 'asphalt',
    touchProtection: 'none',
    fireProtection: 'automatic',
    panicLevel: 'difficult_evacuation',
  } as const;
  return {
    ...createLevelInputs(clinic),
    lpsClass: 'III',
    entranceSpdLevel: 'III_IV',
    coordinatedSpdLevel: 'III_IV',
    lines: [
      {
        ...line,
        name: 'Power supply',
        kind: 'power',
        lengthM: 400,
        withstandVoltageKv: 2.5,
        hasTransformer: true,
        internalWiring: 'medium_loops',
      },
      {
        ...line,
        name: 'Telecom line',
        kind: 'telecom',
        lengthM: 300,
        withstandVoltageKv: 1.5,
        shielding: 'bonded_medium_resistance',
        internalWiring: 'small_loops',
      },
    ],
    zones: [
      { ...zone, name: 'Wards', personCount: 180, occupancyType: 'hospital', fireRisk: 'ordinary' },
      {
        ...zone,
        name: 'Operating theatres',
        personCount: 15,
        occupancyType: 'intensive_care',
        fireRisk: 'low',
      },
    ],
  };
}

export async function seedStudies({ admin, sites }: DemoContext): Promise<void> {
  const { warehouse, clinic, waterTower } = sites;
  const studies: Schemas['StudyInput'][] = [
    {
      siteId: warehouse.id,
      kind: 'level',
      inputs: { ...createLevelInputs(warehouse), contents: 'high_value' },
    },
    {
      siteId: warehouse.id,
      name: 'Loading dock extension',
      kind: 'ese',
      inputs: createEseInputs(warehouse),
    },
    {
      siteId: waterTower.id,
      kind: 'conventional',
      inputs: {
        ...getDimensions(waterTower),
        level: 'II',
        rodHeightM: 5,
        soilResistivityOhmM: 1100,
      },
    },
    {
      siteId: clinic.id,
      name: 'Existing protection',
      kind: 'risk',
      inputs: createRiskInputs(clinic),
    },
  ];
  for (const body of studies) {
    await admin.api.post('/studies', { body });
  }
}
