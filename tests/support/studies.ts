import { randomUUID } from 'node:crypto';

export const LEVEL_INPUTS = {
  lengthM: 20,
  widthM: 10,
  heightM: 10,
  flashDensity: 2,
  locationFactor: 1,
};

export const ESE_INPUTS = {
  level: 'II',
  masts: [{ lat: 45.668, lng: 4.902, heightM: 5, deltaTUs: 30 }],
};

export function buildLevelCalculation(overrides = {}) {
  return {
    kind: 'level',
    method: 'simplified',
    inputs: LEVEL_INPUTS,
    flashDensity: 2,
    flashDensityOrigin: 'typed',
    ae: 4827.43,
    nd: 0.009655,
    nc: 0.0029,
    efficiency: 0.6996,
    simplifiedLevel: 'IV',
    level: 'IV',
    ...overrides,
  };
}

export function buildPointResult(overrides = {}) {
  return {
    name: 'Chimney',
    mastIndex: 0,
    heightM: 5,
    distanceM: 20,
    rpM: 54.54,
    marginM: 34.54,
    isCovered: true,
    isMastTooShort: false,
    ...overrides,
  };
}

/** Gives each mast and point of `inputs` the same fixed result. */
export function buildEseCalculation(inputs = ESE_INPUTS, overrides = {}) {
  const points = (inputs.points ?? []).map(({ name }) => buildPointResult({ name }));
  return {
    kind: 'ese',
    method: 'nf_c_17_102_2011',
    inputs,
    level: inputs.level,
    rpM: 54.54,
    sphereRadiusM: 30,
    reductionFactor: 1,
    masts: inputs.masts.map(() => ({ deltaTUs: 30, isDeltaTCapped: false, rpM: 54.54 })),
    points,
    coveredPointCount: points.length,
    needsAnotherRod: false,
    downConductorCount: 2,
    dedicatedDownConductorCount: 1,
    maxEarthResistanceOhm: 10,
    needsSideProtection: false,
    ...overrides,
  };
}

export function buildStudy(site, calculation, overrides = {}) {
  return {
    id: randomUUID(),
    siteId: site.id,
    authorName: 'Claire Morel',
    createdAt: '2026-05-14T09:00:00Z',
    hasSiteChanged: false,
    canDelete: true,
    ...calculation,
    ...overrides,
  };
}
