import type { TFunction } from 'i18next';
import type { Installation } from '../../../api/types';
import type { Formatter } from '../../../utils/formatter';
import { joinDetails } from '../../../utils/text';
import { type FieldText, formatIfPresent, formatMeasure, formatPhotos } from './fieldText';

export function describeInstallation(
  installation: Installation,
  t: TFunction,
  formatter: Formatter,
): Record<string, FieldText> {
  const { formatDate, formatDateTime, formatNumber } = formatter;
  const formatFlag = (flag: boolean): string => t(flag ? 'common.yes' : 'common.no');
  const values = {
    name: installation.name,
    type: t(`installations.type.${installation.type}`),
    standard: t(`installations.standard.${installation.standard}`),
    equivalentStandard: installation.equivalentStandard,
    standardEdition: installation.standardEdition,
    maker: installation.maker,
    model: installation.model,
    deltaTUs: formatMeasure(installation.deltaTUs, 'µs', formatter),
    mastHeightM: formatMeasure(installation.mastHeightM, 'm', formatter),
    installedOn: formatIfPresent(installation.installedOn, formatDate),
    lastInspectionOn: formatIfPresent(installation.lastInspectionOn, formatDate),
    inspectionIntervalMonths: t('installations.intervalMonths', {
      months: installation.inspectionIntervalMonths,
    }),
    hasCounter: formatFlag(installation.hasCounter),
    counterReading: joinDetails([
      formatIfPresent(installation.counterReading, formatNumber),
      formatIfPresent(installation.counterReadAt, formatDateTime),
    ]),
    hasSurgeProtector: formatFlag(installation.hasSurgeProtector),
    hasRadioactiveHead: formatFlag(installation.hasRadioactiveHead),
    note: installation.note,
  };
  const names = Object.keys(values) as (keyof typeof values)[];
  const components = installation.components.map(({ name, quantity }) =>
    quantity ? `${formatNumber(quantity)} × ${name}` : name,
  );
  const testPoints = installation.earthTestPoints.map(({ name }) => name);
  return {
    ...Object.fromEntries(
      names.map((name) => [name, [t(`installations.fields.${name}`), values[name]]]),
    ),
    level: [t('common.protectionLevel'), installation.level],
    components: [t('installations.components.title'), components.join('\n')],
    earthTestPoints: [t('installations.testPoints.title'), joinDetails(testPoints)],
    photos: [t('photos.title'), formatPhotos(installation.photos, t)],
  };
}
