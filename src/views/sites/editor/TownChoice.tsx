import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice, RadioGroup, Stack } from '../../../components';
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
  const { control } = form;
  const chosen = getTownCoordinate(useWatch({ control, name: 'townCenter' }), address);
  const error = useFormState({ control, name: 'townCenter' }).errors.townCenter;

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
        options={towns.map(({ name, nearbyCity, countryName }, index) => ({
          value: index,
          label: name,
          description: joinDetails([
            nearbyCity && t('sites.location.nearCity', { city: nearbyCity }),
            countryName,
          ]),
        }))}
        value={towns.findIndex(({ lat, lng }) => lat === chosen?.lat && lng === chosen.lng)}
        onChange={chooseTown}
      />
    </Stack>
  );
}
