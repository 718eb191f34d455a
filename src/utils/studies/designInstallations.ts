import type { TFunction } from 'i18next';
import { v5 as deriveUuid } from 'uuid';

import type { Schemas } from '../../api/types';
import type { Study } from './types';

type InstallationFields = Omit<Schemas['InstallationInput'], 'id' | 'version'>;

const MAX_INSTALLATION_NAME_LENGTH = 120;

function listInstallationFields(study: Study, t: TFunction): InstallationFields[] {
  const { siteId } = study;
  if (study.kind === 'ese') {
    return study.inputs.masts.map((mast, index) => ({
      siteId,
      name:
        mast.name?.slice(0, MAX_INSTALLATION_NAME_LENGTH) ??
        t('studies.ese.rodName', { number: index + 1 }),
      standard: 'nf_c_17_102',
      standardEdition: '2011',
      type: 'ese_rod',
      level: study.level,
      deltaTUs: mast.deltaTUs,
      mastHeightM: mast.heightM,
    }));
  }
  if (study.kind === 'conventional') {
    const system = {
      siteId,
      standard: 'iec_62305',
      standardEdition: '2010',
      level: study.level,
    } as const;
    return [
      study.isRoofCovered
        ? { ...system, type: 'single_rod', mastHeightM: study.inputs.rodHeightM }
        : { ...system, type: 'mesh' },
    ];
  }
  return [];
}

/**
 * Returns the installations that a design describes. Their ids derive from the study's, so creating
 * them again, from any phone, cannot add duplicates.
 */
export function listDesignInstallations(
  study: Study,
  t: TFunction,
): { recordId: string; input: InstallationFields }[] {
  return listInstallationFields(study, t).map((input, index) => ({
    recordId: deriveUuid(`fulmara://studies/${study.id}/installations/${index}`, deriveUuid.URL),
    input,
  }));
}
