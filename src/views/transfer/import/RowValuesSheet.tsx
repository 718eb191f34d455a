import type { ParseKeys } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, Sheet, useFormat, ValueRow } from '../../../components';
import { getCoordinate, type ImportRow } from '../../../utils/transfer/rows';

interface RowValuesSheetProps {
  row: ImportRow;
  isVisible: boolean;
  onClose: () => void;
}

/** A row's values as the server read them. */
export function RowValuesSheet({ row, ...sheetProps }: RowValuesSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatCoordinate, formatDate, formatQuantity } = useFormat();
  const { site, installation } = row;
  const { name, type, level, installedOn, lastInspectionOn } = installation ?? {};
  const coordinate = getCoordinate(row);
  const isApproximate = site.locationPrecision === 'locality';
  const formatLength = (lengthM?: number): string | undefined =>
    lengthM ? formatQuantity(lengthM, 'm', 3) : undefined;

  const values: [ParseKeys, string | undefined][] = [
    ['sites.fields.externalReference', site.externalReference],
    ['sites.fields.address', site.address],
    [
      isApproximate ? 'sites.labels.approximate_location' : 'sites.fields.coordinates',
      coordinate && formatCoordinate(coordinate),
    ],
    ['sites.fields.customerName', site.customerName],
    ['sites.fields.customerEmail', site.customerEmail],
    ['sites.fields.customerPhone', site.customerPhone],
    ['sites.fields.lengthM', formatLength(site.lengthM)],
    ['sites.fields.widthM', formatLength(site.widthM)],
    ['sites.fields.heightM', formatLength(site.heightM)],
    ['installations.detailTitle', name],
    ['installations.fields.type', type && t(`installations.type.${type}`)],
    ['common.protectionLevel', level],
    ['installations.fields.installedOn', installedOn && formatDate(installedOn)],
    ['installations.fields.lastInspectionOn', lastInspectionOn && formatDate(lastInspectionOn)],
  ];

  return (
    <Sheet title={site.name} {...sheetProps}>
      <ListGroup>
        {values.map(([key, value]) =>
          value ? <ValueRow key={key} label={t(key)} value={value} /> : null,
        )}
      </ListGroup>
    </Sheet>
  );
}
