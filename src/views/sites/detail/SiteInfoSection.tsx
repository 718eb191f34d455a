import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Site } from '../../../api/types';
import { ListGroup, Section, useFormat, ValueRow } from '../../../components';
import { isLocated } from '../../map/siteShapes';
import { getLocationFactorLabel } from '../locationFactors';

export function SiteInfoSection({ site }: { site: Site }): ReactElement {
  const { t } = useTranslation();
  const { formatCoordinate, formatQuantity } = useFormat();

  function formatOptional(value: number | undefined, unit: string): string | undefined {
    return value === undefined ? undefined : formatQuantity(value, unit);
  }

  const rows = [
    ['coordinates', isLocated(site) && formatCoordinate(site)],
    ['alertRadiusKm', formatQuantity(site.alertRadiusKm, 'km')],
    ['inspectionRadiusKm', formatOptional(site.inspectionRadiusKm, 'km')],
    ['lengthM', formatOptional(site.lengthM, 'm')],
    ['widthM', formatOptional(site.widthM, 'm')],
    ['heightM', formatOptional(site.heightM, 'm')],
    ['locationFactor', site.locationFactor && getLocationFactorLabel(t, site.locationFactor)],
    ['flashDensity', formatOptional(site.flashDensity, t('sites.fields.flashDensityUnit'))],
    ['companyName', site.companyName],
    ['ownerName', site.role === 'customer' ? undefined : site.ownerName],
    ['customerName', site.customerName],
    ['customerEmail', site.customerEmail],
    ['customerPhone', site.customerPhone],
    ['externalReference', site.externalReference],
  ] as const;

  return (
    <Section title={t('sites.detail.about')}>
      <ListGroup>
        {rows.map(([field, value]) =>
          value ? <ValueRow key={field} label={t(`sites.fields.${field}`)} value={value} /> : null,
        )}
      </ListGroup>
    </Section>
  );
}
