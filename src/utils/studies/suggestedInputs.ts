import type { Schemas, Site } from '../../api/types';
import type { ProtectionLevel, Study } from './types';

type FlashDensityInputs = Pick<
  Schemas['LevelInputs'],
  'flashDensity' | 'thunderstormDays' | 'flashDensitySource'
>;

/** What a site and its earlier studies already say. */
export interface SuggestedInputs
  extends FlashDensityInputs, Pick<Site, 'lengthM' | 'widthM' | 'heightM' | 'locationFactor'> {
  level: ProtectionLevel;
}

const STRICTEST_LEVEL = 'I';

function getStudyLevel(study: Study): ProtectionLevel | undefined {
  if (study.kind !== 'risk') {
    return study.level === 'none' ? undefined : study.level;
  }
  const { lpsClass } = study.inputs;
  if (!study.isTolerable || lpsClass === 'none') {
    return undefined;
  }
  return lpsClass === 'I_framework' || lpsClass === 'I_metal_roof' ? 'I' : lpsClass;
}

/**
 * Returns the level of the latest level study or risk assessment that has one, or else of the latest
 * design: a trial design must not lower the assessed level. `studies` are newest first.
 */
export function findLatestLevel(studies: readonly Study[]): ProtectionLevel | undefined {
  const assessments = studies.filter(({ kind }) => kind === 'level' || kind === 'risk');
  return [...assessments, ...studies].map(getStudyLevel).find((level) => level !== undefined);
}

/** Takes Ng and its source from the latest study, unless the site records another value. */
function suggestFlashDensity(site: Site, studies: readonly Study[]): FlashDensityInputs {
  const study = studies.find(
    (candidate) => candidate.kind === 'level' || candidate.kind === 'risk',
  );
  if (!study || (site.flashDensity !== undefined && site.flashDensity !== study.flashDensity)) {
    return { flashDensity: site.flashDensity };
  }
  const { flashDensity, thunderstormDays, flashDensitySource } = study.inputs;
  return { flashDensity, thunderstormDays, flashDensitySource };
}

export function suggestInputs(site: Site, studies: readonly Study[]): SuggestedInputs {
  const { lengthM, widthM, heightM, locationFactor } = site;
  return {
    lengthM,
    widthM,
    heightM,
    locationFactor,
    level: findLatestLevel(studies) ?? STRICTEST_LEVEL,
    ...suggestFlashDensity(site, studies),
  };
}
