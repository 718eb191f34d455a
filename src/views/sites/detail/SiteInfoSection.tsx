import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Site } from '../../../api/types';
import { ListGroup, Section, useFormat, ValueRow } from '../../../components';
import { joinDetails } from '../../../utils/text';
import { getLocationFactorLabel } from '../locationFactors';

const COORDINATE_FRACTION_DIGITS = 5;

export function SiteInfoSection({ site }: { site: Site }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatQuantity } = useFormat();

  function formatOptional(value: number | undefined, unit: string): string | undefined {
    return value === undefined ? undefined : formatQuantity(value, unit);
  }

  function formatDegrees(value: number | undefined): string | undefined {
    return value === undefined ? undefined : `${formatNumber(value, COORDINATE_FRACTION_DIGITS)}°`;
  }

  const rows = [
    ['address', site.address],
    ['coordinates', joinDetails([formatDegrees(site.lat), formatDegrees(site.lng)])],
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
