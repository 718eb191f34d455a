import { z } from 'zod';

import type { Site } from '../../api/types';
import { withMessage } from '../fieldSchemas';
import type { Formatter } from '../formatter';
import { isSynced } from '../records';
import { siteFormSchema } from '../sites/siteForm';

export const ALL_SITES = 'all';

export const radiusFormSchema = z
  .object({
    alertRadiusKm: siteFormSchema.shape.alertRadiusKm,
    inspectionRadiusKm: siteFormSchema.shape.inspectionRadiusKm,
  })
  .refine((radii) => (radii.inspectionRadiusKm ?? 0) <= radii.alertRadiusKm, {
    path: ['inspectionRadiusKm'],
    ...withMessage('sites.editor.inspectionRadiusTooLarge'),
  });

export function canChangeRadius(site: Site): boolean {
  return site.permissions.canEdit && !site.isReadOnly && isSynced(site);
}

/** `scope` is a site's id or `ALL_SITES`. */
export function selectSites(sites: readonly Site[], scope: string): Site[] {
  return sites.filter(({ id }) => scope === ALL_SITES || scope === id);
}

export function haveSameRadii([first, ...others]: readonly Site[]): boolean {
  return others.every(
    (site) =>
      site.alertRadiusKm === first.alertRadiusKm &&
      site.inspectionRadiusKm === first.inspectionRadiusKm,
  );
}

/** The fields are empty when the sites' radii differ. */
export function createRadiusFormValues(
  sites: readonly Site[],
  { formatInput }: Formatter,
): z.input<typeof radiusFormSchema> {
  const site = haveSameRadii(sites) ? sites.at(0) : undefined;
  return {
    alertRadiusKm: formatInput(site?.alertRadiusKm),
    inspectionRadiusKm: formatInput(site?.inspectionRadiusKm),
  };
}
