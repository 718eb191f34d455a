import type { TFunction } from 'i18next';

import type { Schemas } from '../../api/types';
import type { Option } from '../../components';
import { LOCATION_FACTORS } from '../../utils/sites/siteForm';

type LocationFactor = Schemas['LocationFactor'];

const TEXT_KEYS = {
  0.25: 'amongTaller',
  0.5: 'amongSimilar',
  1: 'isolated',
  2: 'hilltop',
} as const;

export function getLocationFactorLabel(t: TFunction, locationFactor: LocationFactor): string {
  return t(`sites.locationFactor.${TEXT_KEYS[locationFactor]}`);
}

export function getLocationFactorOptions(t: TFunction): Option<LocationFactor>[] {
  return LOCATION_FACTORS.map((value) => ({
    value,
    label: getLocationFactorLabel(t, value),
    description: t('sites.locationFactor.coefficient', { value }),
  }));
}
