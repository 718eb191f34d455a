import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice, RadioGroup, Stack, useFormat } from '../../../components';
import type { Town } from '../../../hooks/sites/useTownSearch';
import { getTownCoordinate } from '../../../utils/sites/siteForm';
import { joinDetails } from '../../../utils/text';
import type { SiteSectionProps } from './SiteFormSections';

interface TownChoiceProps extends SiteSectionProps {
  address: string;
  towns: readonly Town[];
}

export function TownChoice({ form, address, towns }: TownChoiceProps): ReactElement {
  const { t } = useTranslation();
  const { formatCoordinate } = useFormat();
  const { control } = form;
  const chosen = getTownCoordinate(useWatch({ control, name: 'townCenter' }), address);
  const error = useFormState({ control, name: 'townCenter' }).errors.townCenter;

  function describeTown(town: Town): string {
    const { name, country, countryName, nearbyCity } = town;
    const hasSameDescription = towns.some(
      (other) =>
        other !== town &&
        other.name === name &&
        other.country === country &&
        other.nearbyCity === nearbyCity,
    );
    return joinDetails([
      nearbyCity && t('sites.location.nearCity', { city: nearbyCity }),
      countryName,
      hasSameDescription && formatCoordinate(town, 2),
    ]);
  }

  function chooseTown(index: number): void {
    const { lat, lng } = towns[index];
    form.setValue('townCenter', { address, lat, lng }, { shouldDirty: true });
    form.clearErrors('townCenter');
  }

  return (
    <Stack gap="sm">
      <Notice
        tone={error ? 'alert' : 'primary'}
        title={t('sites.location.ambiguous')}
        message={error?.message}
      />
      <RadioGroup
        label={t('sites.location.ambiguous')}
        options={towns.map((town, index) => ({
          value: index,
          label: town.name,
          description: describeTown(town),
        }))}
        value={towns.findIndex(({ lat, lng }) => lat === chosen?.lat && lng === chosen.lng)}
        onChange={chooseTown}
      />
    </Stack>
  );
}
